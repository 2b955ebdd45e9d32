import { getFirestore } from 'firebase-admin/firestore';
import { createLocalJWKSet } from 'jose';
import { createDevServices } from '../../dev/functions/devServices';
import { MemoryPushChannel } from '../../dev/standIns/memoryPush';
import { CLIENT_ID, createTokenIssuer } from '../../dev/standIns/tokenIssuer';
import { Database } from '../../functions/src/core/database';
import { createFunctions } from '../../functions/src/createFunctions';
import { ports } from './ports';

/** A database that no other test file shares. */
export function createIsolatedDatabase(databaseId: string) {
  createDevServices(ports);
  return new Database(getFirestore(databaseId));
}

/** The functions in this process, on the Firestore emulator, with their own clock and push channel. */
export async function createTestServer(serviceOverrides = {}) {
  const issuer = await createTokenIssuer();
  const channel = new MemoryPushChannel();
  const provider = { keys: createLocalJWKSet(issuer.keySet), getClientIds: () => [CLIENT_ID] };
  let time = Date.now();
  const services = {
    ...createDevServices(ports),
    identityProviders: { google: provider, microsoft: provider },
    push: channel.createGateway(),
    getTime: () => time,
    ...serviceOverrides,
  };
  const functions = createFunctions(services);

  function callWithAuth(auth, contract, operation, input) {
    return functions[contract.name].run({ auth, data: { operation, input } });
  }

  return {
    services,
    db: services.db,
    issuer,
    callWithAuth,
    /** Calls as the linked `account`, or signed out if it is null. */
    call: (account, contract, operation, input = {}) =>
      callWithAuth(account ? { uid: account.auth_user_id } : undefined, contract, operation, input),
    /** The clock stands still between calls of this function. */
    advanceTime(durationMs) {
      time += durationMs;
    },
    getPushes: (account) =>
      channel.sentPushes
        .filter((push) => push.accountId === account.id)
        .map((push) => push.payload),
    sentPushes: channel.sentPushes,
  };
}
