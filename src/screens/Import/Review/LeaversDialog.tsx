import { sumBy, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import {
  getLeaverIds,
  type RecordKind,
  type SchoolPreview,
} from '../../../../domain/rosterImport/preview';
import { formatCount } from '../../../../domain/text';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { KIND_LABELS } from '../changeStyles';

interface LeaverGroup {
  kinds: RecordKind[];
  caption: string;
}

/** Classes go with students, since a student kept in a deactivated class is on no roll call. */
const LEAVER_GROUPS: LeaverGroup[] = [
  {
    kinds: ['staff'],
    caption: 'They will get no alerts. Leave this off if the file lists only teachers.',
  },
  { kinds: ['classes', 'students'], caption: 'They will be on no roll call.' },
];

/** Such as "1 class and 12 students". */
function formatLeaverCounts(schools: SchoolPreview[], kinds: RecordKind[]): string {
  const phrases = kinds.flatMap((kind) => {
    const count = sumBy(schools, ({ counts }) => counts[kind].leaving);
    return count > 0
      ? formatCount(count, KIND_LABELS[kind].singular, KIND_LABELS[kind].plural)
      : [];
  });
  return phrases.join(' and ').toLowerCase();
}

interface Props {
  schools: SchoolPreview[];
  onApply: (confirmedLeaverIds: string[]) => void;
  onCancel: () => void;
}

export function LeaversDialog({ schools, onApply, onCancel }: Props): ReactNode {
  const [confirmedGroups, setConfirmedGroups] = useState<LeaverGroup[]>([]);
  const confirmedKinds = confirmedGroups.flatMap(({ kinds }) => kinds);
  const groups = LEAVER_GROUPS.filter(({ kinds }) => getLeaverIds(schools, kinds).length > 0);
  return (
    <ConfirmDialog
      icon="person-remove"
      title="Deactivate the leavers?"
      message="These are no longer in the file. They stay active unless you choose otherwise, and nothing is deleted."
      confirmLabel="Apply"
      isDestructive={confirmedKinds.length > 0}
      onConfirm={() => onApply(getLeaverIds(schools, confirmedKinds))}
      onCancel={onCancel}
    >
      {groups.map((group) => (
        <SwitchRow
          key={group.kinds.join()}
          label={`Deactivate ${formatLeaverCounts(schools, group.kinds)}`}
          caption={group.caption}
          value={confirmedGroups.includes(group)}
          onChange={() => setConfirmedGroups(xor(confirmedGroups, [group]))}
        />
      ))}
    </ConfirmDialog>
  );
}
