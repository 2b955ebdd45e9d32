import { z } from 'zod';

const FIRST_MONTH_AND_DAY = '07-01';

export const MIN_SCHOOL_YEAR = 2000;

/** A school year runs from July 1 to June 30 and is identified by the year in which it starts. */
export const schoolYearSchema = z.int().min(MIN_SCHOOL_YEAR).max(2200);

export function getSchoolYear(localDate: string): number {
  const year = Number(localDate.slice(0, 4));
  return localDate.slice(5) >= FIRST_MONTH_AND_DAY ? year : year - 1;
}

/** Such as "2026–27". */
export function formatSchoolYear(schoolYear: number): string {
  return `${schoolYear}–${String(schoolYear + 1).slice(2)}`;
}
