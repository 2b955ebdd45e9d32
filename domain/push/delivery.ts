import { z } from 'zod';
import { defineCollection } from '../collection';
import { schoolDocumentSchema, timestampSchema } from '../fields';
import { formatTime } from '../time';

/** What became of an event's alarm, as lists of account ids. Its id is the event's id. */
const eventDeliverySchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  /** A push channel accepted the alarm for a device of theirs that allows alerts. */
  sent_ids: z.array(z.string()).default([]),
  /** They had a registered device. */
  registered_ids: z.array(z.string()),
  /** They had a device that allows alerts. */
  alerts_allowed_ids: z.array(z.string()),
});
export type EventDelivery = z.infer<typeof eventDeliverySchema>;

/** When an account's app first showed an event. */
const receiptSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  account_id: z.string(),
  seen_at: timestampSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const eventDeliveriesCollection = defineCollection('eventDeliveries', eventDeliverySchema);
export const receiptsCollection = defineCollection('receipts', receiptSchema);

/** The most that is known about whether an alarm reached an account. */
export function describeReach(
  accountId: string,
  receipt: Receipt | undefined,
  delivery: EventDelivery | undefined,
  timezone: string,
): string {
  if (receipt) return `Seen at ${formatTime(receipt.seen_at, timezone)}`;
  if (!delivery) return 'Not seen yet';
  if (delivery.sent_ids.includes(accountId)) return 'Sent to their phone';
  if (delivery.alerts_allowed_ids.includes(accountId)) return 'Not sent to their phone';
  return delivery.registered_ids.includes(accountId) ? 'Alerts off' : 'No phone';
}
