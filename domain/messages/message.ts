import { z } from 'zod';
import { defineCollection } from '../collection';
import { createTextSchema, schoolDocumentSchema, TEXT_LIMITS, timestampSchema } from '../fields';

/** Messages within one window share a notification, so that they cannot crowd out an alarm. */
const NOTIFICATION_WINDOW_MS = 30_000;

const messageSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  sender_id: z.string(),
  body: z.string(),
  /** Also the document id, which makes a resend harmless. */
  client_id: z.string(),
  sent_at: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const messagesCollection = defineCollection('messages', messageSchema);

export const messageBodySchema = createTextSchema('A message', TEXT_LIMITS.messageBody).min(
  1,
  'Type a message first.',
);

export function getMessageWindowKey({ event_id, sent_at }: Message): string {
  return `${event_id}_${Math.floor(sent_at / NOTIFICATION_WINDOW_MS)}`;
}
