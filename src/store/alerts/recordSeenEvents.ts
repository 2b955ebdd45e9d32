import { getEventScope } from '../../api/eventScope';
import { queueWrite } from '../outbox/queueWrite';
import { eventSeen } from '../slices/alertsSlice';
import { selectActiveEvents } from '../slices/eventsSlice';
import type { AppThunk } from '../types';

/** Queues a receipt for each active event of the account's school that has none yet. */
export function recordSeenEvents(): AppThunk {
  return (dispatch, getState) => {
    const { session, alerts } = getState();
    for (const event of selectActiveEvents(getState())) {
      if (event.school_id !== session.account?.school_id || alerts.seenEventIds.includes(event.id))
        continue;
      dispatch(eventSeen(event.id));
      void dispatch(queueWrite(getEventScope(event), { kind: 'receipt' }));
    }
  };
}
