import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { SignInSettings } from '../../config/settings';
import type { IdentityService } from '../../services';
import { requestGoogleIdToken } from './google';
import { MICROSOFT_ENDPOINTS, requestMicrosoftIdToken } from './microsoft';

export function createIdentityService(settings: SignInSettings): IdentityService {
  // In a browser's sign-in popup, this hands the redirect back to the window that opened it.
  maybeCompleteAuthSession();
  return {
    requestIdToken: (provider, hashedNonce) =>
      provider === 'google'
        ? requestGoogleIdToken(settings, hashedNonce)
        : requestMicrosoftIdToken(MICROSOFT_ENDPOINTS, settings.microsoftClientId, hashedNonce),
  };
}
