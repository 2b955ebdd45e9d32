import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseSettings } from '../config/settings';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  /** For single requests. In the full SDK, one hung commit blocks every listener and later write. */
  liteFirestore: LiteFirestore;
  functions: Functions;
  /** Called when the server refuses a request because the account is revoked. */
  revocationHandlers: Set<() => void>;
}

export function createBackend(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): Backend {
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app),
    revocationHandlers: new Set(),
  };
}

/** Reloads every listener now, instead of after the SDK's backoff of up to 60 s. */
export async function restartConnection({ firestore }: Backend): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
