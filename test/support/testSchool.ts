import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { DistrictBuilder } from '../../dev/sample/districtBuilder';

/** Account overrides for someone who has signed in. */
export function createLinked(overrides = {}) {
  return { auth_user_id: randomUUID(), ...overrides };
}

/** `count` overrides, for the builder's list methods. */
export function createOverrides(count, createItem = (_index) => ({})) {
  return range(count).map((index) => createItem(index));
}

/** A new district with one school and a linked account of each kind. */
export async function createTestSchool(db) {
  const district = await DistrictBuilder.create(db);
  const school = await district.addSchool();
  const [teacher, colleague, principal] = await district.addAccounts(school, [
    createLinked({ room: 'Room 12' }),
    createLinked({ room: 'Room 14' }),
    createLinked({ role: 'school_admin' }),
  ]);
  const director = await district.addAccount(null, createLinked({ role: 'district_admin' }));
  await district.addDevices([teacher, colleague, principal, director]);
  return { district, school, teacher, colleague, principal, director };
}
