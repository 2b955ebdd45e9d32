import type { Device } from '../../domain/push/device';
import type { DeviceSendResult, PushGateway, PushPayload } from '../../domain/push/pushGateway';

export interface SentPush {
  accountId: string;
  payload: PushPayload;
}

export interface InboxResponse {
  payloads: PushPayload[];
  /** Pass it in the next request to get only later pushes. */
  cursor: number;
}

export function acceptAllDevices(
  accountIds: readonly string[],
  devices: readonly Device[],
): DeviceSendResult[] {
  return devices
    .filter((device) => accountIds.includes(device.account_id))
    .map((device) => ({ device, status: 'accepted' }));
}

/** Records every send in memory and delivers it at once to the gateways registered for it. */
export class MemoryPushChannel {
  readonly sentPushes: SentPush[] = [];
  private readonly subscribers = new Set<(push: SentPush) => void>();

  createGateway(): PushGateway {
    let registeredId: string | null = null;
    return {
      register: async (accountId) => {
        registeredId = accountId;
      },
      unregister: async () => {
        registeredId = null;
      },
      onReceive: (handler) => {
        const subscriber = ({ accountId, payload }: SentPush): void => {
          if (accountId === registeredId) handler(payload);
        };
        this.subscribers.add(subscriber);
        return () => this.subscribers.delete(subscriber);
      },
      send: async (accountIds, payload, devices) => {
        for (const accountId of accountIds) {
          this.sentPushes.push({ accountId, payload });
          this.subscribers.forEach((subscriber) => subscriber({ accountId, payload }));
        }
        return acceptAllDevices(accountIds, devices);
      },
    };
  }
}
