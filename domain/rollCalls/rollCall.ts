import { z } from 'zod';
import { actionTypeSchema } from '../actions/actionType';
import { defineCollection } from '../collection';
import { schoolDocumentSchema, timestampSchema } from '../fields';
import { joinDetails } from '../text';
import { marksSchema, studentMarkSchema } from './marks';
import { rosterStudentSchema } from './rosterStudent';

/** Marks that one person sent but that did not become the roll call's result. */
const refusedMarksSchema = z.object({ marks: marksSchema, received_at: timestampSchema });

const rollCallSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  /** Copied from the event, as the class's fields and the roster are, to keep history whole. */
  type: actionTypeSchema,
  is_drill: z.boolean(),
  class_id: z.string(),
  class_name: z.string(),
  period: z.string().nullable(),
  room: z.string().nullable(),
  roster: z.array(rosterStudentSchema),
  /** Students who left the roster while it was open. An offline form may still mark them. */
  removed_students: z.array(rosterStudentSchema),
  assigned_to: z.string(),
  assigned_by: z.string(),
  assigned_at: timestampSchema,
  /** The id of the request that made the assignment, which keys its notification. */
  assignment_id: z.string(),
  previous_assignee_ids: z.array(z.string()),
  created_by: z.string(),
  created_at: timestampSchema,
  state: z.enum(['open', 'submitted']),
  submission_id: z.string().nullable(),
  submitted_at: timestampSchema.nullable(),
  /** True when it was received after its event ended. */
  is_late: z.boolean(),
  /** The same marks as its entries, so that a school's tally reads one document a class. */
  marks: marksSchema,
  /** By account id. They still count in the tally, so that no Missing mark is lost. */
  refused_marks: z.record(z.string(), refusedMarksSchema),
});
export type RollCall = z.infer<typeof rollCallSchema>;

const rollCallEntrySchema = schoolDocumentSchema.extend({
  ...studentMarkSchema.shape,
  roll_call_id: z.string(),
  student_id: z.string(),
  assigned_to: z.string(),
});

export const rollCallsCollection = defineCollection('rollCalls', rollCallSchema);
export const rollCallEntriesCollection = defineCollection('rollCallEntries', rollCallEntrySchema);

/** One id for each event and class, so that a class cannot get a second roll call. */
export function getRollCallId(eventId: string, classId: string): string {
  return `${eventId}_${classId}`;
}

/** A bare number reads "Period 3". A named period stays as it is. */
export function formatPeriod(period: string): string {
  return /^\d/.test(period) ? `Period ${period}` : period;
}

export function formatClassDetails({ period, room }: Pick<RollCall, 'period' | 'room'>): string {
  return joinDetails(period && formatPeriod(period), room);
}
