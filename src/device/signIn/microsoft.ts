import {
  AuthRequest,
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
  type DiscoveryDocument,
} from 'expo-auth-session';
import { promptForAuthorization } from './promptForAuthorization';

const AUTHORITY_URL = 'https://login.microsoftonline.com/organizations/oauth2/v2.0';

export const MICROSOFT_ENDPOINTS: DiscoveryDocument = {
  authorizationEndpoint: `${AUTHORITY_URL}/authorize`,
  tokenEndpoint: `${AUTHORITY_URL}/token`,
};

/** The authorization code flow with PKCE. */
export async function requestMicrosoftIdToken(
  endpoints: DiscoveryDocument,
  clientId: string,
  hashedNonce: string,
): Promise<string | null> {
  const redirectUri = makeRedirectUri({ native: 'musterbell://auth' });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: hashedNonce },
  });
  const params = await promptForAuthorization(request, endpoints);
  if (!params?.code) return null;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: params.code, extraParams },
    endpoints,
  );
  if (!idToken) throw new Error('The Microsoft token response has no id_token.');
  return idToken;
}
