import { z } from 'zod';
import { defineCollection } from '../collection';
import { roleSchema } from './account';

export const FORMER_STAFF_NAME = 'Former staff';

/** The public part of an account. Deleting the account sets `display_name` and `role` to null. */
const directoryEntrySchema = z.object({
  id: z.string(),
  district_id: z.string(),
  display_name: z.string().nullable(),
  role: roleSchema.nullable(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

/** An undefined `entry` has not loaded yet, which must not read as a deleted account. */
export function getStaffName(entry: DirectoryEntry | undefined): string {
  if (!entry) return 'Staff member';
  return entry.display_name ?? FORMER_STAFF_NAME;
}

export const directoryCollection = defineCollection('directory', directoryEntrySchema);
