import { eventsCollection } from '../../../domain/events/event';
import { getMessageWindowKey, type Message } from '../../../domain/messages/message';
import { getNotificationId, type Notice } from '../../../domain/notifications/notice';
import type { Database } from '../core/database';
import type { ServerServices } from '../core/services';
import { notifyOnce } from '../notifications/notify';
import {
  pendingNotificationsCollection,
  type PendingNotification,
} from '../notifications/pendingNotification';

function findNotification(db: Database, key: string): Promise<PendingNotification | undefined> {
  return db.get(pendingNotificationsCollection, getNotificationId('message', key));
}

/** Notifies each person of the first message from someone else in each window. */
export async function handleMessage(services: ServerServices, message: Message): Promise<void> {
  const { db } = services;
  const key = getMessageWindowKey(message);
  const replyKey = `${key}_reply`;
  // In a busy conversation, nearly every message needs only this one read.
  if (await findNotification(db, replyKey)) return;

  const event = await db.get(eventsCollection, message.event_id);
  if (event?.state !== 'active') return;
  const notice: Notice = { kind: 'message', event, actorId: message.sender_id };
  await notifyOnce(services, notice, key);

  // The window's notification left out its first sender, who still has to hear of a reply.
  const first = await findNotification(db, key);
  if (first?.actor_id && first.actor_id !== message.sender_id) {
    await notifyOnce(services, { ...notice, recipientIds: [first.actor_id] }, replyKey);
  }
}
