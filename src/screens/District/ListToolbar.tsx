import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_LIMITS } from '../../../domain/fields';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/TextField';

interface Props {
  searchLabel: string;
  searchText: string;
  onSearch: (text: string) => void;
  addLabel: string;
  onAdd: () => void;
}

export function ListToolbar({
  searchLabel,
  searchText,
  onSearch,
  addLabel,
  onAdd,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.search}>
        <SearchField
          label={searchLabel}
          maxLength={TEXT_LIMITS.email}
          value={searchText}
          onChangeText={onSearch}
        />
      </View>
      <Button label="Add" accessibilityLabel={addLabel} icon="add" onPress={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  search: { flex: 1 },
});
