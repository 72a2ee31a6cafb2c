import {useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {FormScrollView} from '@/components/FormScrollView';
import {Panel} from '@/components/Panel';
import {useKeyboardHeight} from '@/context/useKeyboardHeight';
import {translate} from '@/i18n';
import {sizes, spacing} from '@/theme';
import {useMeasuredSize} from '@/utils/useMeasuredSize';
import {StepFooter} from '../StepFooter';
import {StepHeading} from '../StepHeading';
import {MatchChart} from './MatchChart';
import {MatchSteppers} from './MatchSteppers';
import {styles} from './styles';
import type {ObservedShotEditorProps} from './types';

const MIN_CHART_HEIGHT = 176;
/** Height of the heading, the steppers and the footer. */
const RESERVED_HEIGHT = 302;

interface MatchStepProps extends ObservedShotEditorProps {
  onBack: () => void;
  onNext: () => void;
}

export function MatchStep({onBack, onNext, ...editorProps}: MatchStepProps) {
  const keyboardHeight = useKeyboardHeight();
  const {size, onLayout} = useMeasuredSize(useSafeAreaFrame());
  const chartSize = useMemo(
    () => ({
      width: size.width - 2 * (spacing.md + sizes.border),
      height: Math.max(MIN_CHART_HEIGHT, size.height - RESERVED_HEIGHT),
    }),
    [size],
  );

  return (
    <View onLayout={onLayout} style={styles.step}>
      <FormScrollView
        keyboardHeight={keyboardHeight}
        contentStyle={styles.content}>
        <StepHeading
          title={translate('diagnosis.match.title')}
          stepNumber={2}
        />
        <Panel isOnSheet style={styles.panel}>
          <MatchChart {...editorProps} size={chartSize} />
        </Panel>
        <Panel isOnSheet style={[styles.panel, styles.steppers]}>
          <MatchSteppers {...editorProps} />
        </Panel>
      </FormScrollView>
      <StepFooter
        nextLabel={translate('diagnosis.match.next')}
        onBack={onBack}
        onNext={onNext}
      />
    </View>
  );
}
