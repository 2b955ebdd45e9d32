import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { MIN_TARGET_SIZE } from '../../config/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

interface LabelProps {
  label: string;
  caption?: string;
}

interface Props extends LabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The platform's switch, whose label toggles it too. */
export function SwitchRow({ label, caption, value, onChange, disabled }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={styles.text}
      >
        <AppText variant="strong">{label}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        )}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: theme.fieldBorder, true: theme.link }}
        ios_backgroundColor={theme.fieldBorder}
        thumbColor={theme.onFill}
        // In a browser `thumbColor` applies only while the switch is off.
        {...Platform.select({ web: { activeThumbColor: theme.onFill, style: styles.webSwitch } })}
      />
    </View>
  );
}

interface FormSwitchProps<Values extends FieldValues, Output> extends LabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormSwitchProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <View>
          <SwitchRow {...labelProps} value={field.value} onChange={field.onChange} />
          <FieldError message={fieldState.error?.message} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  webSwitch: { height: 26 },
});
