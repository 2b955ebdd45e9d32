import { z } from 'zod';
import { ACTION_LABELS, actionTypeSchema } from '../actions/actionType';
import { defineCollection } from '../collection';
import { schoolDocumentSchema, timestampSchema } from '../fields';
import { eventDetailsSchema } from './eventDetails';

export const outcomeSchema = z.enum(['resolved', 'false_alarm', 'drill_complete', 'replaced']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const OUTCOME_LABELS: Record<Outcome, string> = {
  resolved: 'Resolved',
  false_alarm: 'False alarm',
  drill_complete: 'Drill complete',
  replaced: 'Replaced by a new alarm',
};

export const safetyEventSchema = schoolDocumentSchema.extend({
  type: actionTypeSchema,
  is_drill: z.boolean(),
  state: z.enum(['countdown', 'active', 'cancelled', 'ended']),
  /** Copied at the start, so later edits of the setting do not change history. */
  procedure_text: z.string(),
  details: eventDetailsSchema,
  /** "team" limits notifications to the response team, school administrators and callers. */
  audience: z.enum(['school', 'team']),
  started_by: z.string(),
  created_at: timestampSchema,
  activated_at: timestampSchema.nullable(),
  ended_at: timestampSchema.nullable(),
  ended_by: z.string().nullable(),
  outcome: outcomeSchema.nullable(),
  cancel_reason: z.enum(['cancelled', 'expired', 'already_active', 'realerted']).nullable(),
  /** The active event that a start cancelled as "already_active" or "realerted" resolved to. */
  merged_into_id: z.string().nullable(),
  /** Set on an "Alert everyone again" countdown. */
  is_realert: z.boolean(),
  alarm_count: z.number(),
  last_alarm_at: timestampSchema.nullable(),
  last_alarm_by: z.string().nullable(),
  /** The chain of events that "Change to" led from, nearest first. */
  changed_from_ids: z.array(z.string()),
  changed_to_id: z.string().nullable(),
  pinned_text: z.string().nullable(),
  pinned_by: z.string().nullable(),
  pinned_at: timestampSchema.nullable(),
  mistake_flagged_at: timestampSchema.nullable(),
  /** True if it was still active when a real Lockdown at its school ended. */
  has_outlasted_lockdown: z.boolean(),
});
export type SafetyEvent = z.infer<typeof safetyEventSchema>;

export type EventKind = Pick<SafetyEvent, 'type' | 'is_drill'>;

/** "Lockdown" or "Lockdown DRILL". */
export function formatEventTitle({ type, is_drill }: EventKind): string {
  return is_drill ? `${ACTION_LABELS[type]} DRILL` : ACTION_LABELS[type];
}

export function isRealLockdown({ type, is_drill }: EventKind): boolean {
  return type === 'lockdown' && !is_drill;
}

/** People may still be hiding when such an event ends, because doors are opened in person. */
export function mayEndWhileHiding(event: SafetyEvent): boolean {
  return isRealLockdown(event) || event.has_outlasted_lockdown;
}

export function getAllowedOutcomes({ is_drill }: EventKind): [Outcome, Outcome] {
  return [is_drill ? 'drill_complete' : 'resolved', 'false_alarm'];
}

export const eventsCollection = defineCollection('events', safetyEventSchema);
