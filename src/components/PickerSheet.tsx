import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { matchesSearch } from '../../domain/text';
import type { IconName } from './Icon';
import { EmptyState } from './ListStates';
import { MenuRow } from './MenuRow';
import { PagedList } from './PagedList';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';

const MIN_SEARCHABLE_COUNT = 7;

interface Props {
  title: string;
  icon: IconName;
  options: readonly { id: string; title: string; caption?: string }[];
  onSelect: (id: string) => void;
  onClose: () => void;
}

/** Picks one of `options` and closes. */
export function PickerSheet({ title, icon, options, onSelect, onClose }: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) =>
    matchesSearch(`${option.title} ${option.caption ?? ''}`, searchText),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 && <EmptyState icon="search" title="Nothing matches." />}
      <View>
        <PagedList
          items={matches}
          renderItem={(option) => (
            <MenuRow
              key={option.id}
              icon={icon}
              title={option.title}
              caption={option.caption}
              onPress={() => {
                onSelect(option.id);
                onClose();
              }}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
