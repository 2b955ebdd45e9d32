import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { startOfDay, subDays } from 'date-fns';
import { orderBy } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import type { VisibleScope } from '../../../domain/accounts/permissions';
import type { SafetyEvent } from '../../../domain/events/event';
import { sortEventsByPriority } from '../../../domain/events/eventPriority';
import { isInLockdown } from '../../../domain/notifications/alertStyle';
import { getLockdownSchoolIds } from '../../../domain/notifications/pushPlan';
import { listenToActiveEvents, listenToRecentEvents } from '../../api/events';
import { createListCache } from '../listCache';
import type { Listener, RootState } from '../types';

export const RECENT_DAYS = 30;

interface ActiveEventsState {
  events: SafetyEvent[];
}

const initialState: ActiveEventsState = { events: [] };

export const activeEventsSlice = createSlice({
  name: 'activeEvents',
  initialState,
  reducers: {
    eventsReceived(state, { payload }: PayloadAction<SafetyEvent[]>) {
      state.events = sortEventsByPriority(payload);
    },
    provisionalEventAdded(state, { payload }: PayloadAction<SafetyEvent>) {
      state.events = sortEventsByPriority([...state.events, payload]);
    },
  },
});

export const { provisionalEventAdded } = activeEventsSlice.actions;

export const recentEventsCache = createListCache('recentEvents', listenToRecentEvents);

/** In the order of the banner. */
export function selectActiveEvents(state: RootState): SafetyEvent[] {
  return state.activeEvents.events;
}

export function selectActiveRealEvent(
  state: RootState,
  schoolId: string,
  type: SafetyEvent['type'],
): SafetyEvent | undefined {
  return selectActiveEvents(state).find(
    (event) => event.school_id === schoolId && event.type === type && !event.is_drill,
  );
}

/** Events that are not active, newest first; undefined until they have loaded. */
export const selectRecentEvents = createSelector(
  [(state: RootState) => state.recentEvents.lists],
  ({ ended, unsent }) =>
    ended && orderBy([...ended.rows, ...(unsent?.rows ?? [])], ['created_at'], ['desc']),
);

/** True while the person may be hiding: the app is dark and makes no sound or vibration. */
export function selectIsQuiet(state: RootState): boolean {
  const { account } = state.session;
  if (!account) return false;
  return isInLockdown(account.school_id, getLockdownSchoolIds(selectActiveEvents(state)));
}

export function createEventListeners(
  account: Account,
  scope: VisibleScope,
  now: number,
): Listener[] {
  const createdAfter = startOfDay(subDays(now, RECENT_DAYS)).getTime();
  return [
    {
      key: 'activeEvents',
      start: (dispatch, _getState, { backend }) =>
        listenToActiveEvents(backend, scope, {
          onData: (events) => dispatch(activeEventsSlice.actions.eventsReceived(events)),
        }),
    },
    recentEventsCache.createListener('ended', { filters: scope, states: ['ended'], createdAfter }),
    recentEventsCache.createListener('unsent', {
      filters: account.role === 'staff' ? { ...scope, started_by: account.id } : scope,
      states: ['countdown', 'cancelled'],
      createdAfter,
    }),
  ];
}
