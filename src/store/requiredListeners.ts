import { getAccessKey, getVisibleScope } from '../../domain/accounts/permissions';
import { createPushListeners } from './alerts/pushListeners';
import { createSessionListeners } from './session/sessionListeners';
import { createEventListeners } from './slices/eventsSlice';
import { createOpenEventListener } from './slices/openEventsSlice';
import { createSchoolListeners, selectIsUnassigned } from './slices/schoolsSlice';
import { createStartListeners } from './start/startActions';
import type { Listener, RootState } from './types';

/** Every subscription that `state` needs, in tiers: signed in, assigned to a school, event open. */
export function getRequiredListeners(state: RootState, now: number): Listener[] {
  const { account } = state.session;
  if (!account) return [];
  const scope = getVisibleScope(account);

  const listeners = [...createSessionListeners(account), ...createPushListeners(account, state)];
  if (scope) listeners.push(...createSchoolListeners(scope));

  if (scope && !selectIsUnassigned(state)) {
    listeners.push(
      ...createEventListeners(account, scope, now),
      ...createStartListeners(state.start),
      ...Object.keys(state.openEvents.byId).map(createOpenEventListener),
    );
  }
  // A change of account, role or school restarts them all.
  return listeners.map(({ key, start }) => ({ key: `${getAccessKey(account)}/${key}`, start }));
}
