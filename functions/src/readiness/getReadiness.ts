import { accountsCollection } from '../../../domain/accounts/account';
import { actionSettingsCollection } from '../../../domain/actions/actionSetting';
import { devicesCollection } from '../../../domain/push/device';
import { buildReadinessReport, type ReadinessReport } from '../../../domain/push/readiness';
import { classGroupsCollection } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { listUnconfiguredPlatforms } from '../push/unconfiguredPlatforms';
import { loadSchools } from '../schools/loadSchool';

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
