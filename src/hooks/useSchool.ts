import type { School } from '../../domain/schools/school';
import { useAppSelector } from '../store/hooks';
import { selectSchool } from '../store/slices/schoolsSlice';

export function useSchool(schoolId: string | null): School | undefined {
  return useAppSelector((state) => selectSchool(state, schoolId));
}

/** The school's timezone, or the device's until the school has loaded. */
export function useTimezone(schoolId: string): string {
  return useSchool(schoolId)?.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}
