import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { HOST, PROJECT_ID } from '../../../dev/addresses';
import { createDevServices } from '../../../dev/functions/devServices';
import { CALLER_NAMES, createAccessFixture } from '../../support/accessMatrix';
import { ports } from '../../support/ports';

export { assertFails, assertSucceeds };

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { host: HOST, port: ports.firestore },
});
afterAll(() => environment.cleanup());

const { db } = createDevServices(ports);
export const fixture = await createAccessFixture(db);
export const scope = { district_id: fixture.district.id, school_id: fixture.school.id };

export const getFirestoreAs = memoize((account) =>
  (account
    ? environment.authenticatedContext(account.auth_user_id)
    : environment.unauthenticatedContext()
  ).firestore(),
);

/** Runs `operation` as every caller and expects it to pass the rules for exactly `expectedNames`. */
export async function expectAllowedOnlyFor(expectedNames, operation) {
  const allowedNames = [];
  for (const name of CALLER_NAMES) {
    const caller = fixture.callers[name];
    try {
      await operation(getFirestoreAs(caller), caller);
      allowedNames.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  expect(allowedNames.sort()).toEqual([...expectedNames].sort());
}

export function listDocuments(firestore, name, filters) {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  return getDocs(query(collection(firestore, name), ...constraints));
}

/**
 * Tests who can get and list a collection, and that nobody can write it with `fields` alone.
 * It stores a document with `fields` unless `existingId` names one.
 */
export function describeCollectionAccess({
  name,
  existingId,
  fields = scope,
  filters = scope,
  getters,
  listers = getters,
}) {
  describe(name, () => {
    const id = existingId ?? randomUUID();
    beforeAll(async () => {
      if (!existingId) await db.firestore.collection(name).doc(id).set(fields);
    });

    test('get', () =>
      expectAllowedOnlyFor(getters, (firestore) => getDoc(doc(firestore, name, id))));
    test('list', () =>
      expectAllowedOnlyFor(listers, (firestore) => listDocuments(firestore, name, filters)));
    test('list without filters', () =>
      expectAllowedOnlyFor([], (firestore) => listDocuments(firestore, name, {})));
    test('create', () =>
      expectAllowedOnlyFor([], (firestore) => setDoc(doc(firestore, name, randomUUID()), fields)));
    test('update', () =>
      expectAllowedOnlyFor([], (firestore) =>
        updateDoc(doc(firestore, name, id), { role: 'district_admin' }),
      ));
    test('delete', () =>
      expectAllowedOnlyFor([], (firestore) => deleteDoc(doc(firestore, name, id))));
  });
}
