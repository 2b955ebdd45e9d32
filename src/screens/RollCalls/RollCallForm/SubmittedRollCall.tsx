import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { MARK_LABELS, type Mark } from '../../../../domain/rollCalls/marks';
import type { RollCall } from '../../../../domain/rollCalls/rollCall';
import { findNamesakeIds, formatStudentDetails } from '../../../../domain/rollCalls/rosterStudent';
import { formatStudentName } from '../../../../domain/schools/roster';
import { formatDateTime } from '../../../../domain/time';
import { Badge } from '../../../components/Badge';
import { Callout } from '../../../components/Callout';
import { ScreenScroll } from '../../../components/layout/Screen';
import { RecordRow } from '../../../components/RecordRow';
import { ReportStudentButton } from '../../../components/ReportStudentButton';
import { MARK_TONES } from '../../../config/marks';
import { useTimezone } from '../../../hooks/useSchool';
import { useStaffName } from '../../../hooks/useStaffEntry';
import { useTheme } from '../../../hooks/useTheme';
import { MarkCounters } from './MarkCounters';

const DISPLAY_ORDER: readonly Mark[] = ['missing', 'with_other', 'absent', 'present'];

export function SubmittedRollCall({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { roster, marks, is_late } = rollCall;
  const theme = useTheme();
  const submitterName = useStaffName(rollCall.assigned_to);
  const time = formatDateTime(
    rollCall.submitted_at ?? rollCall.created_at,
    useTimezone(rollCall.school_id),
  );
  const namesakeIds = findNamesakeIds(roster);
  const rows = roster.flatMap((student) => {
    const studentMark = marks[student.id];
    return studentMark ? [{ student, ...studentMark }] : [];
  });
  return (
    <ScreenScroll>
      <Callout
        tone={is_late ? 'caution' : 'safe'}
        title={is_late ? 'Submitted late, after the event ended' : 'Submitted'}
        message={`Sent by ${submitterName} · ${time}`}
      />
      <MarkCounters roster={roster} marks={marks} />
      <ReportStudentButton eventId={rollCall.event_id} />
      {sortBy(rows, [({ mark }) => DISPLAY_ORDER.indexOf(mark)]).map(
        ({ student, mark, with_whom }) => (
          <RecordRow
            key={student.id}
            title={formatStudentName(student)}
            lines={[
              namesakeIds.has(student.id) && formatStudentDetails(student),
              with_whom && `With ${with_whom}`,
            ]}
            stripeColor={theme[MARK_TONES[mark]]}
            badges={<Badge label={MARK_LABELS[mark]} tone={MARK_TONES[mark]} />}
          />
        ),
      )}
    </ScreenScroll>
  );
}
