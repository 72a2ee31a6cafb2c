import type {TextPart} from '@/types/text';
import {Text, type TextProps, TextSpan} from '../Text';
import {styles} from './styles';

interface RichTextProps extends Omit<TextProps, 'children'> {
  parts: TextPart[];
}

export function RichText({parts, ...props}: RichTextProps) {
  return (
    <Text {...props}>
      {parts.map(({text, tone}, index) =>
        tone ? (
          <TextSpan key={index} style={styles[tone]}>
            {text}
          </TextSpan>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
