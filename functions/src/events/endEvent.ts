import { eventsCollection, getAllowedOutcomes, type Outcome } from '../../../domain/events/event';
import { eventLocksCollection, getEventLockId } from '../alarm/eventLock';
import type { CallerContext } from '../core/callable';
import { retryOnConflict } from '../core/conflicts';
import { createRefusal } from '../core/refusal';
import { commitAndNotify } from '../notifications/notify';
import { writePendingReport } from '../reports/pendingReport';
import { loadEvent, requireActive } from './loadEvent';

export function endEvent(
  context: CallerContext,
  { event_id, outcome }: { event_id: string; outcome: Outcome },
): Promise<void> {
  const { db, caller, getTime } = context;
  return retryOnConflict(async () => {
    const { data, unchanged } = await loadEvent(context, event_id);
    if (data.state === 'ended') return;
    requireActive(data);
    if (!getAllowedOutcomes(data).includes(outcome)) {
      throw createRefusal('invalid-argument', 'That outcome does not fit this event.');
    }
    const changes = { state: 'ended', ended_at: getTime(), ended_by: caller.id, outcome } as const;
    const event = { ...data, ...changes };
    const batch = db.createBatch();
    batch.update(eventsCollection, event.id, changes, unchanged);
    if (!event.is_drill) batch.delete(eventLocksCollection, getEventLockId(event));
    writePendingReport(batch, event);
    await commitAndNotify(context, batch, { kind: 'end', event, actorId: caller.id }, event.id);
  });
}
