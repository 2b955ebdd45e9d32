import { useState } from 'react';
import type { ClassGroup, Student } from '../../../../domain/schools/roster';
import { getErrorMessage } from '../../../api/errors';
import { useDistrictMutation } from '../districtQueries';

type NewStudent = Pick<Student, 'id' | 'first_name' | 'last_name'>;

interface StudentEntry {
  student: NewStudent;
  status: 'saving' | 'saved' | 'failed';
  errorMessage?: string;
}

interface StudentEntries {
  /** Newest first. */
  entries: StudentEntry[];
  /** Call it again with the same `student` to retry. */
  saveStudent: (student: NewStudent) => Promise<void>;
}

/** Adds students to `classGroup` concurrently, so that typing never waits for the server. */
export function useStudentEntries(classGroup: ClassGroup): StudentEntries {
  const creation = useDistrictMutation('createStudent');
  const [entriesById, setEntriesById] = useState<Record<string, StudentEntry>>({});

  function setEntry(entry: StudentEntry): void {
    setEntriesById((current) => ({ ...current, [entry.student.id]: entry }));
  }

  async function saveStudent(student: NewStudent): Promise<void> {
    setEntry({ student, status: 'saving' });
    try {
      await creation.mutateAsync({
        ...student,
        school_id: classGroup.school_id,
        class_ids: [classGroup.id],
        grade: null,
        active: true,
      });
      setEntry({ student, status: 'saved' });
    } catch (error) {
      setEntry({ student, status: 'failed', errorMessage: getErrorMessage(error) });
    }
  }

  return { entries: Object.values(entriesById).reverse(), saveStudent };
}
