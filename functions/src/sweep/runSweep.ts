import { COUNTDOWN_EXPIRY_MS } from '../../../domain/events/countdown';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { getReminderKey } from '../../../domain/notifications/reminder';
import { closeCountdown } from '../alarm/countdown';
import { retryOnConflict } from '../core/conflicts';
import type { ServerServices } from '../core/services';
import { notifyOnce } from '../notifications/deliverNotification';
import {
  buildPendingNotification,
  pendingNotificationsCollection,
} from '../notifications/pendingNotification';
import { resumeNotification } from '../notifications/resumeNotification';

async function expireCountdown({ db, getTime }: ServerServices, event: SafetyEvent): Promise<void> {
  if (getTime() - event.created_at <= COUNTDOWN_EXPIRY_MS) return;
  await retryOnConflict(async () => {
    const stored = await db.getVersioned(eventsCollection, event.id);
    if (stored?.data.state !== 'countdown') return;
    await closeCountdown(db.createBatch(), stored, 'expired');
  });
}

async function sendReminder(services: ServerServices, event: SafetyEvent): Promise<void> {
  const now = services.getTime();
  const key = getReminderKey(event, now);
  if (key === null) return;
  const notice = { kind: 'still_open', event, actorId: null } as const;
  await notifyOnce(services, buildPendingNotification(notice, key, now), event);
}

/** Cancels abandoned countdowns, reminds administrators of open events and resumes lapsed sends. */
export async function runSweep(services: ServerServices): Promise<void> {
  const { db } = services;
  const [countdowns, activeEvents, notifications] = await Promise.all([
    db.find(eventsCollection, { state: 'countdown' }),
    db.find(eventsCollection, { state: 'active' }),
    db.find(pendingNotificationsCollection, { state: 'pending' }),
  ]);
  await Promise.all([
    ...countdowns.map((event) => expireCountdown(services, event)),
    ...activeEvents.map((event) => sendReminder(services, event)),
    ...notifications.map(({ id }) => resumeNotification(services, id)),
  ]);
}
