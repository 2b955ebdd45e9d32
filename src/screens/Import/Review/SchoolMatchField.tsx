import type { ReactNode } from 'react';
import { PickerField } from '../../../components/form/PickerField';
import { useAppSelector } from '../../../store/hooks';
import { selectSchools } from '../../../store/slices/schoolsSlice';

const NEW_SCHOOL_OPTION = { id: '(new)', title: 'A new school' };

interface Props {
  label: string;
  schoolId: string | undefined;
  canBeNew: boolean;
  /** Receives null for a new school. */
  onChange: (schoolId: string | null) => void;
}

/** Picks the district's school that one of the file's schools is imported into. */
export function SchoolMatchField({ label, schoolId, canBeNew, onChange }: Props): ReactNode {
  const schools = useAppSelector(selectSchools) ?? [];
  if (canBeNew && schools.length === 0) return null;
  const options = schools.map(({ id, name }) => ({ id, title: name }));
  const placeholder = canBeNew ? NEW_SCHOOL_OPTION.title : 'Choose a school';
  return (
    <PickerField
      label={label}
      icon="school"
      options={canBeNew ? [NEW_SCHOOL_OPTION, ...options] : options}
      valueText={options.find(({ id }) => id === schoolId)?.title ?? placeholder}
      error={
        schools.length === 0 ? 'Add a school first, or add a School column to the list.' : null
      }
      onSelect={(id) => onChange(id === NEW_SCHOOL_OPTION.id ? null : id)}
    />
  );
}
