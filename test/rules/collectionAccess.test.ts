import { ADMINISTRATORS, DISTRICT_MEMBERS, PARTICIPANTS } from '../support/accessMatrix';
import { describeCollectionAccess, fixture, scope } from './support/rulesFixture';

const { district, school, callers } = fixture;
const ownerId = callers.owner.id;
const districtFilter = { district_id: district.id };
const OWNER_AND_ADMINISTRATORS = ['owner', ...ADMINISTRATORS];

function defineOwnedCollection(name, ownerField) {
  const fields = { ...scope, [ownerField]: ownerId };
  return { name, fields, getters: OWNER_AND_ADMINISTRATORS, listers: ADMINISTRATORS };
}

const activeEvent = { ...scope, state: 'active' };

[
  { name: 'districts', existingId: district.id, getters: DISTRICT_MEMBERS, listers: [] },
  {
    name: 'schools',
    existingId: school.id,
    filters: districtFilter,
    getters: PARTICIPANTS,
    listers: ['districtAdmin'],
  },
  { name: 'actionSettings', existingId: `${school.id}_hold`, getters: PARTICIPANTS },
  {
    name: 'accounts',
    existingId: ownerId,
    getters: OWNER_AND_ADMINISTRATORS,
    listers: ADMINISTRATORS,
  },
  {
    name: 'directory',
    existingId: ownerId,
    filters: districtFilter,
    getters: DISTRICT_MEMBERS,
    listers: [],
  },
  {
    name: 'events',
    existingId: (await district.addEvent(callers.owner)).id,
    filters: activeEvent,
    getters: PARTICIPANTS,
  },
  { name: 'messages', getters: PARTICIPANTS },
  defineOwnedCollection('staffStatus', 'account_id'),
  defineOwnedCollection('receipts', 'account_id'),
  defineOwnedCollection('helpCalls', 'caller_id'),
  defineOwnedCollection('rollCalls', 'assigned_to'),
  defineOwnedCollection('rollCallEntries', 'assigned_to'),
  { name: 'classGroups', getters: ADMINISTRATORS },
  { name: 'students', getters: ADMINISTRATORS },
  { name: 'sightings', getters: ADMINISTRATORS },
  { name: 'eventDeliveries', getters: ADMINISTRATORS },
  { name: 'accountLinks', existingId: callers.owner.auth_user_id, getters: [] },
  { name: 'accountEmails', getters: [] },
  { name: 'eventLocks', getters: [] },
  { name: 'pendingNotifications', getters: [] },
  { name: 'studentSearches', getters: [] },
].forEach(describeCollectionAccess);
