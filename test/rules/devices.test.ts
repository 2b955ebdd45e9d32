import { omit } from 'es-toolkit';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'vitest';
import { getDeviceId, toRecipient } from '../../domain/push/device';
import { ENABLED_CALLERS } from '../support/accessMatrix';
import {
  assertFails,
  assertSucceeds,
  expectAllowedOnlyFor,
  fixture,
  getFirestoreAs,
  listDocuments,
  scope,
} from './support/rulesFixture';

const { owner, staff } = fixture.callers;

function createDeviceId(account) {
  return getDeviceId(account.id, randomBytes(32).toString('hex'));
}

function buildFields(account) {
  return {
    ...toRecipient({ ...owner, ...account }),
    push_token: 'token',
    platform: 'android',
    app_version: '1.0.0',
    alerts_allowed: true,
    critical_allowed: false,
    updated_at: serverTimestamp(),
  };
}

async function addOwnerDevice() {
  return (await fixture.district.addDevices([owner]))[0].id;
}

describe('a device belongs to its owner alone', () => {
  test.each([
    ['get', getDoc],
    ['update', (ref) => setDoc(ref, buildFields(owner))],
    ['delete', deleteDoc],
  ])('%s', (_name, operation) =>
    expectAllowedOnlyFor(['owner'], async (firestore) =>
      operation(doc(firestore, 'devices', await addOwnerDevice())),
    ),
  );

  test('create', () =>
    expectAllowedOnlyFor(['owner'], (firestore) =>
      setDoc(doc(firestore, 'devices', createDeviceId(owner)), buildFields(owner)),
    ));

  test('list', () =>
    expectAllowedOnlyFor(['owner'], (firestore) =>
      listDocuments(firestore, 'devices', { account_id: owner.id }),
    ));

  test('nobody can list the devices of a school', () =>
    expectAllowedOnlyFor([], (firestore) => listDocuments(firestore, 'devices', scope)));
});

test('only an enabled account can register a device of its own', () =>
  expectAllowedOnlyFor(ENABLED_CALLERS, (firestore, caller) =>
    setDoc(doc(firestore, 'devices', createDeviceId(caller ?? owner)), buildFields(caller)),
  ));

describe('the fields of a device', () => {
  function writeAsOwner(fields, id = createDeviceId(owner)) {
    return setDoc(doc(getFirestoreAs(owner), 'devices', id), fields);
  }

  test('the longest token and version are allowed', () => {
    const longestFields = { push_token: 'x'.repeat(4096), app_version: 'x'.repeat(40) };
    return assertSucceeds(writeAsOwner({ ...buildFields(owner), ...longestFields }));
  });

  test.each([
    ['another district', { district_id: fixture.otherDistrict.id }],
    ['another school', { school_id: fixture.otherSchool.id }],
    ['a higher role', { role: 'district_admin' }],
    ['membership of the response team', { is_responder: true }],
    ['an empty token', { push_token: '' }],
    ['an over-long token', { push_token: 'x'.repeat(4097) }],
    ['an over-long version', { app_version: 'x'.repeat(41) }],
    ['an unknown platform', { platform: 'web' }],
    ['a permission that is not a boolean', { alerts_allowed: 'yes' }],
    ['a client timestamp', { updated_at: Timestamp.now() }],
    ['an extra field', { latitude: 41 }],
  ])('%s is refused', (_name, changes) =>
    assertFails(writeAsOwner({ ...buildFields(owner), ...changes })),
  );

  test('a missing field is refused', () =>
    assertFails(writeAsOwner(omit(buildFields(owner), ['critical_allowed']))));

  test('an id that names another account is refused', () =>
    assertFails(writeAsOwner(buildFields(owner), createDeviceId(staff))));
});
