import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { schoolFormSchema } from '../../../../domain/district/forms';
import type { School } from '../../../../domain/schools/school';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormSwitch } from '../../../components/form/SwitchRow';
import { TimezonePicker } from '../../../components/form/TimezonePicker';
import { useServerForm } from '../../../components/form/useServerForm';
import { useNewId } from '../../../hooks/useNewId';
import { useAppSelector } from '../../../store/hooks';
import { selectSchools } from '../../../store/slices/schoolsSlice';
import { useDistrictMutation } from '../districtQueries';

interface Props {
  /** Omit it to add a school. */
  school?: School;
  onClose: () => void;
}

export function SchoolSheet({ school, onClose }: Props): ReactNode {
  const newId = useNewId();
  const defaultTimezone = useAppSelector(selectSchools)?.[0]?.timezone ?? '';
  const creation = useDistrictMutation('createSchool');
  const update = useDistrictMutation('updateSchool');
  const form = useServerForm({
    schema: schoolFormSchema,
    initialValues: school ?? { name: '', timezone: defaultTimezone, active: true },
    save: (values, changes) =>
      school
        ? update.mutateAsync({ ...changes, id: school.id })
        : creation.mutateAsync({ ...values, id: newId }),
    onSaved: onClose,
  });

  return (
    <FormSheet title={school ? 'Edit school' : 'Add school'} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="School name"
        autoCapitalize="words"
        autoFocus={!school}
        onSubmitEditing={form.submit}
      />
      <Controller
        control={form.control}
        name="timezone"
        render={({ field, fieldState }) => (
          <TimezonePicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormSwitch
        control={form.control}
        name="active"
        label="Active"
        caption="Staff at an inactive school cannot start actions and get no alerts."
      />
    </FormSheet>
  );
}
