import type { ReactNode } from 'react';
import type { Account } from '../../../../domain/accounts/account';
import { FORMER_STAFF_NAME } from '../../../../domain/accounts/directory';
import { ButtonRow } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmedButton } from '../../../components/ConfirmedButton';
import { useDistrictMutation } from '../districtQueries';

interface Props {
  account: Account;
  onDeleted: () => void;
}

export function AccountAccessButtons({ account, onDeleted }: Props): ReactNode {
  const { id, display_name, email } = account;
  const reset = useDistrictMutation('resetSignIn');
  const deletion = useDistrictMutation('deleteAccount');
  const isLinked = account.auth_user_id !== null && !reset.isSuccess;
  return (
    <>
      {reset.isSuccess && <Callout tone="safe" title="Sign-in reset. They can sign in again." />}
      <ButtonRow>
        {isLinked && (
          <ConfirmedButton
            label="Reset sign-in"
            icon="refresh"
            title={`Reset sign-in for ${display_name}?`}
            message={`They are signed out everywhere and get no alerts until they sign in again as ${email}, with Google or Microsoft.`}
            confirmLabel="Reset"
            action={() => reset.mutateAsync({ id })}
          />
        )}
        <ConfirmedButton
          label="Delete account"
          icon="trash-outline"
          title={`Delete ${display_name}?`}
          message={`They are signed out, and past events show them as “${FORMER_STAFF_NAME}”. This cannot be undone. To keep their name, disable the account instead.`}
          confirmLabel="Delete"
          isDestructive
          action={() => deletion.mutateAsync({ id })}
          onDone={onDeleted}
        />
      </ButtonRow>
    </>
  );
}
