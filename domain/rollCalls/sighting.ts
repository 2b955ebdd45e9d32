import { z } from 'zod';
import { defineCollection } from '../collection';
import { schoolDocumentSchema, timestampSchema } from '../fields';

/** "A student is with me", or an administrator's mark that a student was found. */
const sightingSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  /** Null for a typed name that no administrator has matched yet. */
  student_id: z.string().nullable(),
  student_name: z.string(),
  location: z.string().nullable(),
  reported_by: z.string(),
  reported_at: timestampSchema,
  /** Set by an administrator when the report was a mistake. */
  is_withdrawn: z.boolean(),
});
export type Sighting = z.infer<typeof sightingSchema>;

export const sightingsCollection = defineCollection('sightings', sightingSchema);
