import { omit } from 'es-toolkit';
import { deleteDoc, doc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'vitest';
import { getEventAccountId } from '../../domain/status/staffStatus';
import { getEventScope } from '../../src/api/eventScope';
import { PARTICIPANTS } from '../support/accessMatrix';
import { buildMessage, buildStatus } from '../support/eventData';
import {
  assertFails,
  assertSucceeds,
  expectAllowedOnlyFor,
  fixture,
  getFirestoreAs,
} from './support/rulesFixture';

const { district, otherSchool, callers } = fixture;
const { owner } = callers;
const ownerFirestore = getFirestoreAs(owner);
const CLIENT_TIME = Timestamp.fromMillis(1);

const BUILDERS = {
  staffStatus: (event, account) =>
    buildStatus(event, account, {
      first_responded_at: serverTimestamp(),
      updated_at: serverTimestamp(),
    }),
  messages: (event, account) => buildMessage(event, account, { sent_at: serverTimestamp() }),
  receipts: (event, account) => ({
    ...getEventScope(event),
    id: getEventAccountId(event.id, account.id),
    account_id: account.id,
    seen_at: serverTimestamp(),
  }),
};

/** Writes a document of `account` in a new event, and resolves to its reference. */
async function createDocument(
  name,
  { firestore = ownerFirestore, account = owner, fields = {}, state = 'active' } = {},
) {
  const event = await district.addEvent(owner, { is_drill: true, state });
  const document = { ...BUILDERS[name](event, account), ...fields };
  const ref = doc(firestore, name, document.id);
  await setDoc(ref, omit(document, ['id']));
  return ref;
}

describe.each(Object.keys(BUILDERS))('%s', (name) => {
  test('each participant can create their own', () =>
    expectAllowedOnlyFor(PARTICIPANTS, (firestore, caller) =>
      createDocument(name, { firestore, account: caller ?? owner }),
    ));

  test('nobody can create another person’s', () =>
    expectAllowedOnlyFor(['owner'], (firestore) => createDocument(name, { firestore })));

  test.each(['countdown', 'cancelled', 'ended'])('it cannot be created in a %s event', (state) =>
    assertFails(createDocument(name, { state })),
  );

  test.each([
    { id: randomUUID() },
    { school_id: otherSchool.id },
    { district_id: 'other' },
    { extra: true },
  ])('it cannot be created with %o', (fields) => assertFails(createDocument(name, { fields })));

  test('its owner cannot delete it', async () => {
    await assertFails(deleteDoc(await createDocument(name)));
  });
});

test.each([
  ['messages', 'length', { body: 'a'.repeat(1000) }, { body: 'a'.repeat(1001) }],
  [
    'messages',
    'length in accented letters',
    { body: 'é'.repeat(1000) },
    { body: 'é'.repeat(1001) },
  ],
  ['messages', 'length in emoji', { body: '🔥'.repeat(500) }, { body: '🔥'.repeat(1001) }],
  ['messages', 'blank text', { body: '.' }, { body: ' \n' }],
  ['messages', 'text type', { body: '1' }, { body: 1 }],
  ['messages', 'time', {}, { sent_at: CLIENT_TIME }],
  ['staffStatus', 'note length', { note: '🔥'.repeat(100) }, { note: 'a'.repeat(201) }],
  ['staffStatus', 'location length', { location: 'a'.repeat(40) }, { location: 'a'.repeat(41) }],
  ['staffStatus', 'status', { status: 'safe' }, { status: 'fine' }],
  [
    'staffStatus',
    'call id',
    { status: 'need_help', call_id: randomUUID() },
    { status: 'need_help', call_id: null },
  ],
  ['staffStatus', 'time', {}, { updated_at: CLIENT_TIME }],
  ['receipts', 'time', {}, { seen_at: CLIENT_TIME }],
])('%s validates its %s', async (name, _aspect, validFields, invalidFields) => {
  await assertSucceeds(createDocument(name, { fields: validFields }));
  await assertFails(createDocument(name, { fields: invalidFields }));
});

test('a message cannot be edited', async () => {
  await assertFails(
    updateDoc(await createDocument('messages'), { body: 'Edited', sent_at: serverTimestamp() }),
  );
});

describe('updating a status', () => {
  const update = { note: 'Updated', revision: 2, updated_at: serverTimestamp() };

  test('only its owner can', () =>
    expectAllowedOnlyFor(['owner'], async (firestore) => {
      const { path } = await createDocument('staffStatus');
      await updateDoc(doc(firestore, path), update);
    }));

  test('it must keep the time of the first response', async () => {
    await assertFails(
      updateDoc(await createDocument('staffStatus'), {
        ...update,
        first_responded_at: CLIENT_TIME,
      }),
    );
  });

  test('it must follow the stored revision', async () => {
    await assertFails(updateDoc(await createDocument('staffStatus'), { ...update, revision: 1 }));
  });
});
