import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { classFormSchema } from '../../../../domain/district/forms';
import type { ClassGroup } from '../../../../domain/schools/roster';
import { ErrorCallout } from '../../../components/Callout';
import { FormPickerField } from '../../../components/form/FormPickerField';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormSwitch } from '../../../components/form/SwitchRow';
import { useServerForm } from '../../../components/form/useServerForm';
import { useNewId } from '../../../hooks/useNewId';
import { useStaffName } from '../../../hooks/useStaffEntry';
import { toAccountOption } from '../Accounts/toAccountOption';
import { useDistrictMutation, useSchoolAccounts } from '../districtQueries';

const NEW_CLASS = { name: '', homeroom_staff_id: null, period: null, room: null, active: true };

interface Props {
  schoolId: string;
  /** Omit it to add a class. */
  classGroup?: ClassGroup;
  footer?: ReactNode;
  onClose: () => void;
}

export function ClassSheet({ schoolId, classGroup, footer, onClose }: Props): ReactNode {
  const newId = useNewId();
  const creation = useDistrictMutation('createClass');
  const update = useDistrictMutation('updateClass');
  const form = useServerForm({
    schema: classFormSchema,
    initialValues: classGroup ?? NEW_CLASS,
    save: (values, changes) =>
      classGroup
        ? update.mutateAsync({ ...changes, id: classGroup.id })
        : creation.mutateAsync({ ...values, id: newId, school_id: schoolId }),
    onSaved: onClose,
  });
  const { control } = form;

  const accounts = useSchoolAccounts(schoolId);
  const staffOptions = (accounts.data ?? []).filter(({ enabled }) => enabled).map(toAccountOption);
  // The stored homeroom account may be disabled, or belong to another school after an import.
  const homeroomId = classGroup?.homeroom_staff_id ?? null;
  const homeroomName = useStaffName(homeroomId);
  const storedOptions = homeroomId ? [{ id: homeroomId, title: homeroomName }] : [];

  return (
    <FormSheet
      title={classGroup ? 'Edit class' : 'Add class'}
      form={form}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Class name"
        autoCapitalize="words"
        autoFocus={!classGroup}
      />
      <FormPickerField
        control={control}
        name="homeroom_staff_id"
        label="Homeroom staff"
        icon="person"
        options={uniqBy([...staffOptions, ...storedOptions], (option) => option.id)}
        nullTitle="Nobody"
      />
      <ErrorCallout error={accounts.error} />
      <FormTextField
        control={control}
        name="period"
        label="Period (optional)"
        placeholder="Such as 2"
      />
      <FormTextField
        control={control}
        name="room"
        label="Room (optional)"
        placeholder="Such as Room 12"
      />
      {classGroup && (
        <FormSwitch
          control={control}
          name="active"
          label="Active"
          caption="An inactive class is left out of new roll calls."
        />
      )}
    </FormSheet>
  );
}
