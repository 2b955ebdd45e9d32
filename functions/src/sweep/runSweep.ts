import { COUNTDOWN_EXPIRY_MS } from '../../../domain/events/countdown';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { getReminderKey } from '../../../domain/notifications/reminder';
import { closeCountdown } from '../alarm/countdown';
import { retryOnConflict } from '../core/conflicts';
import type { ServerServices } from '../core/services';
import { notifyOnce } from '../notifications/notify';
import { pendingNotificationsCollection } from '../notifications/pendingNotification';
import { resumeNotification } from '../notifications/resumeNotification';

async function expireCountdown({ db, getTime }: ServerServices, event: SafetyEvent): Promise<void> {
  if (getTime() - event.created_at <= COUNTDOWN_EXPIRY_MS) return;
  await retryOnConflict(async () => {
    const stored = await db.getVersioned(eventsCollection, event.id);
    if (stored?.data.state !== 'countdown') return;
    await closeCountdown(db, stored, 'expired');
  });
}

async function sendReminder(services: ServerServices, event: SafetyEvent): Promise<void> {
  const key = getReminderKey(event, services.getTime());
  if (key !== null) await notifyOnce(services, { kind: 'still_open', event, actorId: null }, key);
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
