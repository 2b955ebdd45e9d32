import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountsCollection } from '../../../domain/accounts/account';
import { districtsCollection } from '../../../domain/schools/school';
import { runCreateDistrict } from '../../support/districtCommand';
import { db } from './districtFixture';

function createOptions(overrides = {}) {
  return {
    name: randomUUID(),
    'admin-email': 'Ada@School.Example',
    'admin-name': 'Ada Voss',
    ...overrides,
  };
}

test('the command creates a district with its tenant and first administrator', async () => {
  const tenantId = randomUUID();
  const options = createOptions({ 'microsoft-tenant': tenantId.toUpperCase() });

  expect(runCreateDistrict(options)).toMatchObject({ status: 0 });

  const [district] = await db.find(districtsCollection, { name: options.name });
  expect(district.microsoft_tenant_id).toBe(tenantId);
  expect(await db.find(accountsCollection, { district_id: district.id })).toMatchObject([
    { email: 'ada@school.example', role: 'district_admin', school_id: null, enabled: true },
  ]);
});

test('running it twice creates one district', async () => {
  const options = createOptions();
  runCreateDistrict(options);

  expect(runCreateDistrict(options)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already exists'),
  });
  expect(await db.find(districtsCollection, { name: options.name })).toHaveLength(1);
});

test('an invalid option is named and nothing is created', async () => {
  const options = createOptions({ 'admin-email': 'ada' });

  expect(runCreateDistrict(options).stderr).toContain('--admin-email: Enter an email address');
  expect(await db.find(districtsCollection, { name: options.name })).toEqual([]);
});
