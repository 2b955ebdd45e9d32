import { getSchoolScope } from '../../../domain/accounts/permissions';
import {
  eventsCollection,
  getAllowedOutcomes,
  isRealLockdown,
  type Outcome,
  type SafetyEvent,
} from '../../../domain/events/event';
import { eventLocksCollection, getEventLockId } from '../alarm/eventLock';
import type { CallerContext } from '../core/callable';
import { retryOnConflict } from '../core/conflicts';
import type { Batch, Database } from '../core/database';
import { createRefusal } from '../core/refusal';
import { commitAndNotify } from '../notifications/notify';
import { loadEvent, requireActive } from './loadEvent';
import { writeEnding } from './writeEnding';

async function markOtherActiveEvents(
  db: Database,
  batch: Batch,
  lockdown: SafetyEvent,
): Promise<void> {
  const activeEvents = await db.find(eventsCollection, {
    ...getSchoolScope(lockdown),
    state: 'active',
  });
  for (const { id } of activeEvents) {
    if (id !== lockdown.id) batch.update(eventsCollection, id, { has_outlasted_lockdown: true });
  }
}

export function endEvent(
  context: CallerContext,
  { event_id, outcome }: { event_id: string; outcome: Outcome },
): Promise<void> {
  const { db, caller } = context;
  return retryOnConflict(async () => {
    const stored = await loadEvent(context, event_id);
    const { data } = stored;
    if (data.state === 'ended') return;
    requireActive(data);
    if (!getAllowedOutcomes(data).includes(outcome)) {
      throw createRefusal('invalid-argument', 'That outcome does not fit this event.');
    }
    const batch = db.createBatch();
    const event = writeEnding(context, batch, stored, outcome);
    if (!event.is_drill) batch.delete(eventLocksCollection, getEventLockId(event));
    if (isRealLockdown(event)) await markOtherActiveEvents(db, batch, event);
    await commitAndNotify(context, batch, { kind: 'end', event, actorId: caller.id }, event.id);
  });
}
