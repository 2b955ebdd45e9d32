import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { SignInSettings } from '../../config/settings';

export async function requestGoogleIdToken(
  { googleWebClientId, googleIosClientId }: SignInSettings,
  hashedNonce: string,
): Promise<string | null> {
  GoogleOneTapSignIn.configure({
    webClientId: googleWebClientId,
    iosClientId: googleIosClientId,
    nonce: hashedNonce,
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  // Firebase holds the session from here on, so Google's own is not kept on the phone.
  await GoogleOneTapSignIn.signOut();
  return data?.idToken ?? null;
}
