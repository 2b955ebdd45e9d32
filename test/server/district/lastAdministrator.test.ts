import { describe, expect, test } from 'vitest';
import { accountsCollection } from '../../../domain/accounts/account';
import { districtCallable } from '../../../domain/district/districtCallable';
import { createLinked } from '../../support/testSchool';
import { createDistrictFixture, db, server } from './districtFixture';

async function countSignedInAdministrators(district) {
  const filters = { district_id: district.id, role: 'district_admin', enabled: true };
  const administrators = await db.find(accountsCollection, filters);
  return administrators.filter((account) => account.auth_user_id).length;
}

describe.each([
  ['deleting', 'deleteAccount', () => ({})],
  ['disabling', 'updateAccount', () => ({ enabled: false })],
  ['demoting', 'updateAccount', () => ({ role: 'school_admin' })],
  ['changing the email of', 'updateAccount', ({ email }) => ({ email: `new.${email}` })],
])('%s a district administrator', (_label, operation, createChanges) => {
  const removeAccess = (caller, target) =>
    server.call(caller, districtCallable, operation, { id: target.id, ...createChanges(target) });

  test('is refused for the last one', async () => {
    const { director } = await createDistrictFixture();

    await expect(removeAccess(director, director)).rejects.toThrow('last district administrator');
  });

  test('leaves one when two do it to each other at once', async () => {
    const { district, director } = await createDistrictFixture();
    const deputy = await district.addAccount(null, createLinked({ role: 'district_admin' }));

    await Promise.allSettled([removeAccess(director, deputy), removeAccess(deputy, director)]);

    expect(await countSignedInAdministrators(district)).toBe(1);
  });
});

test.each([
  ['has never signed in', {}],
  ['is disabled', createLinked({ enabled: false })],
])('an administrator who %s does not count as another', async (_label, overrides) => {
  const { district, director, call } = await createDistrictFixture();
  await district.addAccount(null, { role: 'district_admin', ...overrides });

  await expect(call('deleteAccount', { id: director.id })).rejects.toThrow('last district');
});
