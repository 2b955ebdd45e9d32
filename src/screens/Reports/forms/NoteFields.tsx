import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  MAX_NOTE_LENGTH,
  NOTE_FIELDS,
  NOTE_LABELS,
  type Review,
} from '../../../../domain/reports/eventReport';
import { FormTextField } from '../../../components/form/FormTextField';

const PLACEHOLDERS = {
  conditions: 'Weather, time of day, announced or not',
  problems: 'What went wrong or took too long',
  follow_ups: 'What will change, and who will see to it',
};

export function NoteFields(): ReactNode {
  const { control } = useFormContext<Review>();
  return NOTE_FIELDS.map((name) => (
    <FormTextField
      key={name}
      control={control}
      name={name}
      label={NOTE_LABELS[name]}
      placeholder={PLACEHOLDERS[name]}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      style={styles.input}
    />
  ));
}

const styles = StyleSheet.create({
  input: { minHeight: 88 },
});
