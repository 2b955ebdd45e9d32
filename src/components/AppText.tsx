import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Tone } from '../config/theme';
import { TYPOGRAPHY, type TextVariant } from '../config/typography';
import { useTheme } from '../hooks/useTheme';

export type ForegroundTone = Tone | 'onFill' | 'gold' | 'onGold';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const color = useTheme()[tone];
  return (
    <Text
      {...textProps}
      style={[styles.text, TYPOGRAPHY[variant], { color }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
