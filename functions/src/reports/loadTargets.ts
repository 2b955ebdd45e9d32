import { maxBy } from 'es-toolkit';
import { drillTargetsCollection, type DrillTarget } from '../../../domain/reports/drillTargets';
import type { Database } from '../core/database';

export async function loadTargets(
  db: Database,
  districtId: string,
  schoolYear: number,
): Promise<DrillTarget[]> {
  const allYears = await db.find(drillTargetsCollection, { district_id: districtId });
  const applicableYears = allYears.filter((year) => year.school_year <= schoolYear);
  return maxBy(applicableYears, (year) => year.school_year)?.targets ?? [];
}
