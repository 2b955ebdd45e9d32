import { unregisterForNotificationsAsync } from 'expo-notifications';
import type { KeyValueStorage } from '../../services';

const PENDING_KEY = 'push:revocationPending';
const RETRY_DELAY_MS = 30_000;

interface TokenRevocation {
  start(): Promise<void>;
  /** Resolves once no attempt is running, so that a token fetched afterwards stays valid. */
  cancel(): Promise<void>;
}

/**
 * Invalidates the push token, after which the server's next send removes any Device row that still
 * holds it. Android needs the network for that, so it is retried, also after a restart.
 */
export function createTokenRevocation(storage: KeyValueStorage): TokenRevocation {
  let lastAttempt = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function revokeIfPending(): Promise<void> {
    clearTimeout(retryTimer);
    if ((await storage.getItem(PENDING_KEY)) === null) return;
    await unregisterForNotificationsAsync();
    await storage.removeItem(PENDING_KEY);
  }

  function enqueueAttempt(): Promise<void> {
    lastAttempt = lastAttempt.then(revokeIfPending).catch(() => {
      retryTimer = setTimeout(enqueueAttempt, RETRY_DELAY_MS);
    });
    return lastAttempt;
  }

  void enqueueAttempt();
  return {
    async start() {
      await storage.setItem(PENDING_KEY, 'true');
      await enqueueAttempt();
    },
    async cancel() {
      await storage.removeItem(PENDING_KEY);
      await lastAttempt;
      clearTimeout(retryTimer);
    },
  };
}
