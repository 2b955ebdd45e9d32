import { z } from 'zod';
import { defineCollection } from '../collection';
import { schoolDocumentSchema, timestampSchema } from '../fields';

/** The accounts for which a push channel accepted an event's alarm. Its id is the event's id. */
export const eventDeliverySchema = schoolDocumentSchema.extend({
  account_ids: z.array(z.string()),
});
export type EventDelivery = z.infer<typeof eventDeliverySchema>;

/** When an account's app first showed an event. Its id is `${event_id}_${account_id}`. */
export const receiptSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  account_id: z.string(),
  seen_at: timestampSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const eventDeliveriesCollection = defineCollection('eventDeliveries', eventDeliverySchema);
export const receiptsCollection = defineCollection('receipts', receiptSchema);
