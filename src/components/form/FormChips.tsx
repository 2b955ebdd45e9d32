import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Chip, ChipRow } from '../Chip';
import { FieldError } from './FieldError';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** The text of each chip by its value, in display order. */
  options: Record<string, string>;
}

/** Chips bound to a form field that holds an array of the selected values. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = field.value;
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <ChipRow label={label}>
        {Object.entries(options).map(([value, text]) => (
          <Chip
            key={value}
            label={text}
            isSelected={selectedValues.includes(value)}
            onPress={() => field.onChange(xor(selectedValues, [value]))}
          />
        ))}
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
