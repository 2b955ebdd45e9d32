import { z } from 'zod';
import type { Role } from './accounts/account';

export interface Operation {
  /** The roles that may call it; every role when omitted. */
  roles?: readonly Role[];
  request: z.ZodType;
  /** Declares the response type. Responses are not validated at run time. */
  response: z.ZodType;
}

export type Operations = Record<string, Operation>;

/** The contract of one Cloud Function. Related operations share a function, and its warm instances. */
export interface CallableContract<Ops extends Operations> {
  name: string;
  operations: Ops;
}

export function defineCallable<Ops extends Operations>(
  name: string,
  operations: Ops,
): CallableContract<Ops> {
  return { name, operations };
}

export const callEnvelopeSchema = z.object({ operation: z.string(), input: z.unknown() });

/** The `details` of an error that the server raised on purpose, as opposed to a transport failure. */
export const refusalSchema = z.object({
  user_message: z.string(),
  /** The request field that the message belongs beside. */
  field: z.string().optional(),
  /** A machine-readable cause, such as ACCOUNT_REVOKED. */
  reason: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** The refusal reason for a caller whose account is disabled, deleted or unlinked. */
export const ACCOUNT_REVOKED = 'account_revoked';

/** Functions are exported as the group `musterbell`, which Firebase prefixes to their names. */
export function getDeployedName({ name }: { name: string }): string {
  return `musterbell-${name}`;
}
