import { useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PickerSheet } from '../PickerSheet';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';

type SheetProps = ComponentProps<typeof PickerSheet>;
export type PickerOption = SheetProps['options'][number];

interface Props extends Pick<SheetProps, 'icon' | 'options' | 'onSelect'> {
  label: string;
  /** Describes the current selection, or its absence. */
  valueText: string;
  error?: string | null;
}

/** A form field that looks like a TextField and opens a PickerSheet. */
export function PickerField({ label, valueText, error, ...sheetProps }: Props): ReactNode {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const colors = {
    backgroundColor: theme.surface,
    borderColor: error ? theme.danger : theme.fieldBorder,
  };

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openSheet}
        style={[styles.control, colors]}
      >
        <AppText>{valueText}</AppText>
        <Icon name="chevron-down" tone="secondary" size={18} />
      </Touchable>
      <FieldError message={error} />
      {isOpen && <PickerSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 12,
    borderWidth: 1,
  },
});
