import { accountsCollection } from '../../../domain/accounts/account';
import { actionSettingsCollection } from '../../../domain/actions/actionSetting';
import { devicesCollection } from '../../../domain/push/device';
import { buildReadinessReport, type ReadinessReport } from '../../../domain/push/readiness';
import { classGroupsCollection } from '../../../domain/schools/roster';
import { schoolsCollection, type School } from '../../../domain/schools/school';
import type { CallerContext } from '../core/callable';
import { createAccessRefusal } from '../core/refusal';
import { listUnconfiguredPlatforms } from '../push/unconfiguredPlatforms';
import { loadSchool } from '../schools/loadSchool';

async function loadSchools(context: CallerContext, schoolId: string | null): Promise<School[]> {
  if (schoolId !== null) return [await loadSchool(context, schoolId)];
  const { db, caller } = context;
  if (caller.role !== 'district_admin') throw createAccessRefusal();
  return db.find(schoolsCollection, { district_id: caller.district_id });
}

export async function getReadiness(
  context: CallerContext,
  { school_id }: { school_id: string | null },
): Promise<ReadinessReport> {
  const { db, caller, getTime } = context;
  const schools = await loadSchools(context, school_id);
  const filters = school_id === null ? { district_id: caller.district_id } : { school_id };
  const [accounts, devices, actionSettings, classGroups] = await Promise.all([
    db.find(accountsCollection, filters),
    db.find(devicesCollection, filters),
    db.find(actionSettingsCollection, filters),
    db.find(classGroupsCollection, filters),
  ]);
  const unconfiguredPlatforms = listUnconfiguredPlatforms(context);
  return buildReadinessReport(
    { schools, accounts, devices, actionSettings, classGroups, unconfiguredPlatforms },
    getTime(),
  );
}
