import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ROLE_LABELS, ROLES, type Account, type Role } from '../../../../domain/accounts/account';
import type { AccountForm } from '../../../../domain/district/forms';
import { AppText } from '../../../components/AppText';
import { FormPickerField } from '../../../components/form/FormPickerField';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormSwitch } from '../../../components/form/SwitchRow';
import type { ServerForm } from '../../../components/form/useServerForm';
import { NAME_INPUT_PROPS } from '../nameInputProps';
import { useSchoolOptions } from '../useSchoolOptions';

const ROLE_CAPTIONS: Record<Role, string> = {
  staff: 'Starts actions, reports status and takes roll',
  school_admin: 'Also sees who needs help, starts roll calls and ends events',
  district_admin: 'Manages the district and sees every school',
};

const ROLE_OPTIONS = ROLES.map((role) => ({
  id: role,
  title: ROLE_LABELS[role],
  caption: ROLE_CAPTIONS[role],
}));

interface Props {
  form: ServerForm<AccountForm>;
  /** The stored account; undefined for a new one. */
  account: Account | undefined;
}

export function AccountFields({ form, account }: Props): ReactNode {
  const { control } = form;
  const schoolOptions = useSchoolOptions();
  const [email, role, schoolId] = useWatch({ control, name: ['email', 'role', 'school_id'] });
  const willUnlink = Boolean(account?.auth_user_id) && email !== account?.email;
  const isMoving = Boolean(account?.school_id) && schoolId !== account?.school_id;

  function resetSchoolFields(): void {
    const stored = form.getValues('school_id') === account?.school_id ? account : undefined;
    form.setValue('room', stored?.room ?? null, { shouldDirty: true });
    form.setValue('is_responder', stored?.is_responder ?? false, { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!account}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('display_name')}
        hint={willUnlink ? 'A new email signs them out until they sign in with it.' : undefined}
      />
      <FormTextField control={control} name="display_name" label="Name" {...NAME_INPUT_PROPS} />
      <FormPickerField
        control={control}
        name="role"
        label="Role"
        icon="key"
        options={ROLE_OPTIONS}
      />
      <FormPickerField
        control={control}
        name="school_id"
        label="School"
        icon="school"
        options={schoolOptions}
        nullTitle={role === 'district_admin' ? 'No school' : 'No school yet'}
        onChange={resetSchoolFields}
      />
      {isMoving && (
        <AppText variant="caption" tone="secondary">
          They will leave their old school’s response team, room and classes.
        </AppText>
      )}
      {schoolId !== null && (
        <>
          <FormTextField
            control={control}
            name="room"
            label="Room (optional)"
            placeholder="Such as Room 12"
          />
          <FormSwitch control={control} name="is_responder" label="Answers Assistance calls" />
        </>
      )}
      {account && (
        <FormSwitch
          control={control}
          name="enabled"
          label="Enabled"
          caption="A disabled account is signed out and gets no alerts."
        />
      )}
    </>
  );
}
