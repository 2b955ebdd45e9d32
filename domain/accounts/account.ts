import { z } from 'zod';
import { defineCollection } from '../collection';
import { timestampSchema } from '../fields';
import { normalizeForSearch } from '../text';

export const ROLES = ['staff', 'school_admin', 'district_admin'] as const;
export const ADMIN_ROLES = ['school_admin', 'district_admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = {
  staff: 'Staff',
  school_admin: 'School administrator',
  district_admin: 'District administrator',
};

export const providerSchema = z.enum(['google', 'microsoft']);
export type Provider = z.infer<typeof providerSchema>;

const accountSchema = z.object({
  id: z.string(),
  district_id: z.string(),
  school_id: z.string().nullable(),
  email: z.string(),
  display_name: z.string(),
  role: roleSchema,
  /** Member of the school's Assistance response team. */
  is_responder: z.boolean(),
  /** The first location offered when this person starts an action or calls for help. */
  room: z.string().nullable(),
  provider: providerSchema.nullable(),
  auth_user_id: z.string().nullable(),
  enabled: z.boolean(),
  source: z.enum(['manual', 'import']),
  created_at: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** Stored on each account for ordering and prefix searches. Parsing leaves them out of Account. */
export function getAccountNameKeys(displayName: string): {
  first_last_key: string;
  last_first_key: string;
} {
  const words = normalizeForSearch(displayName).split(' ');
  return {
    first_last_key: words.join(' '),
    last_first_key: [...words.slice(-1), ...words.slice(0, -1)].join(' '),
  };
}

/** Maps a Firebase Auth uid (the document id) to its account. */
const accountLinkSchema = z.object({ id: z.string(), account_id: z.string() });

export const accountsCollection = defineCollection('accounts', accountSchema);
export const accountLinksCollection = defineCollection('accountLinks', accountLinkSchema);
