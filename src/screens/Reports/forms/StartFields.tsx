import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ManualDrill } from '../../../../domain/reports/manualDrill';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/form/FieldError';
import { DateTimeInput } from './DateTimeInput';

export function StartFields(): ReactNode {
  const date = useController<ManualDrill, 'local_date'>({ name: 'local_date' });
  const time = useController<ManualDrill, 'local_time'>({ name: 'local_time' });
  return (
    <View style={styles.field}>
      <AppText variant="label">Date and start time at the school</AppText>
      <View style={styles.inputs}>
        <DateTimeInput
          mode="date"
          label="Date"
          value={date.field.value}
          onChange={date.field.onChange}
        />
        <DateTimeInput
          mode="time"
          label="Start time"
          value={time.field.value}
          onChange={time.field.onChange}
        />
      </View>
      <FieldError message={(date.fieldState.error ?? time.fieldState.error)?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
