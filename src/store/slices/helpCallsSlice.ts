import { createSelector } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import type { Account } from '../../../domain/accounts/account';
import type { SafetyEvent } from '../../../domain/events/event';
import { getCallEventIds, listOpenCalls } from '../../../domain/help/helpCall';
import { getEventScope } from '../../api/eventScope';
import { listenToHelpCalls } from '../../api/helpCalls';
import { createListCache } from '../listCache';
import type { Listener, RootState } from '../types';

/** A district administrator follows the calls of every active event in the district. */
const MAX_EVENT_COUNT = 500;

export const helpCallsCache = createListCache('helpCalls', listenToHelpCalls, MAX_EVENT_COUNT);

/** The open calls that the account can see in `event` and in the events that it was changed from. */
export const selectOpenCalls = createSelector(
  [(state: RootState) => state.helpCalls.lists, (_state: RootState, event: SafetyEvent) => event],
  (lists, event) => listOpenCalls(getCallEventIds(event).flatMap((id) => lists[id]?.rows ?? [])),
);

export function createHelpCallListeners(account: Account, event: SafetyEvent): Listener[] {
  const reader = pick(account, ['id', 'role', 'is_responder']);
  return getCallEventIds(event).map((event_id) =>
    helpCallsCache.createListener(event_id, {
      scope: { ...getEventScope(event), event_id },
      reader,
    }),
  );
}
