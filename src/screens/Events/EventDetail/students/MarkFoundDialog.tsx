import { useState, type ReactNode } from 'react';
import type { SafetyEvent } from '../../../../../domain/events/event';
import type { RosterStudent } from '../../../../../domain/rollCalls/rosterStudent';
import { formatStudentName } from '../../../../../domain/schools/roster';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { LocationChips } from '../../../../components/LocationChips';
import { useAppDispatch } from '../../../../store/hooks';
import { queueSighting } from '../../../../store/slices/studentTallySlice';

interface Props {
  event: SafetyEvent;
  student: RosterStudent;
  onClose: () => void;
}

export function MarkFoundDialog({ event, student, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [location, setLocation] = useState<string | null>(null);
  const name = formatStudentName(student);
  return (
    <ConfirmDialog
      icon="checkmark-circle-outline"
      title={`Mark ${name} found?`}
      message="Do this only when an adult has seen them."
      confirmLabel="Mark found"
      onConfirm={() => {
        void dispatch(
          queueSighting(event, { student_id: student.id, student_name: name, location }),
        );
        onClose();
      }}
      onCancel={onClose}
    >
      <LocationChips label="Where" value={location} onChange={setLocation} />
    </ConfirmDialog>
  );
}
