import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { School } from '../../../../domain/schools/school';
import { matchesSearch } from '../../../../domain/text';
import { Button } from '../../../components/Button';
import { EmptyState, LoadingState } from '../../../components/ListStates';
import { MenuGroup, MenuRow } from '../../../components/MenuRow';
import { useAppSelector } from '../../../store/hooks';
import { selectSchools } from '../../../store/slices/schoolsSlice';
import { ListToolbar } from '../ListToolbar';
import { SchoolSheet } from './SchoolSheet';
import { useActionSummary } from './useActionSummary';

const INACTIVE_SUMMARY = { caption: 'Inactive', tone: 'secondary' } as const;

function SchoolRow({ school }: { school: School }): ReactNode {
  const navigation = useNavigation();
  const actionSummary = useActionSummary(school.id);
  return (
    <MenuRow
      icon="school"
      title={school.name}
      {...(school.active ? actionSummary : INACTIVE_SUMMARY)}
      onPress={() => navigation.navigate('School', { schoolId: school.id })}
    />
  );
}

function SchoolMenu({ schools, onAdd }: { schools: School[]; onAdd: () => void }): ReactNode {
  const [searchText, setSearchText] = useState('');
  if (schools.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title="Start with a school"
        message="Then turn on its actions and add its staff."
      >
        <Button label="Add school" icon="add" onPress={onAdd} />
      </EmptyState>
    );
  }
  const matches = schools.filter((school) => matchesSearch(school.name, searchText));
  return (
    <>
      <ListToolbar
        searchLabel="Search schools"
        searchText={searchText}
        onSearch={setSearchText}
        addLabel="Add school"
        onAdd={onAdd}
      />
      {matches.length === 0 ? (
        <EmptyState icon="search" title="No school matches." />
      ) : (
        <MenuGroup>
          {matches.map((school) => (
            <SchoolRow key={school.id} school={school} />
          ))}
        </MenuGroup>
      )}
    </>
  );
}

export function SchoolList(): ReactNode {
  const schools = useAppSelector(selectSchools);
  const [isAdding, setIsAdding] = useState(false);
  if (!schools) return <LoadingState />;
  return (
    <>
      <SchoolMenu schools={schools} onAdd={() => setIsAdding(true)} />
      {isAdding && <SchoolSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
