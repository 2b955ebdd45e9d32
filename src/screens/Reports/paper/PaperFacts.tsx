import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { TextVariant } from '../../../config/typography';
import { useTheme } from '../../../hooks/useTheme';
import type { Cell, Fact } from './paperDocument';

export function CellText({ cell, variant }: { cell: Cell; variant: TextVariant }): ReactNode {
  return (
    <>
      <AppText variant={variant} tone={cell.isFlagged ? 'caution' : 'text'}>
        {cell.text}
      </AppText>
      {Boolean(cell.detail) && (
        <AppText variant="caption" tone="secondary">
          {cell.detail}
        </AppText>
      )}
    </>
  );
}

export function PaperHighlights({ facts }: { facts: Fact[] }): ReactNode {
  const theme = useTheme();
  const colors = { backgroundColor: theme.surface, borderColor: theme.border };
  return (
    <View style={styles.highlights}>
      {facts.map((fact) => (
        <View key={fact.label} role="group" aria-label={fact.label} style={[styles.tile, colors]}>
          <AppText variant="badge" tone="secondary">
            {fact.label}
          </AppText>
          <CellText cell={fact} variant="title" />
        </View>
      ))}
    </View>
  );
}

export function PaperFacts({ facts }: { facts: Fact[] }): ReactNode {
  const ruleColor = { borderColor: useTheme().border };
  return (
    <View>
      {facts.map((fact) => (
        <View key={fact.label} role="group" aria-label={fact.label} style={[styles.row, ruleColor]}>
          <AppText variant="caption" tone="secondary" style={styles.label}>
            {fact.label}
          </AppText>
          <View style={styles.value}>
            <CellText cell={fact} variant="label" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  highlights: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, minWidth: '30%', gap: 2, padding: 8, borderRadius: 8, borderWidth: 1 },
  row: { flexDirection: 'row', gap: 10, paddingVertical: 7, borderBottomWidth: 1 },
  label: { width: '36%' },
  value: { flex: 1 },
});
