import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../components/TextField';

/** Binds a numeric field of the enclosing form. Text that is not a number becomes NaN. */
export function CountField({ name, label }: { name: string; label: string }): ReactNode {
  const { field, fieldState } = useController<Record<string, number>>({ name });
  const { ref, value, onChange, onBlur } = field;
  const [text, setText] = useState(Number.isNaN(value) ? '' : String(value));

  function changeText(newText: string): void {
    setText(newText);
    onChange(newText.trim() === '' ? NaN : Number(newText));
  }

  return (
    <TextField
      ref={ref}
      label={label}
      inputMode="numeric"
      value={text}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
