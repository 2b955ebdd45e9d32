import { z } from 'zod';
import { defineCollection } from '../../../domain/collection';
import { schoolDocumentSchema, timestampSchema } from '../../../domain/fields';
import { getNotificationId, type Notice } from '../../../domain/notifications/notice';
import { noticeKindSchema } from '../../../domain/push/pushGateway';

/** How long a sender owns a notification before another may take it over. */
export const LEASE_MS = 5_000;

/** Longer than the day for which triggers are retried, so that a repeat finds its notification. */
const RETENTION_MS = 3 * 24 * 60 * 60_000;

const pendingNotificationSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  kind: noticeKindSchema,
  actor_id: z.string().nullable(),
  recipient_ids: z.array(z.string()).nullable(),
  state: z.enum(['pending', 'done']),
  /** The devices that need no further attempt. */
  settled_device_ids: z.array(z.string()),
  created_at: timestampSchema,
  lease_expires_at: timestampSchema,
  /** Read by Firestore's TTL policy. */
  expires_at: timestampSchema,
});
export type PendingNotification = z.infer<typeof pendingNotificationSchema>;

export const pendingNotificationsCollection = defineCollection(
  'pendingNotifications',
  pendingNotificationSchema,
);

/** A new notification of the occurrence `key`, leased to its creator. */
export function buildPendingNotification(
  { kind, event, actorId, recipientIds = null }: Notice,
  key: string,
  now: number,
): PendingNotification {
  return {
    id: getNotificationId(kind, key),
    district_id: event.district_id,
    school_id: event.school_id,
    event_id: event.id,
    kind,
    actor_id: actorId,
    recipient_ids: recipientIds,
    state: 'pending',
    settled_device_ids: [],
    created_at: now,
    lease_expires_at: now + LEASE_MS,
    expires_at: now + RETENTION_MS,
  };
}
