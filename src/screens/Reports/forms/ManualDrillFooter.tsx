import { useState, type ReactNode } from 'react';
import { formatTimestamp } from '../../../../domain/reports/localTime';
import type { ManualDrill } from '../../../../domain/reports/manualDrill';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorCallout } from '../../../components/Callout';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useTimezone } from '../../../hooks/useSchool';
import { useStaffName } from '../../../hooks/useStaffEntry';
import { useReportMutation } from '../useReports';

interface Props {
  drill: ManualDrill;
  onDeleted: () => void;
}

export function ManualDrillFooter({ drill, onDeleted }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteDrill = useReportMutation('deleteManualDrill');
  const authorName = useStaffName(drill.entered_by);
  const timezone = useTimezone(drill.school_id);
  const request = { drill_id: drill.id, school_id: drill.school_id };
  return (
    <>
      <Button
        label="Delete this drill"
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      <AppText variant="caption" tone="secondary" isCentered>
        Entered by {authorName}, {formatTimestamp(drill.entered_at, timezone)}
      </AppText>
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title="Delete this drill?"
          message="It leaves the log and no longer counts toward a target."
          confirmLabel="Delete"
          isDestructive
          isLoading={deleteDrill.isPending}
          onConfirm={() => deleteDrill.mutate(request, { onSuccess: onDeleted })}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorCallout error={deleteDrill.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
