import type { ReadinessReport } from '../../../domain/push/readiness';

/** The name of a row's school, unless the report covers only that one. */
export function getSchoolCaption(
  { schools }: ReadinessReport,
  schoolId: string | null,
): string | undefined {
  return schools.length > 1 ? schools.find((school) => school.id === schoolId)?.name : undefined;
}
