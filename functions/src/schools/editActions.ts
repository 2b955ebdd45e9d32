import { keyBy } from 'es-toolkit';
import {
  actionSettingsCollection,
  getActionSettingId,
} from '../../../domain/actions/actionSetting';
import type { DistrictRequest } from '../../../domain/district/districtCallable';
import { schoolsCollection } from '../../../domain/schools/school';
import type { CallerContext } from '../core/callable';
import { requireInDistrict } from '../district/requireInDistrict';

export async function updateAction(
  { db, caller }: CallerContext,
  request: DistrictRequest<'updateAction'>,
): Promise<void> {
  const id = getActionSettingId(request.school_id, request.type);
  requireInDistrict(caller, await db.get(actionSettingsCollection, id));
  await db.createBatch().update(actionSettingsCollection, id, request).commit();
}

export async function copyActions(
  { db, caller }: CallerContext,
  { school_id, types, target_school_ids }: DistrictRequest<'copyActions'>,
): Promise<void> {
  const schools = await db.find(schoolsCollection, { district_id: caller.district_id });
  const schoolsById = keyBy(schools, (school) => school.id);
  for (const id of [school_id, ...target_school_ids]) requireInDistrict(caller, schoolsById[id]);

  const settings = await db.find(actionSettingsCollection, { school_id });
  const batch = db.createBatch();
  for (const setting of settings.filter(({ type }) => types.includes(type))) {
    for (const targetId of target_school_ids) {
      const id = getActionSettingId(targetId, setting.type);
      batch.set(actionSettingsCollection, { ...setting, id, school_id: targetId });
    }
  }
  await batch.commit();
}
