import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PagedList } from '../../../components/PagedList';
import { useTheme } from '../../../hooks/useTheme';
import type { Table } from './paperDocument';
import { CellText } from './PaperFacts';

export function PaperTable({ table: { columns, rows } }: { table: Table }): ReactNode {
  const theme = useTheme();
  const cellStyles = columns.map(({ width }, index): ViewStyle => ({
    width: `${width}%`,
    borderLeftWidth: index === 0 ? 0 : 1,
    borderColor: theme.border,
  }));
  const rowStyle = [styles.row, { borderColor: theme.border }];
  return (
    <View>
      <View style={[rowStyle, styles.header, { backgroundColor: theme.surface }]}>
        {columns.map(({ label }, index) => (
          <View key={label} style={[styles.cell, cellStyles[index]]}>
            <AppText variant="badge">{label}</AppText>
          </View>
        ))}
      </View>
      <PagedList
        items={[...rows.entries()]}
        renderItem={([rowIndex, cells]) => (
          <View key={rowIndex} role="group" aria-label={cells[0]?.text} style={rowStyle}>
            {cells.map((cell, index) => (
              <View key={index} style={[styles.cell, cellStyles[index]]}>
                <CellText cell={cell} variant="caption" />
              </View>
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderWidth: 1, borderTopWidth: 0 },
  header: { borderTopWidth: 1 },
  cell: { padding: 6 },
});
