import { compact } from 'es-toolkit';
import type { Account } from '../../domain/accounts/account';
import { getAccessKey, getVisibleScope, isAdministrator } from '../../domain/accounts/permissions';
import type { SafetyEvent } from '../../domain/events/event';
import { getEventScope } from '../api/eventScope';
import { createPushListeners } from './alerts/pushListeners';
import { createCallForwarders } from './outbox/forwardRefusedCalls';
import { createOutboxSenders } from './outbox/outboxSenders';
import { createSessionListeners } from './session/sessionListeners';
import { createAccountabilityListeners } from './slices/accountabilitySlice';
import { createEventListeners, selectActiveEvents } from './slices/eventsSlice';
import { createHelpCallListeners } from './slices/helpCallsSlice';
import { createMessagesListener } from './slices/messagesSlice';
import { createOpenEventListener, selectEvent } from './slices/openEventsSlice';
import { createAssignedRollCallListeners } from './slices/rollCallsSlice';
import { createSchoolListeners, selectIsUnassigned } from './slices/schoolsSlice';
import { ownStatusCache } from './slices/statusSlice';
import { createStudentTallyListeners } from './slices/studentTallySlice';
import { createStartListeners } from './start/startActions';
import type { Listener, RootState } from './types';

function createEventContentListeners(
  state: RootState,
  account: Account,
  event: SafetyEvent,
): Listener[] {
  const listeners = [
    ownStatusCache.createListener(event.id, { ...getEventScope(event), account_id: account.id }),
    ...createHelpCallListeners(account, event),
    createMessagesListener(state, event),
  ];
  if (isAdministrator(account, event)) {
    listeners.push(
      ...createAccountabilityListeners(event),
      ...createStudentTallyListeners(state, event),
    );
  }
  return listeners;
}

/** Every subscription that `state` needs, in tiers: signed in, assigned to a school, event open. */
export function getRequiredListeners(state: RootState, now: number): Listener[] {
  const { account } = state.session;
  if (!account) return [];
  const scope = getVisibleScope(account);

  const listeners = [
    ...createSessionListeners(account),
    ...createOutboxSenders(account, state),
    ...createCallForwarders(state),
    ...createPushListeners(account, state),
  ];
  if (scope) listeners.push(...createSchoolListeners(scope));

  if (scope && !selectIsUnassigned(state)) {
    const activeEvents = selectActiveEvents(state);
    const openEventIds = Object.keys(state.openEvents.byId);
    // The school's own active events load before they are opened, so that they open offline.
    const followedEvents = [
      ...activeEvents.filter((event) => event.school_id === account.school_id),
      ...compact(openEventIds.map((eventId) => selectEvent(state, eventId))),
    ];
    listeners.push(
      ...createEventListeners(account, scope, now),
      ...createStartListeners(state.start),
      ...createAssignedRollCallListeners(account),
      ...activeEvents.flatMap((event) => createHelpCallListeners(account, event)),
      ...openEventIds.map(createOpenEventListener),
      ...followedEvents.flatMap((event) => createEventContentListeners(state, account, event)),
    );
  }
  // A change of account, role or school restarts them all.
  return listeners.map(({ key, start }) => ({ key: `${getAccessKey(account)}/${key}`, start }));
}
