import { z } from 'zod';
import { defineCollection } from '../collection';
import { schoolDocumentSchema, timestampSchema } from '../fields';

/** Created by the server for each Need Help and for the start of an Assistance. */
export const helpCallSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  caller_id: z.string(),
  /** True in an Assistance, where the response team may read and take the call. */
  is_assistance: z.boolean(),
  note: z.string().nullable(),
  location: z.string().nullable(),
  created_at: timestampSchema,
  taken_by: z.string().nullable(),
  taken_at: timestampSchema.nullable(),
  /** Null while the call is open. */
  closed_at: timestampSchema.nullable(),
});
export type HelpCall = z.infer<typeof helpCallSchema>;

export const helpCallsCollection = defineCollection('helpCalls', helpCallSchema);
