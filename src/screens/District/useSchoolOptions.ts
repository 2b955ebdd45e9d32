import type { PickerOption } from '../../components/form/PickerField';
import { useAppSelector } from '../../store/hooks';
import { selectSchools } from '../../store/slices/schoolsSlice';

/** The district's schools as picker options. */
export function useSchoolOptions(): PickerOption[] {
  const schools = useAppSelector(selectSchools) ?? [];
  return schools.map(({ id, name, active }) => ({
    id,
    title: name,
    caption: active ? undefined : 'Inactive',
  }));
}
