import type { PushPayload } from '../../../domain/push/pushGateway';

/** A browser gets no pushes. */
export async function readDeliveredPushes(): Promise<PushPayload[]> {
  return [];
}
