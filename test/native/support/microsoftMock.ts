import { createRemoteJWKSet } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { HOST } from '../../../dev/addresses';
import { CLIENT_ID, MICROSOFT_TENANT_ID } from '../../../dev/standIns/tokenIssuer';
import { verifyIdentity } from '../../../functions/src/session/verifyIdentity';

/** An OAuth server that checks PKCE and issues ID tokens with Microsoft's claims for `email`. */
export async function startMicrosoftMock(email: string) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, HOST);
  server.service.on('beforeTokenSigning', ({ payload }) =>
    Object.assign(payload, {
      iss: `https://login.microsoftonline.com/${MICROSOFT_TENANT_ID}/v2.0`,
      tid: MICROSOFT_TENANT_ID,
      oid: '00000000-0000-4000-8000-000000000001',
      email,
    }),
  );
  const url = `http://${HOST}:${server.address().port}`;
  const microsoft = {
    keys: createRemoteJWKSet(new URL(`${url}/jwks`)),
    getClientIds: () => [CLIENT_ID],
  };
  return {
    server,
    clientId: CLIENT_ID,
    endpoints: { authorizationEndpoint: `${url}/authorize`, tokenEndpoint: `${url}/token` },
    /** Runs the server's own verification. */
    verifyProof: (proof) => verifyIdentity({ microsoft }, { provider: 'microsoft', ...proof }),
  };
}
