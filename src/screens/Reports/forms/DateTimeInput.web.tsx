import type { ReactNode } from 'react';
import { MIN_TARGET_SIZE } from '../../../config/layout';
import { TYPOGRAPHY } from '../../../config/typography';
import { useTheme } from '../../../hooks/useTheme';
import type { DateTimeInputProps } from './DateTimeInput';

/** The browser's picker. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const theme = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flexGrow: 1,
        boxSizing: 'border-box',
        minHeight: MIN_TARGET_SIZE,
        padding: '0 14px',
        border: `1px solid ${theme.fieldBorder}`,
        borderRadius: 12,
        font: `${TYPOGRAPHY.body.fontSize}px system-ui, sans-serif`,
        color: theme.text,
        backgroundColor: theme.surface,
        colorScheme: theme.isDark ? 'dark' : 'light',
      }}
    />
  );
}
