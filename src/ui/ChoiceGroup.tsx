import { View } from 'react-native';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

interface ChoiceGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  maxColumnCount?: number;
  value: Value;
  onChange: (value: Value) => void;
  /** Each option gets the suffix `-<value>`. */
  testID: string;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  maxColumnCount,
  value,
  onChange,
  testID,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ButtonRow maxColumnCount={maxColumnCount}>
        {options.map((option) => (
          <Button
            key={option.value}
            testID={`${testID}-${option.value}`}
            role="radio"
            aria-checked={option.value === value}
            variant={option.value === value ? 'primary' : 'secondary'}
            label={option.label}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
