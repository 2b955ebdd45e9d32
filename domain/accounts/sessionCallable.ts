import { z } from 'zod';
import { defineCallable } from '../callable';
import { idSchema } from '../fields';
import type { District } from '../schools/school';
import { providerSchema, type Account } from './account';

const identityProofSchema = z.object({
  provider: providerSchema,
  id_token: z.string().max(16_384),
  /** The random value whose SHA-256 the provider put in the token's `nonce` claim. */
  nonce: z.string().min(16).max(256),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

type DistrictChoice = Pick<District, 'id' | 'name'>;

export type ApprovalResult =
  | { status: 'approved' | 'unassigned'; account: Account }
  | { status: 'not_approved' }
  | { status: 'choose_district'; districts: DistrictChoice[] };

export const sessionCallable = defineCallable('session', {
  exchangeMicrosoftToken: {
    request: identityProofSchema.extend({ provider: z.literal('microsoft') }),
    response: z.custom<{ custom_token: string }>(),
  },
  /** Refused with ACCOUNT_REVOKED unless the caller has an enabled account. */
  check: { request: z.object({}), response: z.custom<{ server_time: number }>() },
  approve: {
    request: identityProofSchema.extend({ district_id: idSchema.nullable().default(null) }),
    response: z.custom<ApprovalResult>(),
  },
});
