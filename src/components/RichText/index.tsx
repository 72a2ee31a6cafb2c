import {Text as NativeText} from 'react-native';
import type {TextPart} from '@/types/text';
import {Text, type TextProps} from '../Text';
import {styles} from './styles';

interface RichTextProps extends Omit<TextProps, 'children'> {
  parts: TextPart[];
}

export function RichText({parts, ...props}: RichTextProps) {
  return (
    <Text {...props}>
      {parts.map(({text, tone}, index) =>
        tone ? (
          <NativeText key={index} style={styles[tone]}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
