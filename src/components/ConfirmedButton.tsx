import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { ErrorCallout } from './Callout';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  action: () => Promise<unknown>;
  onDone?: () => void;
}

/** A button that runs `action` after a confirmation, and shows its error in the dialog. */
export function ConfirmedButton({ label, action, onDone, ...dialogProps }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({ mutationFn: action, onSuccess: onDone });

  function closeDialog(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <Button
        label={label}
        variant={dialogProps.isDestructive ? 'dangerOutline' : 'outline'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...dialogProps}
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        >
          <ErrorCallout error={mutation.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
