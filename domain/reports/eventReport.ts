import { z } from 'zod';
import { defineCollection } from '../collection';
import { outcomeSchema, safetyEventSchema } from '../events/event';
import { eventDetailsSchema } from '../events/eventDetails';
import { createTextSchema, timestampSchema } from '../fields';
import type { HelpCall } from '../help/helpCall';
import { MARKS } from '../rollCalls/marks';
import type { DrillTarget } from './drillTargets';

export const MAX_NOTE_LENGTH = 2000;

export const NOTE_FIELDS = ['conditions', 'problems', 'follow_ups'] as const;
export const NOTE_LABELS: Record<(typeof NOTE_FIELDS)[number], string> = {
  conditions: 'Conditions',
  problems: 'Problems met',
  follow_ups: 'Follow-ups',
};

/** The part of a report, or of a manually entered drill, that an administrator writes. */
export const reviewSchema = z.object({
  /** The hazard or reason under which a drill is counted. It starts as that of the event. */
  reason: eventDetailsSchema.shape.reason,
  conditions: createTextSchema(NOTE_LABELS.conditions, MAX_NOTE_LENGTH),
  problems: createTextSchema(NOTE_LABELS.problems, MAX_NOTE_LENGTH),
  follow_ups: createTextSchema(NOTE_LABELS.follow_ups, MAX_NOTE_LENGTH),
});
export type Review = z.infer<typeof reviewSchema>;

export const EMPTY_REVIEW: Review = { reason: null, conditions: '', problems: '', follow_ups: '' };

/** The fields of an ended event that its report keeps. Parsing drops the pinned instruction. */
export const endedEventSchema = safetyEventSchema.omit({ pinned_text: true }).extend({
  activated_at: timestampSchema,
  ended_at: timestampSchema,
  ended_by: z.string(),
  outcome: outcomeSchema,
});
export type EndedEvent = z.infer<typeof endedEventSchema>;

/** Milliseconds since the activation; null for what never happened. */
const elapsedSchema = z.number().nullable();

/** The cumulative number of people accounted for, in ascending order of time. */
const progressSchema = z.array(z.object({ elapsed_ms: z.number(), count: z.number() }));
export type Progress = z.infer<typeof progressSchema>;

export const staffResultsSchema = z.object({
  staff: z.object({
    total_count: z.number(),
    reached_count: z.number(),
    seen_count: z.number(),
    responded_count: z.number(),
    need_help_count: z.number(),
    first_response_ms: elapsedSchema,
    all_accounted_ms: elapsedSchema,
  }),
  staff_progress: progressSchema,
});
export type StaffResults = z.infer<typeof staffResultsSchema>;

const classResultSchema = z.object({
  class_name: z.string(),
  period: z.string().nullable(),
  assigned_to: z.string(),
  student_count: z.number(),
  mark_counts: z.record(z.enum(MARKS), z.number()),
  submitted_ms: elapsedSchema,
  is_late: z.boolean(),
});
export type ClassResult = z.infer<typeof classResultSchema>;

const studentResultsSchema = z.object({
  students: z.object({
    total_count: z.number(),
    accounted_count: z.number(),
    /** The part of `accounted_count` that was reported after the end. */
    late_count: z.number(),
    absent_count: z.number(),
    missing_count: z.number(),
    unconfirmed_count: z.number(),
    all_accounted_ms: elapsedSchema,
  }),
  roll_calls: z.object({
    total_count: z.number(),
    submitted_count: z.number(),
    late_count: z.number(),
    started_ms: elapsedSchema,
  }),
  student_progress: progressSchema,
  classes: z.array(classResultSchema),
});
export type StudentResults = z.infer<typeof studentResultsSchema>;

/** Has the id of its event. It holds counts and account ids, and no person's name. */
export const eventReportSchema = endedEventSchema.extend({
  ...staffResultsSchema.shape,
  ...studentResultsSchema.shape,
  school_name: z.string(),
  timezone: z.string(),
  school_year: z.number(),
  message_count: z.number(),
  /** When the staff and student lists were read, if that could not be as of the end. */
  delayed_baseline_at: timestampSchema.nullable(),
  review: reviewSchema,
  /** Increases whenever the results or the review change. */
  revision: z.number(),
  signature: z
    .object({ account_id: z.string(), signed_at: timestampSchema, revision: z.number() })
    .nullable(),
});
export type EventReport = z.infer<typeof eventReportSchema>;

export const eventReportsCollection = defineCollection('eventReports', eventReportSchema);

export type ReportedCall = Pick<HelpCall, 'created_at' | 'taken_by' | 'taken_at' | 'closed_at'> & {
  /** Null in an export. */
  caller_id: string | null;
};

export interface ReportView {
  report: EventReport;
  /** Oldest first. */
  help_calls: ReportedCall[];
  /** The current name of each account that the report and the calls mention, by id. */
  staff_names: Record<string, string>;
  /** The targets of the report's school year, whose reasons a drill can be counted under. */
  targets: DrillTarget[];
}

export function getReportedName({ staff_names }: ReportView, accountId: string | null): string {
  return (accountId && staff_names[accountId]) || 'A staff member';
}

/** False also when the report changed after it was signed. */
export function isSignedOff(report: Pick<EventReport, 'signature' | 'revision'>): boolean {
  return report.signature?.revision === report.revision;
}
