import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Ellipse} from 'react-native-svg';
import {Text} from '@/components/Text';
import {FACE_ERROR_DEG, SPEED_ERROR_PERCENT} from '@/features/shot';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import {styles} from './styles';

/** In a shorter chart, the second line would cover a flight that starts far left. */
const MIN_DETAILED_CHART_HEIGHT = 280;

interface DispersionCaptionProps {
  chartHeight: number;
}

export const DispersionCaption = memo(function DispersionCaptionView({
  chartHeight,
}: DispersionCaptionProps) {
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
      {chartHeight >= MIN_DETAILED_CHART_HEIGHT && (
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
