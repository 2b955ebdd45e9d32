import { createSelector } from '@reduxjs/toolkit';
import { orderBy, uniqBy } from 'es-toolkit';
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

/** Those assigned to the account, and those reassigned while its marks were still on the phone. */
export const selectOwnRollCalls = createSelector(
  [selectAssignedRollCalls, (state: RootState) => state.rollCallDrafts.byId],
  (assigned = [], drafts) => {
    const drafted = Object.values(drafts).map((draft) => draft.rollCall);
    const rollCalls = uniqBy([...assigned, ...drafted], ({ id }) => id);
    return orderBy(rollCalls, ['assigned_at', 'class_name'], ['desc', 'asc']);
  },
);

export const selectOpenRollCalls = createSelector([selectOwnRollCalls], (rollCalls) =>
  rollCalls.filter((rollCall) => rollCall.state === 'open'),
);

export function selectIsReassigned(state: RootState, rollCallId: string): boolean {
  return selectAssignedRollCalls(state)?.every(({ id }) => id !== rollCallId) ?? false;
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
