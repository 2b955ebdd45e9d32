import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { PickerField } from './PickerField';

const NULL_OPTION_ID = '';

interface Props<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof PickerField>,
  'label' | 'icon' | 'options'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The title of a first option that sets the field to null. Omit it for a required field. */
  nullTitle?: string;
  /** Called after the value has changed. */
  onChange?: () => void;
}

/** A PickerField bound to a form field that holds the id of one of `options`. */
export function FormPickerField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  nullTitle,
  onChange,
  ...pickerProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedId = field.value ?? NULL_OPTION_ID;
  const allOptions = nullTitle ? [{ id: NULL_OPTION_ID, title: nullTitle }, ...options] : options;

  function selectOption(id: string): void {
    if (id === selectedId) return;
    field.onChange(id === NULL_OPTION_ID ? null : id);
    onChange?.();
  }

  return (
    <PickerField
      {...pickerProps}
      options={allOptions}
      valueText={allOptions.find(({ id }) => id === selectedId)?.title ?? 'Choose'}
      onSelect={selectOption}
      error={fieldState.error?.message}
    />
  );
}
