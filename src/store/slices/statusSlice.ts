import type { SafetyEvent } from '../../../domain/events/event';
import type { StaffStatus, StatusChoice } from '../../../domain/status/staffStatus';
import { toOptionalText } from '../../../domain/text';
import { getEventScope } from '../../api/eventScope';
import { listenToStatuses } from '../../api/statuses';
import { createListCache } from '../listCache';
import { filterItems, type OutboxItemOf } from '../outbox/outboxItem';
import { queueWrite } from '../outbox/queueWrite';
import type { AppThunk, RootState } from '../types';

/** Taps on I Need Help within this time of the last are one call. A later tap alerts again. */
const REPEATED_TAP_WINDOW_MS = 30_000;

export const ownStatusCache = createListCache('ownStatus', listenToStatuses);

export function selectStoredStatus(state: RootState, eventId: string): StaffStatus | undefined {
  return state.ownStatus.lists[eventId]?.rows[0];
}

export function selectQueuedStatus(
  state: RootState,
  eventId: string,
): OutboxItemOf<'status'> | undefined {
  return filterItems(state.outbox.items, 'status', eventId)[0];
}

/** The person's latest choice, whether or not the server has it. */
export function selectChosenStatus(state: RootState, eventId: string): StatusChoice | undefined {
  return selectQueuedStatus(state, eventId)?.fields ?? selectStoredStatus(state, eventId);
}

/** Queues `choice` as it is. With the current `call_id`, it edits that call without a new alert. */
export function queueStatus(event: SafetyEvent, choice: StatusChoice): AppThunk<Promise<void>> {
  return (dispatch, getState, { createId }) => {
    const fields = {
      status: choice.status,
      call_id: choice.call_id,
      note: toOptionalText(choice.note),
      location: toOptionalText(choice.location),
      installation_id: getState().outbox.installationId ?? createId(),
      seen_revision: selectStoredStatus(getState(), event.id)?.revision ?? 0,
    };
    return dispatch(queueWrite(getEventScope(event), { kind: 'status', fields }));
  };
}

function selectRecentCallId(state: RootState, eventId: string, now: number): string | null {
  const queued = selectQueuedStatus(state, eventId);
  if (queued) return queued.fields.call_id;
  const stored = selectStoredStatus(state, eventId);
  const serverTime = now + state.connection.clockOffsetMs;
  return stored && serverTime - stored.updated_at < REPEATED_TAP_WINDOW_MS ? stored.call_id : null;
}

/** A tap on I'm Safe or I Need Help. */
export function chooseStatus(
  event: SafetyEvent,
  choice: Omit<StatusChoice, 'call_id'>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { createId, getTime }) => {
    const call_id =
      choice.status === 'safe'
        ? null
        : (selectRecentCallId(getState(), event.id, getTime()) ?? createId());
    return dispatch(queueStatus(event, { ...choice, call_id }));
  };
}
