import type {TextPart, TextTone} from '@/types/text';

const TAGGED_OR_PLAIN_RUN = /<(face|path)>(.*?)<\/\1>|[^<]+/g;

/** Splits translated text such as "<face>open</face> to the path" into parts. Not for user-entered text. */
export function parseTextParts(markup: string): TextPart[] {
  return Array.from(
    markup.matchAll(TAGGED_OR_PLAIN_RUN),
    ([run, tone, taggedText]) =>
      taggedText === undefined
        ? {text: run}
        : {text: taggedText, tone: tone as TextTone},
  );
}

export function joinTextParts(parts: TextPart[]): string {
  return parts.map(part => part.text).join('');
}

/** Drops null parts and inserts " · " between the rest. */
export function separateTextParts(parts: (TextPart | null)[]): TextPart[] {
  return parts
    .filter(part => part !== null)
    .flatMap((part, index) => (index === 0 ? [part] : [{text: ' · '}, part]));
}
