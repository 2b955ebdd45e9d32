import { z } from 'zod';
import { actionTypeSchema } from '../actions/actionType';
import { defineCollection } from '../collection';
import { schoolDocumentSchema, timestampSchema } from '../fields';
import { createCountSchema } from './countSchema';
import { reviewSchema } from './eventReport';
import { getSchoolYear, MIN_SCHOOL_YEAR } from './schoolYear';

export const manualDrillFieldsSchema = reviewSchema.extend({
  type: actionTypeSchema,
  /** The date and time are those of the school's clock. */
  local_date: z.iso
    .date('Choose the date of the drill.')
    .refine((date) => getSchoolYear(date) >= MIN_SCHOOL_YEAR, 'That date is too long ago.'),
  local_time: z.iso.time({ precision: -1, error: 'Choose the time that the drill started.' }),
  duration_minutes: createCountSchema(1, 600),
  staff_count: createCountSchema(1, 5_000),
  student_count: createCountSchema(0, 20_000),
});

/** A drill that was held without the app. */
const manualDrillSchema = schoolDocumentSchema.extend({
  ...manualDrillFieldsSchema.shape,
  school_year: z.number(),
  entered_by: z.string(),
  entered_at: timestampSchema,
});
export type ManualDrill = z.infer<typeof manualDrillSchema>;

export const manualDrillsCollection = defineCollection('manualDrills', manualDrillSchema);
