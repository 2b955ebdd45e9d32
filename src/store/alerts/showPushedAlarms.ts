import {
  createCountdownEvent,
  isForgotten,
  startRequestSchema,
} from '../../../domain/events/countdown';
import type { PushPayload } from '../../../domain/push/pushGateway';
import { provisionalEventAdded } from '../slices/eventsSlice';
import { selectEvent } from '../slices/openEventsSlice';
import { selectActionSettings, selectSchool } from '../slices/schoolsSlice';
import type { AppThunk } from '../types';

/**
 * Shows the events that `payloads` announce and the listeners have not delivered, so that a phone
 * which lost its signal after the push still turns dark and can queue a call for help. The next
 * snapshot from the server replaces them. Returns true if it added any.
 */
export function showPushedAlarms(payloads: PushPayload[]): AppThunk<boolean> {
  return (dispatch, getState, { getTime }) => {
    const endedIds = payloads.filter(({ kind }) => kind === 'end').map(({ eventId }) => eventId);
    let hasAddedEvent = false;
    for (const { alarm, eventId, isDrill } of payloads) {
      if (!alarm || eventId === null || endedIds.includes(eventId)) continue;
      const state = getState();
      const school = selectSchool(state, alarm.school_id);
      if (!school || selectEvent(state, eventId) || isForgotten(alarm, getTime())) continue;

      const setting = selectActionSettings(state, school.id)?.find(
        ({ type }) => type === alarm.type,
      );
      const request = startRequestSchema.parse({ ...alarm, event_id: eventId, is_drill: isDrill });
      const countdown = createCountdownEvent(request, {
        district_id: school.district_id,
        started_by: alarm.started_by,
        created_at: alarm.last_alarm_at,
        procedure_text: setting?.procedure_text ?? '',
        changed_from_ids: [],
      });
      dispatch(
        provisionalEventAdded({
          ...countdown,
          ...alarm,
          state: 'active',
          activated_at: alarm.last_alarm_at,
        }),
      );
      hasAddedEvent = true;
    }
    return hasAddedEvent;
  };
}
