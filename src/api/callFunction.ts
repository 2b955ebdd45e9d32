import { withTimeout } from 'es-toolkit';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import {
  ACCOUNT_REVOKED,
  getDeployedName,
  type CallableContract,
  type Operations,
} from '../../domain/callable';
import type { Backend } from './backend';
import { getRefusal } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

/** A timeout does not stop the server, so the operation may still take effect. */
export async function callFunction<Ops extends Operations, Name extends keyof Ops>(
  backend: Backend,
  contract: CallableContract<Ops>,
  operation: Name,
  input: z.input<Ops[Name]['request']>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Ops[Name]['response']>> {
  const callable = httpsCallable<unknown, z.output<Ops[Name]['response']>>(
    backend.functions,
    getDeployedName(contract),
    { timeout: timeoutMs },
  );
  try {
    // The SDK's timeout starts only after the token refresh, which can hang too.
    return (await withTimeout(() => callable({ operation, input }), timeoutMs)).data;
  } catch (error) {
    if (getRefusal(error)?.reason === ACCOUNT_REVOKED) {
      backend.revocationHandlers.forEach((handler) => handler());
    }
    throw error;
  }
}
