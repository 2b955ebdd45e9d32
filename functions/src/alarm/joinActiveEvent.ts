import { union, without } from 'es-toolkit';
import { canRealert, isForgotten, type StartResult } from '../../../domain/events/countdown';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import type { CallerContext } from '../core/callable';
import type { Versioned } from '../core/database';
import { writeEnding } from '../events/writeEnding';
import { writeCancellation } from './countdown';
import { eventLocksCollection, getEventLockId } from './eventLock';
import { raiseAlarm } from './raiseAlarm';

type StoredEvent = Versioned<SafetyEvent>;

/** The answers and roll calls of a forgotten event must not count in today's emergency. */
async function replaceForgottenEvent(
  context: CallerContext,
  countdown: StoredEvent,
  forgotten: StoredEvent,
): Promise<StartResult> {
  const event = countdown.data;
  const batch = context.db.createBatch();
  writeEnding(context, batch, forgotten, 'replaced');
  batch.set(eventLocksCollection, { id: getEventLockId(event), event_id: event.id });
  const changed_from_ids = union([forgotten.data.id], event.changed_from_ids);
  await raiseAlarm(context, batch, event, { ...countdown, data: { ...event, changed_from_ids } });
  return { status: 'activated', event_id: event.id };
}

/** Settles a `countdown` that found a real event of its school and type already `active`. */
export async function joinActiveEvent(
  context: CallerContext,
  countdown: StoredEvent,
  active: StoredEvent,
): Promise<StartResult> {
  const now = context.getTime();
  const start = countdown.data;
  const isRealert = start.is_realert && canRealert(active.data, now);
  if (isRealert && isForgotten(active.data, now))
    return replaceForgottenEvent(context, countdown, active);

  const batch = context.db.createBatch();
  const result = writeCancellation(
    batch,
    countdown,
    isRealert ? 'realerted' : 'already_active',
    active.data.id,
  );
  // A "Change to" still links its events, so that their calls for help stay in view.
  const linkedIds = without(start.changed_from_ids, active.data.id);
  const changed_from_ids = union(active.data.changed_from_ids, linkedIds);
  if (isRealert) {
    await raiseAlarm(context, batch, start, {
      ...active,
      data: { ...active.data, changed_from_ids },
    });
    return result;
  }
  if (linkedIds.length > 0)
    batch.update(eventsCollection, active.data.id, { changed_from_ids }, active.unchanged);
  await batch.commit();
  return result;
}
