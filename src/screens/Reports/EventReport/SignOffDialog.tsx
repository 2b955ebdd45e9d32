import type { ReactNode } from 'react';
import { ErrorCallout } from '../../../components/Callout';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAccount } from '../../../hooks/useAccount';
import { useReportMutation } from '../useReports';

interface Props {
  eventId: string;
  revision: number;
  onClose: () => void;
}

export function SignOffDialog({ eventId, revision, onClose }: Props): ReactNode {
  const account = useAccount();
  const signReport = useReportMutation('signReport');
  return (
    <ConfirmDialog
      icon="checkmark-done"
      title={`Sign off as ${account.display_name}?`}
      message="Your name and the time go on the report. If it changes later, it will say so."
      confirmLabel="Sign off"
      isLoading={signReport.isPending}
      onConfirm={() => signReport.mutate({ event_id: eventId, revision }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <ErrorCallout error={signReport.error} />
    </ConfirmDialog>
  );
}
