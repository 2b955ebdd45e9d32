import { clamp, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { eventDeliveriesCollection } from '../../../domain/push/delivery';
import { devicesCollection, type Device } from '../../../domain/push/device';
import type { DeviceSendResult } from '../../../domain/push/pushGateway';
import type { Batch } from '../core/database';
import type { ServerServices } from '../core/services';
import {
  LEASE_MS,
  pendingNotificationsCollection,
  type PendingNotification,
} from './pendingNotification';

const MAX_RETRY_DELAY_MS = 60_000;

function getAccountIds(devices: Device[]): string[] {
  return uniq(devices.map((device) => device.account_id));
}

function writeEventDelivery(
  batch: Batch,
  { event_id, district_id, school_id }: PendingNotification,
  devices: Device[],
  results: DeviceSendResult[],
): void {
  const reachedDevices = results
    .filter(({ status, device }) => status === 'accepted' && device.alerts_allowed)
    .map(({ device }) => device);
  batch.merge(eventDeliveriesCollection, event_id, {
    district_id,
    school_id,
    event_id,
    registered_ids: getAccountIds(devices),
    alerts_allowed_ids: getAccountIds(devices.filter((device) => device.alerts_allowed)),
    ...(reachedDevices.length > 0 && {
      sent_ids: FieldValue.arrayUnion(...getAccountIds(reachedDevices)),
    }),
  });
}

/** Stores the `results` of one attempt to send `pending` to some of the audience's `devices`. */
export async function recordResults(
  { db, getTime }: ServerServices,
  pending: PendingNotification,
  devices: Device[],
  results: DeviceSendResult[],
): Promise<void> {
  const settledIds = results
    .filter(({ status }) => status !== 'failed')
    .map(({ device }) => device.id);
  // Waiting as long as the notification is old doubles the delay with each failed attempt.
  const retryDelayMs = clamp(getTime() - pending.created_at, LEASE_MS, MAX_RETRY_DELAY_MS);
  const batch = db.createBatch();
  batch.update(
    pendingNotificationsCollection,
    pending.id,
    settledIds.length === results.length
      ? { state: 'done' }
      : {
          settled_device_ids: [...pending.settled_device_ids, ...settledIds],
          lease_expires_at: getTime() + retryDelayMs,
        },
  );
  for (const { status, device } of results) {
    if (status === 'unregistered') batch.delete(devicesCollection, device.id);
  }
  if (pending.kind === 'start') writeEventDelivery(batch, pending, devices, results);
  await batch.commit();
}
