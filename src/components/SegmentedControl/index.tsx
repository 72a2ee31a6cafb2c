import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface SegmentedControlProps<Value extends string> {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option)}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}>
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
