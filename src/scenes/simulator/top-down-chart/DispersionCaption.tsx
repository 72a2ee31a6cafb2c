import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Ellipse} from 'react-native-svg';
import {Text} from '@/components/Text';
import {FACE_ERROR_DEG, SPEED_ERROR_PERCENT} from '@/features/shot';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import type {Size} from '@/types/geometry';
import {styles} from './styles';

/** In a smaller chart, the second line would cover a flight that starts left. */
const MIN_DETAILED_CHART_SIZE: Size = {width: 380, height: 280};

interface DispersionCaptionProps {
  chartSize: Size;
}

export const DispersionCaption = memo(function DispersionCaptionView({
  chartSize,
}: DispersionCaptionProps) {
  const hasDetail =
    chartSize.width >= MIN_DETAILED_CHART_SIZE.width &&
    chartSize.height >= MIN_DETAILED_CHART_SIZE.height;

  return (
    <View style={styles.dispersionCaption}>
      <View style={styles.dispersionTitle}>
        <Svg width={16} height={8}>
          <Ellipse
            cx={8}
            cy={4}
            rx={7.5}
            ry={3.5}
            fill={colors.dispersionFill}
            stroke={colors.dispersionOutline}
          />
        </Svg>
        <Text variant="caption" color="textSecondary">
          {translate('charts.dispersion')}
        </Text>
      </View>
      {hasDetail && (
        <Text variant="caption" color="textMuted">
          {translate('charts.dispersionDetail', {
            face: FACE_ERROR_DEG,
            speed: SPEED_ERROR_PERCENT,
          })}
        </Text>
      )}
    </View>
  );
});
