import { doc, getDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { ADMINISTRATORS } from '../support/accessMatrix';
import { expectAllowedOnlyFor, fixture, listDocuments, scope } from './support/rulesFixture';

const { district, callers } = fixture;
const ownerId = callers.owner.id;

test.each(['countdown', 'cancelled'])(
  'a %s event is visible only to its starter and administrators',
  async (state) => {
    const event = await district.addEvent(callers.owner, { state });
    await expectAllowedOnlyFor(['owner', ...ADMINISTRATORS], (firestore) =>
      getDoc(doc(firestore, 'events', event.id)),
    );
  },
);

test.each([
  ['events', { state: 'cancelled', started_by: ownerId }],
  ['rollCalls', { assigned_to: ownerId }],
  ['helpCalls', { caller_id: ownerId }],
])('staff can list only their own %s', (name, filters) =>
  expectAllowedOnlyFor(['owner', ...ADMINISTRATORS], (firestore) =>
    listDocuments(firestore, name, { ...scope, ...filters }),
  ),
);

test('the response team can list the calls of an Assistance', () =>
  expectAllowedOnlyFor(['responder', ...ADMINISTRATORS], (firestore) =>
    listDocuments(firestore, 'helpCalls', { ...scope, is_assistance: true }),
  ));

test('only a district administrator can list the district’s accounts', () =>
  expectAllowedOnlyFor(['districtAdmin'], (firestore) =>
    listDocuments(firestore, 'accounts', { district_id: district.id }),
  ));

test('a school administrator with no school cannot read other accounts with none', () =>
  expectAllowedOnlyFor(['districtAdmin'], (firestore) =>
    getDoc(doc(firestore, 'accounts', callers.districtAdmin.id)),
  ));

test('a disabled account can still read itself', () =>
  expectAllowedOnlyFor(['disabledAdmin', ...ADMINISTRATORS], (firestore) =>
    getDoc(doc(firestore, 'accounts', callers.disabledAdmin.id)),
  ));

test.each(['staffStatus', 'receipts'])(
  'only its owner can learn that a row of %s is missing',
  (name) =>
    expectAllowedOnlyFor(['owner'], (firestore) =>
      getDoc(doc(firestore, name, `event_${ownerId}`)),
    ),
);
