import type { ReactNode } from 'react';
import { formatTimestamp } from '../../../../domain/reports/localTime';
import type { ManualDrill } from '../../../../domain/reports/manualDrill';
import { AppText } from '../../../components/AppText';
import { ConfirmedButton } from '../../../components/ConfirmedButton';
import { useTimezone } from '../../../hooks/useSchool';
import { useStaffName } from '../../../hooks/useStaffEntry';
import { useReportMutation } from '../useReports';

interface Props {
  drill: ManualDrill;
  onDeleted: () => void;
}

export function ManualDrillFooter({ drill, onDeleted }: Props): ReactNode {
  const deleteDrill = useReportMutation('deleteManualDrill');
  const authorName = useStaffName(drill.entered_by);
  const timezone = useTimezone(drill.school_id);
  const request = { drill_id: drill.id, school_id: drill.school_id };
  return (
    <>
      <ConfirmedButton
        label="Delete this drill"
        icon="trash-outline"
        title="Delete this drill?"
        message="It leaves the log and no longer counts toward a target."
        confirmLabel="Delete"
        isDestructive
        action={() => deleteDrill.mutateAsync(request)}
        onDone={onDeleted}
      />
      <AppText variant="caption" tone="secondary" isCentered>
        Entered by {authorName}, {formatTimestamp(drill.entered_at, timezone)}
      </AppText>
    </>
  );
}
