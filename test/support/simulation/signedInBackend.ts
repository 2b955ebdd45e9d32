import { setLogLevel } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { FIREBASE_SETTINGS, HOST } from '../../../dev/addresses';
import { connectEmulators } from '../../../dev/connectEmulators';
import { createBackend } from '../../../src/api/backend';

// The SDK logs every injected fault.
setLogLevel('silent');

/** A client SDK instance of its own, signed in as the linked `account`. */
export async function createSignedInBackend(
  adminAuth,
  account,
  ports,
  listenPort = ports.firestore,
) {
  const backend = createBackend(FIREBASE_SETTINGS, inMemoryPersistence, randomUUID());
  connectEmulators(backend, ports);
  connectFirestoreEmulator(backend.firestore, HOST, listenPort);
  await signInWithCustomToken(
    backend.auth,
    await adminAuth.createCustomToken(account.auth_user_id),
  );
  return backend;
}
