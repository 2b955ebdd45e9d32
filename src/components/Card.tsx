import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';

interface Props extends ViewProps {
  stripeColor?: string;
}

export function Card({ stripeColor, style, children, ...viewProps }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: theme.card, borderColor: theme.border }, style]}
    >
      {stripeColor !== undefined && (
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: 12,
    borderWidth: 1,
    paddingVertical: 12,
    paddingHorizontal: 14,
    gap: 8,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
