import { eventsCollection } from '../../../domain/events/event';
import { getMessageWindowKey, type Message } from '../../../domain/messages/message';
import { getNotificationId, type Notice } from '../../../domain/notifications/notice';
import type { ServerServices } from '../core/services';
import { notifyOnce } from '../notifications/notify';
import {
  pendingNotificationsCollection,
  type PendingNotification,
} from '../notifications/pendingNotification';

/** Notifies each person of the first message from someone else in each window. */
export async function handleMessage(services: ServerServices, message: Message): Promise<void> {
  const { db } = services;
  const event = await db.get(eventsCollection, message.event_id);
  if (event?.state !== 'active') return;
  const notice: Notice = { kind: 'message', event, actorId: message.sender_id };
  const key = getMessageWindowKey(message);
  const findNotification = (notificationKey: string): Promise<PendingNotification | undefined> =>
    db.get(pendingNotificationsCollection, getNotificationId('message', notificationKey));

  // Reading first spares a busy conversation a failed write to the same document for each message.
  if (await findNotification(`${key}_reply`)) return;
  await notifyOnce(services, notice, key);

  // The window's notification left out its first sender, who still has to hear of a reply.
  const first = await findNotification(key);
  if (first?.actor_id && first.actor_id !== message.sender_id) {
    await notifyOnce(services, { ...notice, recipientIds: [first.actor_id] }, `${key}_reply`);
  }
}
