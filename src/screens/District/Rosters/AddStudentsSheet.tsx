import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { studentNameFormSchema } from '../../../../domain/district/forms';
import { formatStudentName, type ClassGroup } from '../../../../domain/schools/roster';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { GuardedSheet } from '../../../components/form/GuardedSheet';
import { RecordRow } from '../../../components/RecordRow';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { NAME_INPUT_PROPS } from '../nameInputProps';
import { useStudentEntries } from './useStudentEntries';

const STATUS_BADGES = {
  saving: { label: 'Adding…', tone: 'secondary' },
  saved: { label: 'Added', tone: 'safe' },
  failed: { label: 'Not added', tone: 'danger' },
} as const;

// Return keeps the keyboard open. Phones read `submitBehavior`, and browsers `blurOnSubmit`.
const INPUT_PROPS = { ...NAME_INPUT_PROPS, submitBehavior: 'submit', blurOnSubmit: false } as const;

interface Props {
  classGroup: ClassGroup;
  onClose: () => void;
}

export function AddStudentsSheet({ classGroup, onClose }: Props): ReactNode {
  const theme = useTheme();
  const { createId } = useServices();
  const { entries, saveStudent } = useStudentEntries(classGroup);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(studentNameFormSchema),
    defaultValues: { first_name: '', last_name: '' },
  });
  const hasUnsavedEntry = entries.some((entry) => entry.status !== 'saved');

  const addStudent = handleSubmit((name) => {
    void saveStudent({ ...name, id: createId() });
    reset(undefined, { keepFieldsRef: true });
    setFocus('first_name');
  });

  return (
    <GuardedSheet
      title={`Add students to ${classGroup.name}`}
      hasUnsavedChanges={formState.isDirty || hasUnsavedEntry}
      onClose={onClose}
    >
      <FormTextField
        {...INPUT_PROPS}
        control={control}
        name="first_name"
        label="First name"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('last_name')}
      />
      <FormTextField
        {...INPUT_PROPS}
        control={control}
        name="last_name"
        label="Last name"
        hint="Return adds the student and starts the next."
        onSubmitEditing={() => addStudent()}
      />
      <Button label="Add student" icon="add" onPress={addStudent} />
      {entries.map(({ student, status, errorMessage }) => (
        <RecordRow
          key={student.id}
          title={formatStudentName(student)}
          lines={[errorMessage]}
          stripeColor={theme[STATUS_BADGES[status].tone]}
          badges={<Badge {...STATUS_BADGES[status]} />}
        >
          {status === 'failed' && (
            <Button label="Retry" variant="outline" onPress={() => saveStudent(student)} />
          )}
        </RecordRow>
      ))}
    </GuardedSheet>
  );
}
