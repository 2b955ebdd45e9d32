import { AuthRequest, makeRedirectUri, Prompt, ResponseType } from 'expo-auth-session';
import type { SignInSettings } from '../../config/settings';
import { promptForAuthorization } from './promptForAuthorization';

const GOOGLE_ENDPOINTS = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

export async function requestGoogleIdToken(
  { googleWebClientId }: SignInSettings,
  hashedNonce: string,
): Promise<string | null> {
  const request = new AuthRequest({
    clientId: googleWebClientId,
    redirectUri: makeRedirectUri(),
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    extraParams: { nonce: hashedNonce },
  });
  const params = await promptForAuthorization(request, GOOGLE_ENDPOINTS);
  return params?.id_token ?? null;
}
