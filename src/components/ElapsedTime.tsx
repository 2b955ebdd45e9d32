import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatElapsed } from '../../domain/time';
import { useServerTime } from '../hooks/useClock';
import { AppText } from './AppText';

/** A running timer for use on a fill. */
export function ElapsedTime({ since }: { since: number }): ReactNode {
  const now = useServerTime();
  return (
    <AppText variant="strong" tone="onFill" aria-live="off" style={styles.timer}>
      {formatElapsed(now - since)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  timer: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
