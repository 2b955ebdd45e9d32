import { sessionCallable, type IdentityProof } from '../../../domain/accounts/sessionCallable';
import { createPublicCallable, type Callable, type PublicContext } from '../core/callable';
import { loadCaller } from '../core/caller';
import type { ServerServices } from '../core/services';
import { approveAccount } from './approveAccount';
import { verifyIdentity } from './verifyIdentity';

/** Firebase Auth rejects Microsoft ID tokens, so a verified one is exchanged for a custom token. */
async function exchangeMicrosoftToken(
  { auth, identityProviders }: PublicContext,
  proof: IdentityProof,
): Promise<{ custom_token: string }> {
  const { subject } = await verifyIdentity(identityProviders, proof);
  return { custom_token: await auth.createCustomToken(subject) };
}

async function checkSession(context: PublicContext): Promise<{ server_time: number }> {
  await loadCaller(context.db, context.authData);
  return { server_time: context.getTime() };
}

export function createSessionFunction(services: ServerServices): Callable {
  return createPublicCallable(services, sessionCallable, {
    exchangeMicrosoftToken,
    check: checkSession,
    approve: approveAccount,
  });
}
