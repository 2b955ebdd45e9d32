import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUnsentCount, signOut } from '../store/session/signOut';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

export function SignOutButton(): ReactNode {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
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
          message={
            unsentCount > 0
              ? `${formatCount(unsentCount, 'item')} that you entered never reached the server, and will be deleted. This device will stop getting alerts.`
              : 'This device will stop getting alerts.'
          }
          confirmLabel={unsentCount > 0 ? 'Delete and sign out' : 'Sign out'}
          isDestructive
          isLoading={signingOut.isPending}
          onConfirm={signingOut.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
