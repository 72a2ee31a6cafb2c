import {LinearGradient} from 'expo-linear-gradient';
import {memo} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {translate} from '@/i18n';
import {colors, rangeColors} from '@/theme';
import {styles} from './styles';

/** Visible whenever the GL view is not: while loading, after a failure, and behind a sheet. */
export const DuskBackdrop = memo(function DuskBackdropView() {
  return (
    <LinearGradient
      colors={[
        rangeColors.upperSky,
        rangeColors.middleSky,
        rangeColors.lowerSky,
        rangeColors.outfield,
        rangeColors.rough,
      ]}
      locations={[0, 0.55, 0.88, 0.885, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
});

export function RangeLoading() {
  return (
    <View style={styles.status}>
      <ActivityIndicator color={colors.text} />
      <Text variant="label">{translate('range.loading')}</Text>
    </View>
  );
}

export function RangeUnavailable({resetErrorBoundary}: FallbackProps) {
  return (
    <View style={styles.status}>
      <Text variant="heading">{translate('range.unavailable.title')}</Text>
      <Text variant="footnote">{translate('range.unavailable.message')}</Text>
      <Button
        label={translate('range.unavailable.retry')}
        onPress={resetErrorBoundary}
        style={styles.retryButton}
      />
    </View>
  );
}
