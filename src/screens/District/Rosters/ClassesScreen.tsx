import { keyBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { formatClassDetails } from '../../../../domain/rollCalls/rollCall';
import type { ClassGroup } from '../../../../domain/schools/roster';
import { matchesSearch } from '../../../../domain/text';
import { Badge } from '../../../components/Badge';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/ListStates';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSchool } from '../../../hooks/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import { useSchoolAccounts, useSchoolClasses } from '../districtQueries';
import { ListToolbar } from '../ListToolbar';
import { RecordList } from '../RecordList';
import { TableRow } from '../TableRow';
import { ClassSheet } from './ClassSheet';

const SEGMENT_LABELS = { active: 'Active', inactive: 'Inactive' };

export function ClassesScreen({ route, navigation }: ScreenProps<'Classes'>): ReactNode {
  const { schoolId } = route.params;
  const school = useSchool(schoolId);
  const classes = useSchoolClasses(schoolId);
  const accountsById = keyBy(useSchoolAccounts(schoolId).data ?? [], (account) => account.id);
  const [searchText, setSearchText] = useState('');
  const [segment, setSegment] = useState<keyof typeof SEGMENT_LABELS>('active');
  const [isAdding, setIsAdding] = useState(false);
  const hasInactiveClass = classes.data?.some((classGroup) => !classGroup.active);

  function getHomeroomName({ homeroom_staff_id }: ClassGroup): string | undefined {
    return homeroom_staff_id ? accountsById[homeroom_staff_id]?.display_name : undefined;
  }

  function isListed(classGroup: ClassGroup): boolean {
    const texts = [classGroup.name, formatClassDetails(classGroup), getHomeroomName(classGroup)];
    return (
      classGroup.active === (segment === 'active') && matchesSearch(texts.join(' '), searchText)
    );
  }

  return (
    <Screen header={<ScreenHeader title="Classes" subtitle={school?.name} />}>
      <RecordList
        source={classes}
        filter={isListed}
        header={
          <>
            <ListToolbar
              searchLabel="Search class or staff"
              searchText={searchText}
              onSearch={setSearchText}
              addLabel="Add class"
              onAdd={() => setIsAdding(true)}
            />
            {(hasInactiveClass || segment === 'inactive') && (
              <SegmentedControl
                label="Classes to show"
                options={SEGMENT_LABELS}
                value={segment}
                onChange={setSegment}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="easel-outline"
            title="No classes found"
            message="Add a class here, or import your rosters from the District tab."
          />
        }
        renderRow={(classGroup) => (
          <TableRow
            title={classGroup.name}
            details={[getHomeroomName(classGroup), formatClassDetails(classGroup)]}
            tone={classGroup.homeroom_staff_id ? 'link' : 'caution'}
            badges={!classGroup.homeroom_staff_id && <Badge label="No staff" tone="caution" />}
            onPress={() => navigation.navigate('Class', { schoolId, classId: classGroup.id })}
          />
        )}
      />
      {isAdding && <ClassSheet schoolId={schoolId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
