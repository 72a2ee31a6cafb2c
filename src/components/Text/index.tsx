import {createContext, useContext} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {type ColorName, maxFontScales, type TextVariant} from '@/theme';
import {memoWithChildren} from '@/utils/memoWithChildren';
import {colorStyles, variantStyles} from './styles';

export {TextSpan} from './TextSpan';

/** The upper bound on the system font scale for every Text below it. A value of 1 disables scaling. */
export const MaxFontScaleContext = createContext<number>(maxFontScales.content);

export interface TextProps extends NativeTextProps {
  variant: TextVariant;
  color?: ColorName;
}

export const Text = memoWithChildren(function TextView({
  variant,
  color = 'text',
  style,
  ...props
}: TextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      allowFontScaling={maxFontScale > 1}
      maxFontSizeMultiplier={maxFontScale}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
});
