import {
  COUNTDOWN_EXPIRY_MS,
  COUNTDOWN_MS,
  getStartResult,
  type StartResult,
} from '../../../domain/events/countdown';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import type { ActivationResult } from '../../../domain/events/eventCallables';
import type { CallerContext } from '../core/callable';
import { isAlreadyExists, retryOnConflict } from '../core/conflicts';
import type { Database, Versioned } from '../core/database';
import type { ServerServices } from '../core/services';
import { closeCountdown, requireStarter } from './countdown';
import { eventLocksCollection, getEventLockId } from './eventLock';
import { joinActiveEvent } from './joinActiveEvent';
import { raiseAlarm } from './raiseAlarm';

type StoredEvent = Versioned<SafetyEvent>;

async function commitActivation(
  services: ServerServices,
  countdown: StoredEvent,
): Promise<StartResult> {
  const event = countdown.data;
  const batch = services.db.createBatch();
  if (!event.is_drill) {
    batch.create(eventLocksCollection, { id: getEventLockId(event), event_id: event.id });
  }
  const [previousId] = event.changed_from_ids;
  if (previousId) batch.update(eventsCollection, previousId, { changed_to_id: event.id });
  await raiseAlarm(services, batch, event, countdown);
  return { status: 'activated', event_id: event.id };
}

async function findLockHolder(db: Database, event: SafetyEvent): Promise<StoredEvent | undefined> {
  if (event.is_drill) return undefined;
  const lock = await db.get(eventLocksCollection, getEventLockId(event));
  if (!lock || lock.event_id === event.id) return undefined;
  const holder = await db.getVersioned(eventsCollection, lock.event_id);
  return holder?.data.state === 'active' ? holder : undefined;
}

export function activateEvent(
  context: CallerContext,
  { event_id }: { event_id: string },
): Promise<ActivationResult> {
  const { db, caller, getTime } = context;
  return retryOnConflict(async (): Promise<ActivationResult> => {
    const countdown = await db.getVersioned(eventsCollection, event_id);
    if (!countdown) return { status: 'not_found' };
    const event = countdown.data;
    requireStarter(caller, event);
    if (event.state !== 'countdown') return getStartResult(event);

    const elapsedMs = getTime() - event.created_at;
    if (elapsedMs < COUNTDOWN_MS) {
      return { status: 'too_early', remaining_ms: COUNTDOWN_MS - elapsedMs };
    }
    if (elapsedMs > COUNTDOWN_EXPIRY_MS) {
      return closeCountdown(db, countdown, 'expired');
    }
    try {
      return await commitActivation(context, countdown);
    } catch (error) {
      const holder = isAlreadyExists(error) && (await findLockHolder(db, event));
      if (!holder) throw error;
      return joinActiveEvent(context, countdown, holder);
    }
  });
}
