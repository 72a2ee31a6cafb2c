import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {typography} from '@/theme';
import {useFontScale} from '@/theme/useFontScale';
import {memoWithChildren} from '@/utils/memoWithChildren';
import {Text} from '../Text';
import {styles} from './styles';

const MIN_LABEL_WIDTH = 86;
/** Reserves two caption lines, so that a caption that wraps does not move the rows below. */
const CAPTIONED_HEIGHT =
  typography.subheading.lineHeight + 2 * typography.caption.lineHeight;
/** Fits a stepper that shows "12,000 rpm". */
const DEFAULT_CONTROL_WIDTH = 180;

interface LabeledRowProps extends PropsWithChildren {
  label: string;
  caption?: string;
  /** At a font scale of 1. */
  controlWidth?: number;
}

/** A label beside its control. Large system text wraps the control onto its own line. */
export const LabeledRow = memoWithChildren(function LabeledRowView({
  label,
  caption,
  controlWidth = DEFAULT_CONTROL_WIDTH,
  children,
}: LabeledRowProps) {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.texts,
          {flexBasis: MIN_LABEL_WIDTH * fontScale},
          caption !== undefined && {minHeight: CAPTIONED_HEIGHT * fontScale},
        ]}>
        <Text variant="subheading">{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
      <View style={[styles.control, {flexBasis: controlWidth * fontScale}]}>
        {children}
      </View>
    </View>
  );
});
