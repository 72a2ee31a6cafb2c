import {Platform, TextInput} from 'react-native';
import {translate} from '@/i18n';
import {colors, maxFontScales} from '@/theme';
import {MemoView} from '../MemoView';
import {Text} from '../Text';
import {FocusOverlay} from './FocusOverlay';
import {StepButton} from './StepButton';
import {StepperFrame} from './StepperFrame';
import {styles} from './styles';
import type {StepperProps} from './types';
import {useRejectionFeedback} from './useRejectionFeedback';
import {useStepperState} from './useStepperState';

export type {StepperProps};

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A numeric field between a decrease and an increase button. */
export function Stepper(props: StepperProps) {
  const {label, value, range, caption, captionColor, formatValue} = props;
  const {limitsHint, shakeOffset, showRejection} = useRejectionFeedback(props);
  const state = useStepperState(props, showRejection);
  const valueText = formatValue(value);
  const visibleCaption = limitsHint ?? caption;
  // On iOS, selectTextOnFocus has no effect when a tap focuses the field.
  const isSelectionForced =
    Platform.OS === 'ios' && state.isEditing && state.draftText === null;

  return (
    <StepperFrame
      testID={`${label} stepper`}
      viewRef={state.viewRef}
      isEditing={state.isEditing}
      shakeOffset={shakeOffset}>
      <StepButton
        label={label}
        direction={-1}
        isDisabled={value <= range.min}
        onStep={state.onStep}
        onStepEnd={state.onStepEnd}
      />

      <TextInput
        ref={state.textInputRef}
        aria-label={translate('common.stepper.field', {name: label})}
        value={state.draftText ?? valueText}
        selection={
          isSelectionForced ? {start: 0, end: valueText.length} : undefined
        }
        keyboardType={range.min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        keyboardAppearance="dark"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        selectionColor={colors.textSelection}
        maxFontSizeMultiplier={maxFontScales.content}
        onFocus={state.onFocus}
        onChangeText={state.onChangeText}
        onSubmitEditing={state.onEditingEnd}
        onBlur={state.onEditingEnd}
        style={[
          styles.field,
          visibleCaption !== undefined && styles.captionedField,
        ]}
      />
      {Platform.OS === 'android' && !state.isEditing && (
        <FocusOverlay textInputRef={state.textInputRef} />
      )}
      <StepButton
        label={label}
        direction={1}
        isDisabled={value >= range.max}
        onStep={state.onStep}
        onStepEnd={state.onStepEnd}
      />
      {visibleCaption !== undefined && (
        <MemoView style={styles.caption}>
          <Text
            variant="caption"
            color={limitsHint ? 'tracer' : captionColor}
            maxFontSizeMultiplier={maxFontScales.pinned}>
            {visibleCaption}
          </Text>
        </MemoView>
      )}
    </StepperFrame>
  );
}
