import { isAdministrator } from '../../../domain/accounts/permissions';
import { eventsCollection } from '../../../domain/events/event';
import type { EventDetails } from '../../../domain/events/eventDetails';
import { getCallDetails, helpCallsCollection } from '../../../domain/help/helpCall';
import { getAlarmKey } from '../../../domain/notifications/notice';
import type { CallerContext } from '../core/callable';
import { retryOnConflict } from '../core/conflicts';
import { createAccessRefusal } from '../core/refusal';
import { commitAndNotify } from '../notifications/notify';
import { loadEvent, requireActive } from './loadEvent';

export function setDetails(
  context: CallerContext,
  { event_id, details }: { event_id: string; details: EventDetails },
): Promise<void> {
  const { db, caller } = context;
  return retryOnConflict(async () => {
    const { data: event, unchanged } = await loadEvent(context, event_id);
    if (event.last_alarm_by !== caller.id && !isAdministrator(caller, event)) {
      throw createAccessRefusal();
    }
    requireActive(event);
    const batch = db.createBatch().update(eventsCollection, event_id, { details }, unchanged);
    const startCall = await db.get(helpCallsCollection, getAlarmKey(event));
    if (startCall) batch.update(helpCallsCollection, startCall.id, getCallDetails(details));
    await batch.commit();
  });
}

export function pinInstruction(
  context: CallerContext,
  { event_id, text }: { event_id: string; text: string | null },
): Promise<void> {
  const { db, caller, getTime } = context;
  return retryOnConflict(async () => {
    const { data: event, unchanged } = await loadEvent(context, event_id);
    requireActive(event);
    const changes = { pinned_text: text, pinned_by: caller.id, pinned_at: getTime() };
    await db.createBatch().update(eventsCollection, event_id, changes, unchanged).commit();
  });
}

export function flagMistake(
  context: CallerContext,
  { event_id }: { event_id: string },
): Promise<void> {
  const { db, caller, getTime } = context;
  return retryOnConflict(async () => {
    const { data: event, unchanged } = await loadEvent(context, event_id);
    if (event.last_alarm_by !== caller.id) throw createAccessRefusal();
    if (event.mistake_flagged_at !== null) return;
    requireActive(event);
    const notice = { kind: 'mistake', event, actorId: caller.id } as const;
    const batch = db.createBatch();
    batch.update(eventsCollection, event_id, { mistake_flagged_at: getTime() }, unchanged);
    await commitAndNotify(context, batch, notice, getAlarmKey(event));
  });
}
