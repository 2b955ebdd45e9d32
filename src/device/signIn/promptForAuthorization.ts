import type { AuthDiscoveryDocument, AuthRequest } from 'expo-auth-session';

/** Resolves to the redirect's parameters, or to null if the person closes the browser. */
export async function promptForAuthorization(
  request: AuthRequest,
  discovery: AuthDiscoveryDocument,
): Promise<Record<string, string> | null> {
  const result = await request.promptAsync(discovery);
  if (result.type === 'error') throw result.error ?? new Error('The authorization request failed.');
  return result.type === 'success' ? result.params : null;
}
