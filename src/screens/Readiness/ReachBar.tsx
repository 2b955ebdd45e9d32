import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  reachableCount: number;
  staffCount: number;
}

/** Decorative: the text beside it gives the same figures. */
export function ReachBar({ reachableCount, staffCount }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: theme.border }]}>
      <View style={{ flexGrow: reachableCount, backgroundColor: theme.safe }} />
      <View style={{ flexGrow: staffCount - reachableCount }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
});
