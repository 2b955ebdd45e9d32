import { delay } from 'es-toolkit';
import type { PushPayload, PushReceiver } from '../../domain/push/pushGateway';
import { deleteDevice, saveDevice } from '../../src/api/devices';
import type { AppServices } from '../../src/services';
import type { InboxResponse } from '../standIns/memoryPush';
import { postJson } from '../standIns/postJson';

const POLL_RETRY_DELAY_MS = 1_000;

/** Makes this app act as a phone: it has a Device row and gets the relay's pushes. */
export function createRelayPushReceiver(
  standInUrl: string,
  { backend, computeSha256 }: Pick<AppServices, 'backend' | 'computeSha256'>,
): PushReceiver {
  const handlers = new Set<(payload: PushPayload) => void>();
  let polling: AbortController | null = null;
  let deviceId: string | null = null;

  async function pollInbox(accountId: string, signal: AbortSignal): Promise<void> {
    let cursor: number | undefined;
    while (!signal.aborted) {
      try {
        const inbox: InboxResponse = await postJson(
          `${standInUrl}/inbox`,
          { accountId, cursor },
          signal,
        );
        cursor = inbox.cursor;
        inbox.payloads.forEach((payload) => handlers.forEach((handler) => handler(payload)));
      } catch {
        await delay(POLL_RETRY_DELAY_MS);
      }
    }
  }

  return {
    async register(accountId) {
      if (!polling) {
        polling = new AbortController();
        void pollInbox(accountId, polling.signal);
      }
      const token = `relay-${accountId}`;
      deviceId = await saveDevice(backend, accountId, await computeSha256(token), {
        push_token: token,
        platform: 'ios',
        app_version: 'dev',
        alerts_allowed: true,
        critical_allowed: true,
      });
    },
    async unregister() {
      polling?.abort();
      polling = null;
      const registeredId = deviceId;
      deviceId = null;
      if (registeredId) await deleteDevice(backend, registeredId);
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
