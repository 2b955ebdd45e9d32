import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE } from '../config/layout';
import { TYPOGRAPHY } from '../config/typography';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const colors = {
    color: theme.text,
    backgroundColor: theme.surface,
    borderColor: error ? theme.danger : theme.fieldBorder,
  };
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <TextInput
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        placeholderTextColor={theme.secondary}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        {...inputProps}
        style={[styles.input, colors, inputProps.multiline && styles.multiline, style]}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 12,
    borderWidth: 1,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {
    textAlignVertical: 'top',
    // A phone's multiline field grows with its text, and this makes a browser's do the same.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
