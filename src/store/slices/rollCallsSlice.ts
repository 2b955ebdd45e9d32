import { createSelector } from '@reduxjs/toolkit';
import { orderBy, partition, uniqBy } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import type { RollCall } from '../../../domain/rollCalls/rollCall';
import { listenToAssignedRollCalls } from '../../api/rollCalls';
import { createListCache } from '../listCache';
import type { Listener, RootState } from '../types';

export const assignedRollCallsCache = createListCache(
  'assignedRollCalls',
  listenToAssignedRollCalls,
);

export function selectAssignedRollCalls(state: RootState): RollCall[] | undefined {
  return state.assignedRollCalls.lists.all?.rows;
}

/** Those assigned to the account, and those that still have unsent marks on this device. */
export const selectOwnRollCalls = createSelector(
  [selectAssignedRollCalls, (state: RootState) => state.rollCallDrafts.byId],
  (assigned = [], drafts) => {
    const [open, submitted] = partition(assigned, ({ state }) => state === 'open');
    const drafted = Object.values(drafts).map((draft) => draft.rollCall);
    const rollCalls = uniqBy([...open, ...drafted, ...submitted], ({ id }) => id);
    return orderBy(rollCalls, ['assigned_at', 'class_name'], ['desc', 'asc']);
  },
);

export const selectOpenRollCalls = createSelector([selectOwnRollCalls], (rollCalls) =>
  rollCalls.filter((rollCall) => rollCall.state === 'open'),
);

/** True when this device's draft is of a roll call that was reassigned or submitted elsewhere. */
export function selectIsDraftOrphaned(state: RootState, rollCallId: string): boolean {
  const assigned = selectAssignedRollCalls(state);
  if (!assigned || !state.rollCallDrafts.byId[rollCallId]) return false;
  return assigned.find(({ id }) => id === rollCallId)?.state !== 'open';
}

export function createAssignedRollCallListeners({
  id,
  district_id,
  school_id,
}: Account): Listener[] {
  if (school_id === null) return [];
  return [
    assignedRollCallsCache.createListener('all', { district_id, school_id, assigned_to: id }),
  ];
}
