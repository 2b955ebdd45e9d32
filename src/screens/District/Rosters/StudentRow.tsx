import type { ReactNode } from 'react';
import { formatStudentDetails } from '../../../../domain/rollCalls/rosterStudent';
import { formatStudentName, type Student } from '../../../../domain/schools/roster';
import { Badge } from '../../../components/Badge';
import type { Tone } from '../../../config/theme';
import { TableRow } from '../TableRow';

/** The Badge props that say why `student` is on no roll call, or null if they are on one. */
function getRosterProblem(student: Student): { label: string; tone: Tone } | null {
  if (!student.active) return { label: 'Inactive', tone: 'secondary' };
  if (student.class_id === null) return { label: 'No class', tone: 'caution' };
  return null;
}

interface Props {
  student: Student;
  homeClassName?: string;
  onPress: () => void;
}

export function StudentRow({ student, homeClassName, onPress }: Props): ReactNode {
  const problem = getRosterProblem(student);
  return (
    <TableRow
      title={formatStudentName(student)}
      details={[homeClassName, formatStudentDetails(student)]}
      tone={problem?.tone ?? 'safe'}
      badges={problem && <Badge {...problem} />}
      onPress={onPress}
    />
  );
}
