import { useState, type ReactNode } from 'react';
import type { School } from '../../domain/schools/school';
import { MenuGroup, MenuRow } from './MenuRow';
import { PickerSheet } from './PickerSheet';

interface Props {
  schools: readonly School[];
  selectedId: string | null;
  onSelect: (schoolId: string) => void;
}

export function SchoolPicker({ schools, selectedId, onSelect }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selected = schools.find((school) => school.id === selectedId);
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="school"
          title={selected?.name ?? 'Choose a school'}
          caption={selected && 'Change school'}
          onPress={() => setIsOpen(true)}
        />
      </MenuGroup>
      {isOpen && (
        <PickerSheet
          title="Choose a school"
          icon="school"
          options={schools.map(({ id, name }) => ({ id, title: name }))}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
