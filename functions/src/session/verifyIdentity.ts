import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Provider } from '../../../domain/accounts/account';
import type { IdentityProof } from '../../../domain/accounts/sessionCallable';
import { computeSha256 } from '../core/hash';
import { createRefusal } from '../core/refusal';

export interface IdentityProviderSettings {
  keys: JWTVerifyGetKey;
  getClientIds: () => string[];
}

export interface VerifiedIdentity {
  /** Google's `sub`, or the Firebase uid derived from Microsoft's `tid` and `oid`. */
  subject: string;
  email: string | undefined;
  /** True when the provider itself vouches for `email`. */
  isEmailProven: boolean;
  /** The Microsoft tenant of a member. Its own district may trust `email` without proof. */
  memberTenantId: string | undefined;
}

const PERSONAL_ACCOUNT_TENANT_ID = '9188040d-6c67-4c5b-b112-36a304b66dad';

const emailClaimSchema = z.string().trim().toLowerCase().optional();

const googleClaimsSchema = z
  .object({
    iss: z.enum(['https://accounts.google.com', 'accounts.google.com']),
    sub: z.string(),
    email: emailClaimSchema,
    email_verified: z.unknown().optional(),
    hd: z.string().optional(),
  })
  .transform(({ sub, email, email_verified, hd }): VerifiedIdentity => {
    // A personal Google account can outlive the school address that it was opened with.
    const isEmailProven = email?.endsWith('@gmail.com') || (email_verified === true && Boolean(hd));
    return { subject: sub, email, isEmailProven, memberTenantId: undefined };
  });

const microsoftClaimsSchema = z
  .object({
    iss: z.string(),
    tid: z.guid().refine((tenantId) => tenantId !== PERSONAL_ACCOUNT_TENANT_ID),
    oid: z.guid(),
    email: emailClaimSchema,
    xms_edov: z.unknown().optional(),
    idp: z.string().optional(),
    acct: z.coerce.number().optional(),
  })
  .refine(({ iss, tid }) => iss === `https://login.microsoftonline.com/${tid}/v2.0`)
  .transform(({ iss, tid, oid, email, xms_edov, idp, acct }): VerifiedIdentity => {
    // A guest is authenticated by another issuer (`idp`) and has account type 1 (`acct`).
    const isGuest = (idp !== undefined && idp !== iss) || acct === 1;
    return {
      subject: `microsoft_${tid}_${oid}`,
      email,
      isEmailProven: xms_edov === true || xms_edov === 'true' || xms_edov === '1',
      memberTenantId: isGuest ? undefined : tid,
    };
  });

const CLAIMS_SCHEMAS = { google: googleClaimsSchema, microsoft: microsoftClaimsSchema };

async function verifyToken(
  { keys, getClientIds }: IdentityProviderSettings,
  token: string,
): Promise<JWTPayload | undefined> {
  try {
    const options = { audience: getClientIds(), algorithms: ['RS256'], requiredClaims: ['exp'] };
    return (await jwtVerify(token, keys, options)).payload;
  } catch (error) {
    // A failure to fetch the keys says nothing about the token and is worth a retry.
    if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) return;
    throw error;
  }
}

/** Checks the ID token's signature, audience, expiry, issuer and nonce. */
export async function verifyIdentity(
  providers: Record<Provider, IdentityProviderSettings>,
  { provider, id_token, nonce }: IdentityProof,
): Promise<VerifiedIdentity> {
  const claims = await verifyToken(providers[provider], id_token);
  const identity = CLAIMS_SCHEMAS[provider].safeParse(claims).data;
  if (!identity || claims?.nonce !== computeSha256(nonce)) {
    throw createRefusal(
      'permission-denied',
      'That sign-in could not be verified. Try again with your school account.',
    );
  }
  return identity;
}
