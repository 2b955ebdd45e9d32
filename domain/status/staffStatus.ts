import { z } from 'zod';
import { defineCollection } from '../collection';
import type { SafetyEvent } from '../events/event';
import { schoolDocumentSchema, timestampSchema } from '../fields';
import { formatTime } from '../time';

const staffStatusSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  account_id: z.string(),
  status: z.enum(['safe', 'need_help']),
  note: z.string().nullable(),
  location: z.string().nullable(),
  /** Identifies this choice, so that a resend can tell that it is already stored. */
  client_id: z.string(),
  /** Identifies one call for help across edits of its note and location; null when safe. */
  call_id: z.string().nullable(),
  /** The app installation that wrote the row. */
  installation_id: z.string(),
  revision: z.number(),
  first_responded_at: timestampSchema,
  updated_at: timestampSchema,
});
export type StaffStatus = z.infer<typeof staffStatusSchema>;
export type StatusChoice = Pick<StaffStatus, 'status' | 'note' | 'location' | 'call_id'>;

export const staffStatusCollection = defineCollection('staffStatus', staffStatusSchema);

/** The id of an account's status row or receipt in an event. */
export function getEventAccountId(eventId: string, accountId: string): string {
  return `${eventId}_${accountId}`;
}

/** Such as "2:05 PM", with a warning if everyone has been alerted again since. */
export function formatStatusTime(
  { updated_at }: StaffStatus,
  event: SafetyEvent,
  timezone: string,
): string {
  const isOutdated = event.alarm_count > 1 && updated_at < (event.last_alarm_at ?? 0);
  return formatTime(updated_at, timezone) + (isOutdated ? ', before the latest alarm' : '');
}
