import { timeZonesNames } from '@vvo/tzdb';
import { z } from 'zod';
import { defineCollection } from '../collection';
import { timestampSchema } from '../fields';

/** An IANA timezone name, such as "America/Chicago". */
export const timezoneSchema = z
  .string()
  .refine((name) => (timeZonesNames as string[]).includes(name), 'Choose a timezone.');

const districtSchema = z.object({
  id: z.string(),
  name: z.string(),
  microsoft_tenant_id: z.string().nullable(),
  created_at: timestampSchema,
});
export type District = z.infer<typeof districtSchema>;

const schoolSchema = z.object({
  id: z.string(),
  district_id: z.string(),
  name: z.string(),
  timezone: z.string(),
  active: z.boolean(),
});
export type School = z.infer<typeof schoolSchema>;

export const districtsCollection = defineCollection('districts', districtSchema);
export const schoolsCollection = defineCollection('schools', schoolSchema);
