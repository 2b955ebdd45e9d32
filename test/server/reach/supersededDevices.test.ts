import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { devicesCollection } from '../../../domain/push/device';
import { removeSupersededDevices } from '../../../functions/src/push/removeSupersededDevices';
import { createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

const { db } = await createTestServer();

test('the last account to register a token keeps it, however often the trigger runs', async () => {
  const { district, teacher, colleague } = await createTestSchool(db);
  const push_token = randomUUID();
  await district.addDevices([teacher], { push_token, updated_at: 1_000 });
  await district.addDevices([colleague], { push_token, updated_at: 2_000 });

  await removeSupersededDevices(db, push_token);
  await removeSupersededDevices(db, push_token);

  expect(await db.find(devicesCollection, { push_token })).toMatchObject([
    { account_id: colleague.id },
  ]);
});
