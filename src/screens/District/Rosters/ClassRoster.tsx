import { useState, type ReactNode } from 'react';
import { formatClassDetails } from '../../../../domain/rollCalls/rollCall';
import type { ClassGroup, Student } from '../../../../domain/schools/roster';
import { formatCount, joinDetails } from '../../../../domain/text';
import { Button } from '../../../components/Button';
import { ConfirmedButton } from '../../../components/ConfirmedButton';
import { ScreenFooter } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/ListStates';
import { MenuGroup, MenuRow } from '../../../components/MenuRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useStaffName } from '../../../hooks/useStaffEntry';
import { useClassStudents, useDistrictMutation } from '../districtQueries';
import { RecordList } from '../RecordList';
import { AddStudentsSheet } from './AddStudentsSheet';
import { ClassSheet } from './ClassSheet';
import { StudentRow } from './StudentRow';
import { StudentSheet } from './StudentSheet';

interface Props {
  classGroup: ClassGroup;
  onDeleted: () => void;
}

export function ClassRoster({ classGroup, onDeleted }: Props): ReactNode {
  const { id, school_id, homeroom_staff_id } = classGroup;
  const students = useClassStudents(classGroup);
  const homeroomName = useStaffName(homeroom_staff_id);
  const deletion = useDistrictMutation('deleteClass');
  const [isEditing, setIsEditing] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [editedStudent, setEditedStudent] = useState<Student | null>(null);
  const activeCount = students.data?.filter((student) => student.active).length;
  const staffText = homeroom_staff_id ? homeroomName : 'No homeroom staff';

  return (
    <>
      <RecordList
        source={students}
        header={
          <>
            <MenuGroup>
              <MenuRow
                icon="easel"
                title="Class details"
                caption={joinDetails(staffText, formatClassDetails(classGroup))}
                onPress={() => setIsEditing(true)}
              />
            </MenuGroup>
            <SectionLabel>
              {activeCount ? formatCount(activeCount, 'active student') : 'Students'}
            </SectionLabel>
          </>
        }
        emptyState={
          <EmptyState
            icon="happy-outline"
            title="No students yet"
            message="Add them one after another. They appear on this class’s roll calls."
          />
        }
        renderRow={(student) => (
          <StudentRow student={student} onPress={() => setEditedStudent(student)} />
        )}
      />
      <ScreenFooter>
        <Button label="Add students" icon="add" onPress={() => setIsAdding(true)} />
      </ScreenFooter>
      {isAdding && <AddStudentsSheet classGroup={classGroup} onClose={() => setIsAdding(false)} />}
      {editedStudent && (
        <StudentSheet
          schoolId={school_id}
          student={editedStudent}
          onClose={() => setEditedStudent(null)}
        />
      )}
      {isEditing && (
        <ClassSheet
          schoolId={school_id}
          classGroup={classGroup}
          footer={
            <ConfirmedButton
              label="Delete class"
              icon="trash-outline"
              title={`Delete ${classGroup.name}?`}
              message="Past roll calls stay whole. Students with no other class are listed under Students, No class."
              confirmLabel="Delete"
              isDestructive
              action={() => deletion.mutateAsync({ id, school_id })}
              onDone={onDeleted}
            />
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
