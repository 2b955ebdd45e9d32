import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useAppDispatch } from '../store/hooks';
import { signOut } from '../store/session/signOut';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const signingOut = useMutation({ mutationFn: () => dispatch(signOut()) });
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="log-out-outline"
          title="Sign out?"
          message="This device will stop getting alerts."
          confirmLabel="Sign out"
          isDestructive
          isLoading={signingOut.isPending}
          onConfirm={signingOut.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
