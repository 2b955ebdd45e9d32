import { useState, type ReactNode } from 'react';
import { studentsCollection, type Student } from '../../../../domain/schools/roster';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/ListStates';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAccount } from '../../../hooks/useAccount';
import { useSchool } from '../../../hooks/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import { useSchoolClasses } from '../districtQueries';
import { ListToolbar } from '../ListToolbar';
import { RecordList } from '../RecordList';
import { useNameSearch } from '../useNameSearch';
import { StudentRow } from './StudentRow';
import { StudentSheet } from './StudentSheet';

const SEGMENT_LABELS = { active: 'Active', no_class: 'No class', inactive: 'Inactive' };
type Segment = keyof typeof SEGMENT_LABELS;

const SEGMENT_FILTERS: Record<Segment, Partial<Student>> = {
  active: { active: true },
  no_class: { active: true, class_id: null },
  inactive: { active: false },
};

export function StudentsScreen({ route }: ScreenProps<'Students'>): ReactNode {
  const { schoolId } = route.params;
  const { district_id } = useAccount();
  const school = useSchool(schoolId);
  const classes = useSchoolClasses(schoolId).data;
  const [searchText, setSearchText] = useState('');
  const [segment, setSegment] = useState<Segment>('active');
  const [sheet, setSheet] = useState<{ student?: Student } | null>(null);
  const students = useNameSearch(studentsCollection, {
    filters: { district_id, school_id: schoolId, ...SEGMENT_FILTERS[segment] },
    fields: ['last_first_key', 'first_last_key'],
    searchText,
  });

  return (
    <Screen header={<ScreenHeader title="Students" subtitle={school?.name} />}>
      <RecordList
        source={students}
        header={
          <>
            <ListToolbar
              searchLabel="Search students"
              searchText={searchText}
              onSearch={setSearchText}
              addLabel="Add student"
              onAdd={() => setSheet({})}
            />
            <SegmentedControl
              label="Students to show"
              options={SEGMENT_LABELS}
              value={segment}
              onChange={setSegment}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="happy-outline"
            title="No students found"
            message="Search by the start of a first or last name. To add many, open their class."
          />
        }
        renderRow={(student) => (
          <StudentRow
            student={student}
            homeClassName={classes?.find(({ id }) => id === student.class_id)?.name}
            onPress={() => setSheet({ student })}
          />
        )}
      />
      {sheet && (
        <StudentSheet schoolId={schoolId} student={sheet.student} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
