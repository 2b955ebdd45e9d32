import { uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { SafetyEvent } from '../../../domain/events/event';
import { planPushes } from '../../../domain/notifications/pushPlan';
import { eventDeliveriesCollection } from '../../../domain/push/delivery';
import { devicesCollection, type Device } from '../../../domain/push/device';
import type { DeviceSendResult } from '../../../domain/push/pushGateway';
import { isAlreadyExists } from '../core/conflicts';
import type { Database } from '../core/database';
import type { ServerServices } from '../core/services';
import { loadAudience } from './loadAudience';
import {
  LEASE_MS,
  pendingNotificationsCollection,
  type PendingNotification,
} from './pendingNotification';

async function sendToUnsettledDevices(
  { db, push }: ServerServices,
  pending: PendingNotification,
  event: SafetyEvent,
): Promise<DeviceSendResult[]> {
  const { devices, callerIds, schoolName, activeEvents } = await loadAudience(db, event);
  const settledIds = new Set(pending.settled_device_ids);
  const unsettledDevices = devices.filter((device) => !settledIds.has(device.id));
  const { kind, actor_id: actorId, recipient_ids: recipientIds } = pending;
  const pushes = planPushes({ kind, event, actorId, recipientIds, callerIds }, unsettledDevices, {
    notificationId: pending.id,
    schoolName,
    activeEvents,
  });
  const results = await Promise.all(
    pushes.map(({ accountIds, payload }) => push.send(accountIds, payload, unsettledDevices)),
  );
  return results.flat();
}

async function recordResults(
  db: Database,
  pending: PendingNotification,
  results: DeviceSendResult[],
): Promise<void> {
  const getDevices = (status: DeviceSendResult['status']): Device[] =>
    results.filter((result) => result.status === status).map((result) => result.device);
  const settledIds = results.filter(({ status }) => status !== 'failed').map((r) => r.device.id);

  const batch = db.createBatch();
  batch.update(
    pendingNotificationsCollection,
    pending.id,
    settledIds.length === results.length
      ? { state: 'done' }
      : { settled_device_ids: [...pending.settled_device_ids, ...settledIds] },
  );
  for (const device of getDevices('unregistered')) batch.delete(devicesCollection, device.id);

  const reachedDevices = getDevices('accepted').filter((device) => device.alerts_allowed);
  if (pending.kind === 'start' && reachedDevices.length > 0) {
    batch.merge(eventDeliveriesCollection, pending.event_id, {
      district_id: pending.district_id,
      school_id: pending.school_id,
      account_ids: FieldValue.arrayUnion(...uniq(reachedDevices.map((d) => d.account_id))),
    });
  }
  await batch.commit();
}

/** Returns a function that stops the renewal. */
function startLeaseRenewal({ db, getTime }: ServerServices, id: string): () => void {
  const timer = setInterval(() => {
    db.createBatch()
      .update(pendingNotificationsCollection, id, { lease_expires_at: getTime() + LEASE_MS })
      .commit()
      .catch((error: unknown) => logger.warn(`Lease renewal failed for ${id}.`, error));
  }, LEASE_MS / 3);
  return () => clearInterval(timer);
}

/**
 * Sends a stored notification whose lease the caller holds. It never throws: the change that it
 * announces is committed, and what is left unsent is resumed when the lease expires.
 */
export async function deliverNotification(
  services: ServerServices,
  pending: PendingNotification,
  event: SafetyEvent,
): Promise<void> {
  const stopLeaseRenewal = startLeaseRenewal(services, pending.id);
  try {
    const results = await sendToUnsettledDevices(services, pending, event);
    await recordResults(services.db, pending, results);
  } catch (error) {
    logger.error(`Delivery failed for ${pending.id}.`, error);
  } finally {
    stopLeaseRenewal();
  }
}

/** Stores and sends `pending`, unless a notification with its id was stored before. */
export async function notifyOnce(
  services: ServerServices,
  pending: PendingNotification,
  event: SafetyEvent,
): Promise<void> {
  try {
    await services.db.createBatch().create(pendingNotificationsCollection, pending).commit();
  } catch (error) {
    if (isAlreadyExists(error)) return;
    throw error;
  }
  await deliverNotification(services, pending, event);
}
