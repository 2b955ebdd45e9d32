import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  LIST_FIELD_LABELS,
  LIST_FIELDS,
  type ListField,
  type ListLayout,
  type ListMapping,
} from '../../../../domain/rosterImport/listColumns';
import { AppText } from '../../../components/AppText';
import { PickerField } from '../../../components/form/PickerField';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';

const UNUSED_OPTION = { id: 'unused', title: 'Not used' };

interface Props {
  layout: ListLayout;
  mapping: ListMapping;
  onChange: (mapping: ListMapping) => void;
}

export function ColumnMapping({ layout, mapping, onChange }: Props): ReactNode {
  const columnOptions = layout.headers.map((header, index) => ({
    id: String(index),
    title: header || `Column ${index + 1}`,
  }));

  function selectColumn(field: ListField, optionId: string): void {
    const columns =
      optionId === UNUSED_OPTION.id
        ? omit(mapping.columns, [field])
        : { ...mapping.columns, [field]: Number(optionId) };
    onChange({ ...mapping, columns });
  }

  return (
    <>
      <SectionLabel>Columns</SectionLabel>
      <SegmentedControl
        label="Who is in this list"
        options={{ students: 'Students', staff: 'Staff' }}
        value={mapping.kind}
        onChange={(kind) => onChange({ kind, columns: layout.guessed_columns[kind] })}
      />
      <AppText variant="caption" tone="secondary">
        {mapping.kind === 'staff' && 'Everyone in a staff list can sign in. '}
        Columns were guessed from the names on line {layout.header_line}. Correct any that are
        wrong.
      </AppText>
      <View style={styles.grid}>
        {LIST_FIELDS[mapping.kind].map((field) => (
          <View key={field} style={styles.cell}>
            <PickerField
              label={LIST_FIELD_LABELS[field]}
              icon="grid"
              options={[UNUSED_OPTION, ...columnOptions]}
              valueText={(columnOptions[mapping.columns[field] ?? -1] ?? UNUSED_OPTION).title}
              onSelect={(optionId) => selectColumn(field, optionId)}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
