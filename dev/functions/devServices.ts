import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createRemoteJWKSet } from 'jose';
import { Database } from '../../functions/src/core/database';
import type { ServerServices } from '../../functions/src/core/services';
import { getUrl, HOST, PROJECT_ID, type Ports } from '../addresses';
import { acceptAllDevices } from '../standIns/memoryPush';
import { postJson } from '../standIns/postJson';
import { CLIENT_ID } from '../standIns/tokenIssuer';

/** The server's services on the emulators and stand-ins at `ports`. */
export function createDevServices(ports: Ports): ServerServices {
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: PROJECT_ID });
  const standInUrl = getUrl(ports.standIns);
  const provider = {
    keys: createRemoteJWKSet(new URL(`${standInUrl}/keys`)),
    getClientIds: () => [CLIENT_ID],
  };
  return {
    db: new Database(getFirestore(app)),
    auth: getAuth(app),
    identityProviders: { google: provider, microsoft: provider },
    push: {
      async send(accountIds, payload, devices) {
        await postJson(`${standInUrl}/pushes`, { accountIds, payload });
        return acceptAllDevices(accountIds, devices);
      },
    },
    isPushConfigured: () => true,
    getTime: Date.now,
  };
}
