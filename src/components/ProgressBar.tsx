import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../config/theme';
import { useTheme } from '../hooks/useTheme';

interface Props {
  value: number;
  max: number;
  tone: Tone;
}

/** Decorative: the text beside it gives the same figures. */
export function ProgressBar({ value, max, tone }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: theme.border }]}>
      <View style={{ flexGrow: value, backgroundColor: theme[tone] }} />
      <View style={{ flexGrow: Math.max(0, max - value) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
