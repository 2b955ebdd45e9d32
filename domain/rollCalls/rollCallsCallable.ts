import { z } from 'zod';
import { ADMIN_ROLES } from '../accounts/account';
import { defineCallable } from '../callable';
import { createRequiredTextSchema, createTextSchema, idSchema, TEXT_LIMITS } from '../fields';
import { normalizeForSearch } from '../text';
import { marksSchema } from './marks';
import type { RollCall } from './rollCall';
import type { RosterStudent } from './rosterStudent';

const MAX_CLASS_COUNT = 500;
const MIN_SEARCH_LENGTH = 2;
export const FULL_NAME_LIMIT = 2 * TEXT_LIMITS.studentName + 1;

const startRequestSchema = z.object({
  request_id: idSchema,
  event_id: idSchema,
  assignments: z
    .array(z.object({ class_id: idSchema, assigned_to: idSchema }))
    .min(1, 'Choose at least one class.')
    .max(MAX_CLASS_COUNT, `Start up to ${MAX_CLASS_COUNT} classes at a time.`),
});
export type StartRollCallsRequest = z.infer<typeof startRequestSchema>;

const reassignRequestSchema = z.object({
  request_id: idSchema,
  roll_call_id: idSchema,
  assigned_to: idSchema,
});
export type ReassignRequest = z.infer<typeof reassignRequestSchema>;

const submitRequestSchema = z.object({
  submission_id: idSchema,
  roll_call_id: idSchema,
  marks: marksSchema,
});
export type SubmitRequest = z.infer<typeof submitRequestSchema>;

const sightingRequestSchema = z.object({
  sighting_id: idSchema,
  event_id: idSchema,
  student_id: idSchema.nullable(),
  student_name: createRequiredTextSchema('The student’s name', FULL_NAME_LIMIT),
  location: createRequiredTextSchema('Place', TEXT_LIMITS.location).nullable(),
});
export type SightingRequest = z.infer<typeof sightingRequestSchema>;

export const studentSearchTextSchema = createTextSchema('A name', FULL_NAME_LIMIT).refine(
  (text) => normalizeForSearch(text).trim().length >= MIN_SEARCH_LENGTH,
  `Type at least ${MIN_SEARCH_LENGTH} letters.`,
);

export type StudentMatch = Omit<RosterStudent, 'source_id'>;

export const rollCallsCallable = defineCallable('rollCalls', {
  start: { roles: ['school_admin'], request: startRequestSchema, response: z.void() },
  reassign: { roles: ['school_admin'], request: reassignRequestSchema, response: z.void() },
  /** Allowed for the assignee. */
  submit: { request: submitRequestSchema, response: z.custom<RollCall>() },
  searchStudents: {
    request: z.object({ event_id: idSchema, text: studentSearchTextSchema }),
    response: z.custom<StudentMatch[]>(),
  },
  reportSighting: { request: sightingRequestSchema, response: z.void() },
  matchSighting: {
    roles: ADMIN_ROLES,
    request: z.object({ sighting_id: idSchema, student_id: idSchema }),
    response: z.void(),
  },
  withdrawSighting: {
    roles: ADMIN_ROLES,
    request: z.object({ sighting_id: idSchema }),
    response: z.void(),
  },
});
