import { limit, orderBy } from 'firebase/firestore';
import type { SchoolScope } from '../../domain/accounts/permissions';
import { rollCallsCollection, type RollCall } from '../../domain/rollCalls/rollCall';
import { toRosterStudent, type RosterStudent } from '../../domain/rollCalls/rosterStudent';
import { sightingsCollection, type Sighting } from '../../domain/rollCalls/sighting';
import { studentsCollection } from '../../domain/schools/roster';
import type { Unsubscribe } from '../services';
import type { Backend } from './backend';
import { buildQuery, listenToQuery, type Observer } from './documents';
import type { EventScope } from './eventScope';

const ASSIGNED_ROLL_CALL_LIMIT = 100;

export function listenToAssignedRollCalls(
  backend: Backend,
  filters: SchoolScope & Pick<RollCall, 'assigned_to'>,
  observer: Observer<RollCall[]>,
): Unsubscribe {
  const newestFirst = [orderBy('assigned_at', 'desc'), limit(ASSIGNED_ROLL_CALL_LIMIT)];
  return listenToQuery(buildQuery(backend, rollCallsCollection, filters, ...newestFirst), observer);
}

export function listenToEventRollCalls(
  backend: Backend,
  scope: EventScope,
  observer: Observer<RollCall[]>,
): Unsubscribe {
  return listenToQuery(buildQuery(backend, rollCallsCollection, scope), observer);
}

export function listenToSightings(
  backend: Backend,
  scope: EventScope,
  observer: Observer<Sighting[]>,
): Unsubscribe {
  return listenToQuery(buildQuery(backend, sightingsCollection, scope), observer);
}

export function listenToActiveStudents(
  backend: Backend,
  scope: SchoolScope,
  observer: Observer<RosterStudent[]>,
): Unsubscribe {
  return listenToQuery(buildQuery(backend, studentsCollection, { ...scope, active: true }), {
    ...observer,
    onData: (students) => observer.onData(students.map(toRosterStudent)),
  });
}
