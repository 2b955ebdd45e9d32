import { z } from 'zod';

/** Maximum text lengths, in UTF-16 code units. */
export const TEXT_LIMITS = {
  districtName: 120,
  schoolName: 120,
  displayName: 80,
  email: 254,
  procedure: 2000,
  statusNote: 200,
  messageBody: 1000,
  pinnedInstruction: 200,
  className: 60,
  studentName: 40,
  withWhom: 80,
  location: 40,
  eventDetail: 40,
  period: 200,
  grade: 20,
} as const;

/** A document id that is safe to use as one Firestore path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Milliseconds since the epoch. Top-level `*_at` fields are stored as Firestore timestamps. */
export const timestampSchema = z.number();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(TEXT_LIMITS.email, 'That email address is too long.')
  .pipe(z.email('Enter an email address, such as name@school.org.'));

/** Trimmed text of at most `maxLength` code units, which is how TextInput counts. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength,
      `${label} can be up to ${maxLength.toLocaleString('en-US')} characters.`,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength).min(1, `${label} is required.`);
}

/** The fields that security rules read from every school-level document. */
export const schoolDocumentSchema = z.object({
  id: z.string(),
  district_id: z.string(),
  school_id: z.string(),
});
