import { useState, type ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import { rollCallsCallable } from '../../../../../domain/rollCalls/rollCallsCallable';
import { formatStudentDetails } from '../../../../../domain/rollCalls/rosterStudent';
import type { Sighting } from '../../../../../domain/rollCalls/sighting';
import { formatStudentName } from '../../../../../domain/schools/roster';
import { joinDetails } from '../../../../../domain/text';
import { formatTime } from '../../../../../domain/time';
import { Button, ButtonRow } from '../../../../components/Button';
import { ErrorCallout } from '../../../../components/Callout';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { PickerSheet } from '../../../../components/PickerSheet';
import { RecordRow } from '../../../../components/RecordRow';
import { useCallable } from '../../../../hooks/useCallable';
import { useTimezone } from '../../../../hooks/useSchool';
import { useStaffName } from '../../../../hooks/useStaffEntry';
import { useTheme } from '../../../../hooks/useTheme';
import { useAppSelector } from '../../../../store/hooks';
import { selectActiveStudents } from '../../../../store/slices/studentTallySlice';

export function SightingRow({
  event,
  sighting,
}: {
  event: SafetyEvent;
  sighting: Sighting;
}): ReactNode {
  const theme = useTheme();
  const time = formatTime(sighting.reported_at, useTimezone(event.school_id));
  const reporterName = useStaffName(sighting.reported_by);
  const students = useAppSelector((state) => selectActiveStudents(state, event)) ?? [];
  const matching = useCallable(rollCallsCallable, 'matchSighting');
  const withdrawing = useCallable(rollCallsCallable, 'withdrawSighting');
  const [overlay, setOverlay] = useState<'match' | 'withdraw' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const matchedStudent = students.find(({ id }) => id === sighting.student_id);

  return (
    <RecordRow
      title={`${matchedStudent ? formatStudentName(matchedStudent) : sighting.student_name} was seen`}
      lines={[joinDetails(`By ${reporterName}`, sighting.location, time)]}
      stripeColor={matchedStudent ? theme.safe : theme.caution}
    >
      <ButtonRow>
        <Button label="Withdraw" variant="dangerOutline" onPress={() => setOverlay('withdraw')} />
        <Button
          label={matchedStudent ? 'Change student' : 'Match to a student'}
          variant="outline"
          isLoading={matching.isPending}
          onPress={() => setOverlay('match')}
        />
      </ButtonRow>
      <ErrorCallout error={matching.error} />
      {overlay === 'match' && (
        <PickerSheet
          title={`Who is “${sighting.student_name}”?`}
          icon="person"
          options={students.map((student) => ({
            id: student.id,
            title: formatStudentName(student),
            caption: formatStudentDetails(student),
          }))}
          onSelect={(student_id) => matching.mutate({ sighting_id: sighting.id, student_id })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'withdraw' && (
        <ConfirmDialog
          icon="arrow-undo-outline"
          title="Withdraw this report?"
          message="It will no longer count the student as seen."
          confirmLabel="Withdraw"
          isDestructive
          isLoading={withdrawing.isPending}
          onConfirm={() => withdrawing.mutate({ sighting_id: sighting.id })}
          onCancel={closeOverlay}
        >
          <ErrorCallout error={withdrawing.error} />
        </ConfirmDialog>
      )}
    </RecordRow>
  );
}
