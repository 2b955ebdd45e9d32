import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Account } from '../../../../domain/accounts/account';
import { accountFormSchema, type AccountForm } from '../../../../domain/district/forms';
import { FormSheet } from '../../../components/form/FormSheet';
import { useServerForm } from '../../../components/form/useServerForm';
import { useNewId } from '../../../hooks/useNewId';
import { useAppSelector } from '../../../store/hooks';
import { selectSchools } from '../../../store/slices/schoolsSlice';
import { useDistrictMutation } from '../districtQueries';
import { AccountAccessButtons } from './AccountAccessButtons';
import { AccountFields } from './AccountFields';

const NEW_ACCOUNT = {
  email: '',
  display_name: '',
  role: 'staff',
  room: null,
  is_responder: false,
  enabled: true,
} as const;

interface Props {
  /** Omit it to add an account. */
  account?: Account;
  defaultSchoolId: string | null;
  onAdded: (email: string) => void;
  onClose: () => void;
}

export function AccountSheet({ account, defaultSchoolId, onAdded, onClose }: Props): ReactNode {
  const newId = useNewId();
  const schools = useAppSelector(selectSchools);
  const onlySchool = schools?.length === 1 ? schools[0] : undefined;
  const creation = useDistrictMutation('createAccount');
  const update = useDistrictMutation('updateAccount');

  async function saveAccount(values: AccountForm, changes: Partial<AccountForm>): Promise<void> {
    if (account) {
      // The server clears these on a move unless the request sets them.
      const schoolFields = 'school_id' in changes && pick(values, ['room', 'is_responder']);
      await update.mutateAsync({ ...changes, ...schoolFields, id: account.id });
    } else {
      await creation.mutateAsync({ ...values, id: newId });
      onAdded(values.email);
    }
  }

  const form = useServerForm({
    schema: accountFormSchema,
    initialValues: account ?? {
      ...NEW_ACCOUNT,
      school_id: defaultSchoolId ?? onlySchool?.id ?? null,
    },
    save: saveAccount,
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={account ? 'Edit account' : 'Add account'}
      form={form}
      footer={account && <AccountAccessButtons account={account} onDeleted={onClose} />}
      onClose={onClose}
    >
      <AccountFields form={form} account={account} />
    </FormSheet>
  );
}
