import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatLocalDate, formatLocalTime } from '../../../../domain/reports/localTime';
import { Button } from '../../../components/Button';
import { useTheme } from '../../../hooks/useTheme';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** "2026-10-05" or "14:05". */
  value: string;
  onChange: (value: string) => void;
}

/** The platform's picker. It runs in UTC, so that the phone's timezone cannot shift `value`. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const themeVariant = useTheme().isDark ? 'dark' : 'light';
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_event: unknown, date: Date): void {
      const isoText = date.toISOString();
      onChange(isDate ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker {...pickerProps} accessibilityLabel={label} themeVariant={themeVariant} />
    );
  }
  const valueText = isDate ? formatLocalDate(value) : formatLocalTime(value);
  return (
    <Button
      label={valueText}
      accessibilityLabel={`${label}: ${valueText}`}
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      variant="outline"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
