import { delay } from 'es-toolkit';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { NOTIFICATION_TTL_SECONDS } from '../../../domain/notifications/pushPlan';
import { receiptsCollection } from '../../../domain/push/delivery';
import type { NoticeKind } from '../../../domain/push/pushGateway';
import { isConflict } from '../core/conflicts';
import type { Database } from '../core/database';
import type { ServerServices } from '../core/services';
import { deliverNotification } from './deliverNotification';
import {
  LEASE_MS,
  pendingNotificationsCollection,
  type PendingNotification,
} from './pendingNotification';

const POLL_INTERVAL_MS = 500;
const WATCH_TIMEOUT_MS = 45_000;
const KINDS_SENT_AFTER_END: readonly NoticeKind[] = ['end', 'need_help', 'roll_call'];

function isStale(pending: PendingNotification, event: SafetyEvent, now: number): boolean {
  if (now - pending.created_at > NOTIFICATION_TTL_SECONDS * 1000) return true;
  return event.state !== 'active' && !KINDS_SENT_AFTER_END.includes(pending.kind);
}

/** Someone who has seen the alarm may be hiding by now, so a late attempt leaves them out. */
async function findSeenAccountIds(db: Database, pending: PendingNotification): Promise<string[]> {
  if (pending.kind !== 'start') return [];
  const receipts = await db.find(receiptsCollection, { event_id: pending.event_id });
  return receipts
    .filter(({ seen_at }) => seen_at >= pending.created_at)
    .map(({ account_id }) => account_id);
}

/** Takes over notification `id` if its lease has expired. Returns true if it was found done. */
export async function resumeNotification(services: ServerServices, id: string): Promise<boolean> {
  const { db, getTime } = services;
  const stored = await db.getVersioned(pendingNotificationsCollection, id);
  if (stored?.data.state !== 'pending') return true;
  const { data: pending, unchanged } = stored;
  if (pending.lease_expires_at > getTime()) return false;

  const event = await db.get(eventsCollection, pending.event_id);
  const shouldSend = event !== undefined && !isStale(pending, event, getTime());
  const changes: Partial<PendingNotification> = shouldSend
    ? { lease_expires_at: getTime() + LEASE_MS }
    : { state: 'done' };
  try {
    await db.createBatch().update(pendingNotificationsCollection, id, changes, unchanged).commit();
  } catch (error) {
    if (isConflict(error)) return false;
    throw error;
  }
  if (shouldSend) {
    await deliverNotification(services, pending, event, await findSeenAccountIds(db, pending));
  }
  return !shouldSend;
}

/** Resumes notification `id` until it is done. Throws on timeout so that the trigger is retried. */
export async function watchNotification(services: ServerServices, id: string): Promise<void> {
  const signal = AbortSignal.timeout(WATCH_TIMEOUT_MS);
  while (!(await resumeNotification(services, id))) {
    if (signal.aborted) throw new Error(`${id} is still pending after ${WATCH_TIMEOUT_MS} ms.`);
    await delay(POLL_INTERVAL_MS);
  }
}
