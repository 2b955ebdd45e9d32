import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, type Tone } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';

interface Counter {
  label: string;
  count: number;
  tone: Exclude<Tone, 'secondary'>;
}

export function CounterRow({ counters }: { counters: Counter[] }): ReactNode {
  const theme = useTheme();
  const minWidth = `${88 / counters.length}%` as const;
  return (
    <View style={styles.row}>
      {counters.map(({ label, count, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${count}`}
          style={[
            styles.counter,
            { minWidth, backgroundColor: getTint(theme[tone]), borderColor: theme.border },
          ]}
        >
          <AppText variant="overline" tone={tone} isCentered style={styles.label}>
            {label}
          </AppText>
          <AppText variant="title" tone={tone}>
            {count.toLocaleString('en-US')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  counter: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    paddingHorizontal: 2,
    borderRadius: 12,
    borderWidth: 1,
  },
  label: { letterSpacing: 0.2 },
});
