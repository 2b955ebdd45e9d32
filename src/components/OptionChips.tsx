import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from './Chip';
import { SectionLabel } from './SectionLabel';
import { TextField } from './TextField';

export interface OptionChipsProps {
  label: string;
  options: readonly string[];
  maxLength: number;
  value: string | null;
  onChange: (value: string | null, isTyped: boolean) => void;
  isSingleLine?: boolean;
}

/** An optional detail: one tap picks or clears an option, and "Other" takes typed text. */
export function OptionChips({
  label,
  options,
  maxLength,
  value,
  onChange,
  isSingleLine,
}: OptionChipsProps): ReactNode {
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isTyping = isOtherChosen || (value !== null && !options.includes(value));

  function selectOption(option: string | null, isOther: boolean): void {
    setIsOtherChosen(isOther);
    onChange(option, isOther);
  }

  return (
    <View>
      <SectionLabel>{`${label} (optional)`}</SectionLabel>
      <ChipRow label={label} isSingleLine={isSingleLine}>
        {uniq(options).map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={!isTyping && option === value}
            onPress={() => selectOption(option === value ? null : option, false)}
          />
        ))}
        <Chip label="Other" isSelected={isTyping} onPress={() => selectOption(null, !isTyping)} />
      </ChipRow>
      {isTyping && (
        <TextField
          label={label}
          isLabelHidden
          autoFocus={isOtherChosen}
          maxLength={maxLength}
          value={value ?? ''}
          onChangeText={(text) => selectOption(text.trim() === '' ? null : text, true)}
        />
      )}
    </View>
  );
}
