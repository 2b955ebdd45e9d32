import { decodeJwt } from 'jose';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DistrictBuilder } from '../../dev/sample/districtBuilder';
import { createTokenIssuer, MICROSOFT_TENANT_ID } from '../../dev/standIns/tokenIssuer';
import { accountsCollection } from '../../domain/accounts/account';
import { sessionCallable } from '../../domain/accounts/sessionCallable';
import { computeSha256 } from '../../functions/src/core/hash';
import { createLinked } from '../support/testSchool';
import { createTestServer } from '../support/testServer';

const PERSONAL_TENANT_ID = '9188040d-6c67-4c5b-b112-36a304b66dad';
const server = await createTestServer();
const { db } = server;

async function addAccount(overrides = {}, districtOverrides = {}) {
  const district = await DistrictBuilder.create(db, districtOverrides);
  return district.addAccount(await district.addSchool(), overrides);
}

async function createProof(provider, email, claims = {}, issuer = server.issuer) {
  const nonce = randomUUID();
  const id_token = await issuer.issueToken(
    { provider, email, hashedNonce: computeSha256(nonce) },
    claims,
  );
  return { provider, id_token, nonce };
}

/** The auth data that Firebase gives a person who signed in with `proof`. */
function createAuthData(proof) {
  const { sub, tid, oid } = decodeJwt(proof.id_token);
  return proof.provider === 'google'
    ? { uid: sub, token: { firebase: { identities: { 'google.com': [sub] } } } }
    : { uid: `microsoft_${tid}_${oid}`, token: { firebase: { identities: {} } } };
}

async function requestApproval(provider, email, claims = {}) {
  const proof = await createProof(provider, email, claims);
  return server.callWithAuth(createAuthData(proof), sessionCallable, 'approve', proof);
}

async function expectUnlinked(account) {
  expect((await db.get(accountsCollection, account.id)).auth_user_id).toBeNull();
}

describe.each(['google', 'microsoft'])('%s', (provider) => {
  test('a listed email is approved and linked, whatever its case', async () => {
    const account = await addAccount();

    expect(await requestApproval(provider, account.email.toUpperCase())).toMatchObject({
      status: 'approved',
    });
    expect(await db.get(accountsCollection, account.id)).toMatchObject({
      provider,
      auth_user_id: expect.any(String),
    });
  });

  test.each([
    ['a wrong audience', { aud: 'another-app' }],
    ['a wrong nonce', { nonce: 'replayed' }],
    ['no nonce', { nonce: undefined }],
    ['a past expiry', { exp: 1_000 }],
    ['a wrong issuer', { iss: `https://login.microsoftonline.com/${randomUUID()}/v2.0` }],
  ])('a token with %s links nothing', async (_description, claims) => {
    const account = await addAccount();

    await expect(requestApproval(provider, account.email, claims)).rejects.toThrow(
      'could not be verified',
    );
    await expectUnlinked(account);
  });

  test('another person’s valid token links nothing', async () => {
    const account = await addAccount();
    const callerAuth = createAuthData(await createProof(provider, 'someone@gmail.com'));
    const proof = await createProof(provider, account.email);

    expect(await server.callWithAuth(callerAuth, sessionCallable, 'approve', proof)).toEqual({
      status: 'not_approved',
    });
    await expectUnlinked(account);
  });
});

test.each([
  ['a personal Google account with a school address', 'google', { hd: undefined }, null],
  ['an unverified Google email', 'google', { email_verified: false }, null],
  ['a Microsoft email from an unknown tenant', 'microsoft', { xms_edov: undefined }, null],
  ['a Microsoft email marked "false"', 'microsoft', { xms_edov: 'false' }, randomUUID()],
  [
    'a guest of the district’s tenant',
    'microsoft',
    { xms_edov: false, idp: 'live.com' },
    MICROSOFT_TENANT_ID,
  ],
])(
  '%s is unproven and links nothing',
  async (_description, provider, claims, microsoft_tenant_id) => {
    const account = await addAccount({}, { microsoft_tenant_id });

    expect(await requestApproval(provider, account.email, claims)).toEqual({
      status: 'not_approved',
    });
    await expectUnlinked(account);
  },
);

test('a member of the district’s tenant needs no other proof', async () => {
  const account = await addAccount({}, { microsoft_tenant_id: MICROSOFT_TENANT_ID });

  expect(await requestApproval('microsoft', account.email, { xms_edov: undefined })).toMatchObject({
    status: 'approved',
  });
});

test.each([
  [{ school_id: null }, 'unassigned'],
  [{ school_id: null, role: 'district_admin' }, 'approved'],
  [{ enabled: false }, 'not_approved'],
])('an account with %o is %s', async (overrides, expectedStatus) => {
  const account = await addAccount(overrides);

  expect((await requestApproval('google', account.email)).status).toBe(expectedStatus);
});

test('a personal Microsoft account is refused', async () => {
  const claims = {
    tid: PERSONAL_TENANT_ID,
    iss: `https://login.microsoftonline.com/${PERSONAL_TENANT_ID}/v2.0`,
  };

  await expect(requestApproval('microsoft', (await addAccount()).email, claims)).rejects.toThrow(
    'could not be verified',
  );
});

test('a link is never overwritten', async () => {
  const account = await addAccount();
  await requestApproval('google', account.email);

  expect(await requestApproval('microsoft', account.email)).toEqual({ status: 'not_approved' });
});

test('a Microsoft token signed with another key gets no custom token', async () => {
  const proof = await createProof(
    'microsoft',
    'someone@school.example',
    {},
    await createTokenIssuer(),
  );

  await expect(server.call(null, sessionCallable, 'exchangeMicrosoftToken', proof)).rejects.toThrow(
    'could not be verified',
  );
});

test('a disabled account is told that it is revoked', async () => {
  const account = await addAccount(createLinked({ enabled: false }));

  await expect(server.call(account, sessionCallable, 'check')).rejects.toMatchObject({
    details: { reason: 'account_revoked' },
  });
});
