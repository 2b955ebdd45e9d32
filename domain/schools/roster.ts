import { union } from 'es-toolkit';
import { z } from 'zod';
import { defineCollection } from '../collection';
import { schoolDocumentSchema } from '../fields';
import { normalizeForSearch } from '../text';

/** The record's id in the district's student information system; null when entered manually. */
const sourceIdSchema = z.string().nullable();

/** Starts a source id that an import derived from a name, which is unique only within its school. */
export const DERIVED_ID_PREFIX = 'auto-';

const classGroupSchema = schoolDocumentSchema.extend({
  name: z.string(),
  homeroom_staff_id: z.string().nullable(),
  period: z.string().nullable(),
  room: z.string().nullable(),
  source_id: sourceIdSchema,
  /** False once an import no longer lists the class. */
  active: z.boolean(),
});
export type ClassGroup = z.infer<typeof classGroupSchema>;

const studentSchema = schoolDocumentSchema.extend({
  /** The home class; null for a student who is in no class. */
  class_id: z.string().nullable(),
  /** Every class, including the home class. */
  class_ids: z.array(z.string()),
  first_name: z.string(),
  last_name: z.string(),
  /** Both keys come from getStudentNameKeys and serve prefix searches. */
  first_last_key: z.string(),
  last_first_key: z.string(),
  grade: z.string().nullable(),
  source_id: sourceIdSchema,
  active: z.boolean(),
});
export type Student = z.infer<typeof studentSchema>;

export const classGroupsCollection = defineCollection('classGroups', classGroupSchema);
export const studentsCollection = defineCollection('students', studentSchema);

type StudentName = Pick<Student, 'first_name' | 'last_name'>;

export function formatStudentName({ first_name, last_name }: StudentName): string {
  return `${first_name} ${last_name}`;
}

export function getStudentNameKeys(
  name: StudentName,
): Pick<Student, 'first_last_key' | 'last_first_key'> {
  return {
    first_last_key: normalizeForSearch(formatStudentName(name)),
    last_first_key: normalizeForSearch(`${name.last_name} ${name.first_name}`),
  };
}

type ClassMembership = Pick<Student, 'class_id' | 'class_ids'>;

/** The student's classes, home class first. */
export function listClassIds({ class_id, class_ids }: ClassMembership): string[] {
  return class_id === null ? class_ids : union([class_id], class_ids);
}

/** The first of `classIds` becomes the home class. */
export function getClassMembership(classIds: string[]): ClassMembership {
  return { class_id: classIds[0] ?? null, class_ids: classIds };
}
