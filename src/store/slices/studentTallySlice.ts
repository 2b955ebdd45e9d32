import { createSelector } from '@reduxjs/toolkit';
import { getSchoolScope } from '../../../domain/accounts/permissions';
import type { SafetyEvent } from '../../../domain/events/event';
import type { RollCall } from '../../../domain/rollCalls/rollCall';
import type { RosterStudent } from '../../../domain/rollCalls/rosterStudent';
import type { Sighting } from '../../../domain/rollCalls/sighting';
import { tallyStudents } from '../../../domain/rollCalls/studentTally';
import { getEventScope } from '../../api/eventScope';
import {
  listenToActiveStudents,
  listenToEventRollCalls,
  listenToSightings,
} from '../../api/rollCalls';
import { createListCache } from '../listCache';
import type { OutboxItemOf } from '../outbox/outboxItem';
import { queueWrite } from '../outbox/queueWrite';
import type { AppThunk, Listener, RootState } from '../types';

export const eventRollCallsCache = createListCache('eventRollCalls', listenToEventRollCalls);
export const sightingsCache = createListCache('sightings', listenToSightings);
export const studentsCache = createListCache('students', listenToActiveStudents);

export function selectEventRollCalls(state: RootState, event: SafetyEvent): RollCall[] | undefined {
  return state.eventRollCalls.lists[event.id]?.rows;
}

export function selectSightings(state: RootState, event: SafetyEvent): Sighting[] | undefined {
  return state.sightings.lists[event.id]?.rows;
}

export function selectActiveStudents(
  state: RootState,
  event: SafetyEvent,
): RosterStudent[] | undefined {
  return state.students.lists[event.school_id]?.rows;
}

/** Undefined until its three lists have loaded. */
export const selectStudentTally = createSelector(
  [selectActiveStudents, selectEventRollCalls, selectSightings],
  (students, rollCalls, sightings) =>
    students && rollCalls && sightings && tallyStudents(students, rollCalls, sightings),
);

export function selectIsCountingStudents(state: RootState, event: SafetyEvent): boolean {
  return Boolean(
    selectEventRollCalls(state, event)?.length || selectSightings(state, event)?.length,
  );
}

export function queueSighting(
  event: SafetyEvent,
  fields: OutboxItemOf<'sighting'>['fields'],
): AppThunk<Promise<void>> {
  return queueWrite(getEventScope(event), { kind: 'sighting', fields });
}

export function createStudentTallyListeners(state: RootState, event: SafetyEvent): Listener[] {
  const listeners = [
    eventRollCallsCache.createListener(event.id, getEventScope(event)),
    sightingsCache.createListener(event.id, getEventScope(event)),
  ];
  // A school's roster is large, and must not compete with calls for help until it is needed.
  if (selectIsCountingStudents(state, event)) {
    listeners.push(studentsCache.createListener(event.school_id, getSchoolScope(event)));
  }
  return listeners;
}
