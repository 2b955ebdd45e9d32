import { exportJWK, generateKeyPair, SignJWT, type JSONWebKeySet, type JWTPayload } from 'jose';
import type { Provider } from '../../domain/accounts/account';
import { computeSha256 } from '../../functions/src/core/hash';

export const CLIENT_ID = 'musterbell-dev';
export const MICROSOFT_TENANT_ID = '11111111-2222-4333-8444-555555555555';

export interface TokenRequest {
  provider: Provider;
  email: string;
  hashedNonce: string;
}

export interface TokenIssuer {
  keySet: JSONWebKeySet;
  issueToken(request: TokenRequest, claimOverrides?: JWTPayload): Promise<string>;
}

function getProviderClaims({ provider, email }: TokenRequest): JWTPayload {
  const userId = computeSha256(email.toLowerCase());
  if (provider === 'google') {
    const hd = email.split('@')[1];
    return { iss: 'https://accounts.google.com', sub: userId, email_verified: true, hd };
  }
  return {
    iss: `https://login.microsoftonline.com/${MICROSOFT_TENANT_ID}/v2.0`,
    tid: MICROSOFT_TENANT_ID,
    oid: `00000000-0000-4000-8000-${userId.slice(0, 12)}`,
    xms_edov: true,
  };
}

/** Issues ID tokens with Google's and Microsoft's claims, signed by a key made at start-up. */
export async function createTokenIssuer(): Promise<TokenIssuer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  return {
    keySet: { keys: [await exportJWK(publicKey)] },
    issueToken: (request, claimOverrides) =>
      new SignJWT({
        ...getProviderClaims(request),
        aud: CLIENT_ID,
        exp: Math.floor(Date.now() / 1000) + 3600,
        email: request.email,
        nonce: request.hashedNonce,
        ...claimOverrides,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}
