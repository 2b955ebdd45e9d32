import { openAuthSessionAsync } from 'expo-web-browser';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { computeSha256 } from '../../functions/src/core/hash';
import { requestGoogleIdToken as requestGoogleIdTokenInBrowser } from '../../src/device/signIn/google.web';
import { createIdentityService } from '../../src/device/signIn/identityService';
import { requestMicrosoftIdToken } from '../../src/device/signIn/microsoft';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(async () => ({ type: 'success', data: { idToken: 'token' } })),
    signOut: jest.fn(),
  },
}));

const NONCE = 'a-random-nonce-of-the-app';
const HASHED_NONCE = computeSha256(NONCE);
const SETTINGS = { googleWebClientId: 'web-client', googleIosClientId: 'ios-client' };

afterEach(() => jest.clearAllMocks());

function getAuthorizationParams() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

/** Makes the browser return to the app with `params` and, unless they replace it, the right state. */
function redirectWith(params) {
  openAuthSessionAsync.mockImplementationOnce(async (_url, redirectUri) => {
    const fragment = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
    return { type: 'success', url: `${redirectUri}#${fragment}` };
  });
}

describe('Microsoft', () => {
  let microsoft;
  const requestToken = () =>
    requestMicrosoftIdToken(microsoft.endpoints, microsoft.clientId, HASHED_NONCE);

  beforeAll(async () => {
    const { startMicrosoftMock } = requireInNode('test/native/support/microsoftMock.ts');
    microsoft = await startMicrosoftMock('maya@school.example');
    openAuthSessionAsync.mockImplementation(async (url) => {
      const response = await fetch(url, { redirect: 'manual' });
      return { type: 'success', url: response.headers.get('location') };
    });
  });
  afterAll(async () => {
    openAuthSessionAsync.mockReset();
    await microsoft.server.stop();
  });

  test('the flow yields an ID token that the server accepts', async () => {
    const identity = await microsoft.verifyProof({ id_token: await requestToken(), nonce: NONCE });

    expect(identity.email).toBe('maya@school.example');
  });

  test('the request uses PKCE and the registered redirect URI', async () => {
    await requestToken();

    expect(getAuthorizationParams()).toMatchObject({
      response_type: 'code',
      code_challenge_method: 'S256',
      redirect_uri: 'musterbell://auth',
      scope: 'openid profile email',
    });
  });

  test('closing the browser cancels', async () => {
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });

    expect(await requestToken()).toBeNull();
  });

  test.each([
    ['a refusal', { error: 'access_denied' }, 'access_denied'],
    ['a redirect with another state', { code: 'code', state: 'other' }, 'state_mismatch'],
  ])('%s is an error', async (_name, params, code) => {
    redirectWith(params);

    await expect(requestToken()).rejects.toMatchObject({ code });
  });
});

describe('Google on a phone', () => {
  const requestToken = () => createIdentityService(SETTINGS).requestIdToken('google', HASHED_NONCE);

  test('the native module gets the client ids and the nonce, and returns the token', async () => {
    expect(await requestToken()).toBe('token');
    expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith({
      webClientId: 'web-client',
      iosClientId: 'ios-client',
      nonce: HASHED_NONCE,
    });
  });

  test('no Google session stays on the phone', async () => {
    await requestToken();

    expect(GoogleOneTapSignIn.signOut).toHaveBeenCalled();
  });

  test('closing the account picker cancels', async () => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({
      type: 'cancelled',
      data: null,
    });

    expect(await requestToken()).toBeNull();
  });
});

test('Google in a browser asks for an ID token with the nonce', async () => {
  redirectWith({ id_token: 'token' });

  expect(await requestGoogleIdTokenInBrowser(SETTINGS, HASHED_NONCE)).toBe('token');
  expect(getAuthorizationParams()).toMatchObject({
    client_id: 'web-client',
    response_type: 'id_token',
    nonce: HASHED_NONCE,
  });
});
