import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import {
  getLeaverIds,
  RECORD_KINDS,
  type SchoolPreview,
} from '../../../../domain/rosterImport/preview';
import { formatCount } from '../../../../domain/text';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { KIND_LABELS } from '../changeStyles';

/** Such as "1 class, 12 students". */
function formatLeaverCounts(schools: SchoolPreview[]): string {
  const phrases = RECORD_KINDS.flatMap((kind) => {
    const count = sumBy(schools, ({ counts }) => counts[kind].leaving);
    return count > 0
      ? formatCount(count, KIND_LABELS[kind].singular, KIND_LABELS[kind].plural)
      : [];
  });
  return phrases.join(', ').toLowerCase();
}

interface Props {
  schools: SchoolPreview[];
  onApply: (confirmedLeaverIds: string[]) => void;
  onCancel: () => void;
}

export function LeaversDialog({ schools, onApply, onCancel }: Props): ReactNode {
  const [choice, setChoice] = useState<'keep' | 'deactivate'>('keep');
  const isDeactivating = choice === 'deactivate';
  return (
    <ConfirmDialog
      icon="person-remove"
      title="Deactivate the leavers?"
      message={`No longer in the file: ${formatLeaverCounts(schools)}. Deactivated staff get no alerts, and deactivated students are on no roll call. Nothing is deleted.`}
      confirmLabel="Apply"
      isDestructive={isDeactivating}
      onConfirm={() => onApply(isDeactivating ? getLeaverIds(schools) : [])}
      onCancel={onCancel}
    >
      <SegmentedControl
        label="Leavers"
        options={{ keep: 'Keep active', deactivate: 'Deactivate' }}
        value={choice}
        onChange={setChoice}
      />
    </ConfirmDialog>
  );
}
