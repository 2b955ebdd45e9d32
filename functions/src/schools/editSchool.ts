import type { DistrictRequest } from '../../../domain/district/districtCallable';
import { eventsCollection } from '../../../domain/events/event';
import { schoolsCollection, type School } from '../../../domain/schools/school';
import { normalizeForSearch } from '../../../domain/text';
import type { CallerContext } from '../core/callable';
import type { Transaction } from '../core/database';
import { createRefusal } from '../core/refusal';
import { requireInDistrict } from '../district/requireInDistrict';
import { writeNewSchool } from './schoolWrites';

/** Alerts and pickers identify a school only by its name. */
async function requireUniqueName(transaction: Transaction, school: School): Promise<void> {
  const schools = await transaction.find(schoolsCollection, { district_id: school.district_id });
  const duplicate = schools.find(
    ({ id, name }) =>
      id !== school.id && normalizeForSearch(name) === normalizeForSearch(school.name),
  );
  if (duplicate) {
    throw createRefusal('already-exists', `There is already a school named ${duplicate.name}.`, {
      field: 'name',
    });
  }
}

/** Deactivation sends a school's staff to the waiting screen, where they cannot call for help. */
async function requireNoActiveEvent(transaction: Transaction, school: School): Promise<void> {
  const events = await transaction.find(eventsCollection, {
    school_id: school.id,
    state: 'active',
  });
  if (events.length > 0) {
    throw createRefusal('failed-precondition', 'An event is active here. End it first.', {
      field: 'active',
    });
  }
}

export function updateSchool(
  { db, caller }: CallerContext,
  request: DistrictRequest<'updateSchool'>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const school = requireInDistrict(caller, await transaction.get(schoolsCollection, request.id));
    const updated = { ...school, ...request };
    if (updated.name !== school.name) await requireUniqueName(transaction, updated);
    if (school.active && !updated.active) await requireNoActiveEvent(transaction, school);
    transaction.update(schoolsCollection, school.id, request);
  });
}

export async function createSchool(
  context: CallerContext,
  request: DistrictRequest<'createSchool'>,
): Promise<void> {
  const school = { ...request, district_id: context.caller.district_id };
  const isRepeat = await context.db.runTransaction(async (transaction) => {
    if (await transaction.get(schoolsCollection, school.id)) return true;
    await requireUniqueName(transaction, school);
    writeNewSchool(transaction, school);
    return false;
  });
  if (isRepeat) await updateSchool(context, request);
}
