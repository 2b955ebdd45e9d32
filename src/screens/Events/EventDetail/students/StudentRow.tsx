import { useState, type ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import type { Observation } from '../../../../../domain/rollCalls/observations';
import { formatStudentDetails } from '../../../../../domain/rollCalls/rosterStudent';
import type { TallyEntry } from '../../../../../domain/rollCalls/studentTally';
import { formatStudentName } from '../../../../../domain/schools/roster';
import { formatTime } from '../../../../../domain/time';
import { Button } from '../../../../components/Button';
import { DeliveryState } from '../../../../components/outbox/DeliveryState';
import { RecordRow } from '../../../../components/RecordRow';
import { MARK_TONES } from '../../../../config/marks';
import { useTimezone } from '../../../../hooks/useSchool';
import { useStaffName } from '../../../../hooks/useStaffEntry';
import { useTheme } from '../../../../hooks/useTheme';
import { useAppSelector } from '../../../../store/hooks';
import { filterItems } from '../../../../store/outbox/outboxItem';
import { MarkFoundDialog } from './MarkFoundDialog';

function describeEvidence(
  { mark, with_whom, location }: Observation,
  reporterName: string,
): string {
  const source = [reporterName, location].filter(Boolean).join(', ');
  if (mark === 'present') return `Seen by ${source}`;
  return mark === 'with_other'
    ? `With ${with_whom ?? 'other staff'}, says ${source}`
    : `Marked ${mark} by ${source}`;
}

export function StudentRow({ event, entry }: { event: SafetyEvent; entry: TallyEntry }): ReactNode {
  const { student, evidence } = entry;
  const theme = useTheme();
  const timezone = useTimezone(event.school_id);
  const reporterName = useStaffName(evidence?.reportedBy ?? null);
  const queuedItem = useAppSelector((state) =>
    filterItems(state.outbox.items, 'sighting', event.id).find(
      ({ fields }) => fields.student_id === student.id,
    ),
  );
  const [isMarkingFound, setIsMarkingFound] = useState(false);
  const canMarkFound = entry.state !== 'found' && !queuedItem;
  return (
    <RecordRow
      title={formatStudentName(student)}
      lines={[
        formatStudentDetails(student),
        evidence &&
          `${describeEvidence(evidence, reporterName)} · ${formatTime(evidence.reportedAt, timezone)}`,
      ]}
      stripeColor={theme[evidence ? MARK_TONES[evidence.mark] : 'secondary']}
      action={
        canMarkFound && (
          <Button label="Mark found" variant="outline" onPress={() => setIsMarkingFound(true)} />
        )
      }
    >
      {queuedItem && <DeliveryState item={queuedItem} />}
      {isMarkingFound && (
        <MarkFoundDialog event={event} student={student} onClose={() => setIsMarkingFound(false)} />
      )}
    </RecordRow>
  );
}
