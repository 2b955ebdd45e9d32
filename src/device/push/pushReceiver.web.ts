import { asyncNoop, noop } from 'es-toolkit';
import type { PushReceiver } from '../../../domain/push/pushGateway';

/** A browser has no push channel and no Device row. While open, it alerts from its listeners. */
export function createPushReceiver(): PushReceiver {
  return { register: asyncNoop, unregister: asyncNoop, onReceive: () => noop };
}
