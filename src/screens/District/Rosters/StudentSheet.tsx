import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { studentFormSchema } from '../../../../domain/district/forms';
import { listClassIds, type Student } from '../../../../domain/schools/roster';
import { FormPickerField } from '../../../components/form/FormPickerField';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { FormSwitch } from '../../../components/form/SwitchRow';
import { useServerForm } from '../../../components/form/useServerForm';
import { useNewId } from '../../../hooks/useNewId';
import { useDistrictMutation } from '../districtQueries';
import { NAME_INPUT_PROPS } from '../nameInputProps';
import { useSchoolOptions } from '../useSchoolOptions';
import { StudentClassesField } from './StudentClassesField';

const NEW_STUDENT = { first_name: '', last_name: '', grade: null, class_ids: [], active: true };

interface Props {
  schoolId: string;
  /** Omit it to add a student. */
  student?: Student;
  onClose: () => void;
}

export function StudentSheet({ schoolId, student, onClose }: Props): ReactNode {
  const newId = useNewId();
  const schoolOptions = useSchoolOptions();
  const creation = useDistrictMutation('createStudent');
  const update = useDistrictMutation('updateStudent');
  const initialValues = student
    ? { ...student, class_ids: listClassIds(student) }
    : { ...NEW_STUDENT, school_id: schoolId };
  const form = useServerForm({
    schema: studentFormSchema,
    initialValues,
    save: (values, changes) =>
      student
        ? update.mutateAsync({ ...changes, id: student.id })
        : creation.mutateAsync({ ...values, id: newId }),
    onSaved: onClose,
  });
  const { control } = form;
  const selectedSchoolId = useWatch({ control, name: 'school_id' });

  function resetClasses(): void {
    const isInitialSchool = form.getValues('school_id') === initialValues.school_id;
    const classIds = isInitialSchool ? initialValues.class_ids : [];
    form.setValue('class_ids', classIds, { shouldDirty: true });
  }

  return (
    <FormSheet title={student ? 'Edit student' : 'Add student'} form={form} onClose={onClose}>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="first_name"
        label="First name"
        autoFocus={!student}
      />
      <FormTextField {...NAME_INPUT_PROPS} control={control} name="last_name" label="Last name" />
      <FormTextField
        control={control}
        name="grade"
        label="Grade (optional)"
        placeholder="Such as 3 or K"
      />
      {student && schoolOptions.length > 1 && (
        <FormPickerField
          control={control}
          name="school_id"
          label="School"
          icon="school"
          options={schoolOptions}
          onChange={resetClasses}
        />
      )}
      <Controller
        control={control}
        name="class_ids"
        render={({ field, fieldState }) => (
          <StudentClassesField
            schoolId={selectedSchoolId}
            classIds={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {student && (
        <FormSwitch
          control={control}
          name="active"
          label="Active"
          caption="An inactive student is left off roll calls. Past ones stay whole."
        />
      )}
    </FormSheet>
  );
}
