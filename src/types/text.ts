/** The meaning of a highlighted run of text; each is also the name of a color token. */
export type TextTone = 'face' | 'path' | 'improvement';

export interface TextPart {
  text: string;
  tone?: TextTone;
}
