import { getLocalDate } from '../../../domain/reports/localTime';
import { useServerTime } from '../../hooks/useClock';
import { useTimezone } from '../../hooks/useSchool';
import { useAppSelector } from '../../store/hooks';
import { selectSchools } from '../../store/slices/schoolsSlice';

const UPDATE_INTERVAL_MS = 60_000;

/** Today's date at school `schoolId`, or at the district's first school if that is null. */
export function useLocalDate(schoolId: string | null): string {
  const firstSchoolId = useAppSelector((state) => selectSchools(state)?.[0]?.id ?? '');
  return getLocalDate(useServerTime(UPDATE_INTERVAL_MS), useTimezone(schoolId ?? firstSchoolId));
}
