import { doc, updateDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { describeCollectionAccess, expectAllowedOnlyFor, fixture } from './support/rulesFixture';

describeCollectionAccess({ name: 'pendingAuthDeletions', getters: [] });

test.each([
  ['role', 'district_admin'],
  ['is_responder', true],
  ['school_id', fixture.otherSchool.id],
  ['enabled', true],
])('nobody can write %s on their own account', (field, value) =>
  expectAllowedOnlyFor([], (firestore, caller) => {
    const { id } = caller ?? fixture.callers.owner;
    return updateDoc(doc(firestore, 'accounts', id), { [field]: value });
  }),
);
