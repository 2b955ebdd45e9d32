import { orderBy } from 'es-toolkit';
import { devicesCollection } from '../../../domain/push/device';
import type { Database } from '../core/database';

/** A token identifies a phone, so only the account that registered `pushToken` last keeps its row. */
export function removeSupersededDevices(db: Database, pushToken: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const devices = await transaction.find(devicesCollection, { push_token: pushToken });
    const olderDevices = orderBy(devices, ['updated_at'], ['desc']).slice(1);
    for (const { id } of olderDevices) transaction.delete(devicesCollection, id);
  });
}
