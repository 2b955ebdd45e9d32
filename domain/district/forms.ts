import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { roleSchema } from '../accounts/account';
import { actionTypeSchema } from '../actions/actionType';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  TEXT_LIMITS,
} from '../fields';
import { timezoneSchema } from '../schools/school';
import { toOptionalText } from '../text';

const MAX_COPY_TARGET_COUNT = 500;
const MAX_CLASSES_PER_STUDENT = 100;

/** Blank text becomes null. */
function createNullableTextSchema(
  label: string,
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(label, maxLength).nullable().transform(toOptionalText);
}

export const schoolFormSchema = z.object({
  name: createRequiredTextSchema('School name', TEXT_LIMITS.schoolName),
  timezone: timezoneSchema,
  active: z.boolean(),
});

export const accountFormSchema = z.object({
  email: emailSchema,
  display_name: createRequiredTextSchema('Name', TEXT_LIMITS.displayName),
  role: roleSchema,
  school_id: idSchema.nullable(),
  room: createNullableTextSchema('Room', TEXT_LIMITS.location),
  is_responder: z.boolean(),
  enabled: z.boolean(),
});
export type AccountForm = z.infer<typeof accountFormSchema>;

export const actionFormSchema = z.object({
  procedure_text: createTextSchema('Procedure', TEXT_LIMITS.procedure),
  drill_allowed_roles: z.array(roleSchema).overwrite(uniq),
});

export const copyActionsFormSchema = z.object({
  types: z.array(actionTypeSchema).min(1, 'Choose at least one action.'),
  target_school_ids: z
    .array(idSchema)
    .overwrite(uniq)
    .min(1, 'Choose at least one school.')
    .max(MAX_COPY_TARGET_COUNT, `Choose up to ${MAX_COPY_TARGET_COUNT} schools at a time.`),
});

export const classFormSchema = z.object({
  name: createRequiredTextSchema('Class name', TEXT_LIMITS.className),
  homeroom_staff_id: idSchema.nullable(),
  period: createNullableTextSchema('Period', TEXT_LIMITS.period),
  room: createNullableTextSchema('Room', TEXT_LIMITS.location),
  active: z.boolean(),
});

export const studentNameFormSchema = z.object({
  first_name: createRequiredTextSchema('First name', TEXT_LIMITS.studentName),
  last_name: createRequiredTextSchema('Last name', TEXT_LIMITS.studentName),
});

export const studentFormSchema = studentNameFormSchema.extend({
  grade: createNullableTextSchema('Grade', TEXT_LIMITS.grade),
  school_id: idSchema,
  /** The first is the home class. */
  class_ids: z
    .array(idSchema)
    .overwrite(uniq)
    .max(MAX_CLASSES_PER_STUDENT, `A student can be in up to ${MAX_CLASSES_PER_STUDENT} classes.`),
  active: z.boolean(),
});
