import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { FIREBASE_SETTINGS } from '../../../dev/addresses';
import { connectEmulators } from '../../../dev/connectEmulators';
import { createBackend } from '../../../src/api/backend';

// The SDK logs every injected fault.
setLogLevel('silent');

/** A client SDK instance of its own, signed in as the linked `account`. */
export async function createSignedInBackend(adminAuth, account, ports) {
  const backend = createBackend(FIREBASE_SETTINGS, inMemoryPersistence, randomUUID());
  connectEmulators(backend, ports);
  await signInWithCustomToken(
    backend.auth,
    await adminAuth.createCustomToken(account.auth_user_id),
  );
  return backend;
}
