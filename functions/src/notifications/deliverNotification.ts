import { delay, partition } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { planPushes } from '../../../domain/notifications/pushPlan';
import type { DeviceSendResult, PushSender } from '../../../domain/push/pushGateway';
import type { ServerServices } from '../core/services';
import { loadAudience, type Audience } from './loadAudience';
import {
  LEASE_MS,
  pendingNotificationsCollection,
  type PendingNotification,
} from './pendingNotification';
import { recordResults } from './recordResults';

const LEASE_RENEWAL_INTERVAL_MS = LEASE_MS / 3;

async function sendToUnsettledDevices(
  push: PushSender,
  pending: PendingNotification,
  event: SafetyEvent,
  { devices, callerIds, schoolName, activeEvents }: Audience,
): Promise<DeviceSendResult[]> {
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

/** True when the first attempt at an alarm for the response team reached none of its members. */
function hasMissedTeam(
  pending: PendingNotification,
  event: SafetyEvent,
  results: DeviceSendResult[],
): boolean {
  if (
    pending.kind !== 'start' ||
    event.audience !== 'team' ||
    pending.settled_device_ids.length > 0
  )
    return false;
  return !results.some(
    ({ device, status }) => device.is_responder && device.alerts_allowed && status === 'accepted',
  );
}

/** One renewal at a time, so that a slow database does not get a queue of them on one document. */
async function renewLease(
  { db, getTime }: ServerServices,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  await delay(LEASE_RENEWAL_INTERVAL_MS);
  while (!signal.aborted) {
    await db
      .createBatch()
      .update(pendingNotificationsCollection, id, { lease_expires_at: getTime() + LEASE_MS })
      .commit()
      .catch((error: unknown) => logger.warn(`Lease renewal failed for ${id}.`, error));
    await delay(LEASE_RENEWAL_INTERVAL_MS);
  }
}

/**
 * Sends a stored notification whose lease the caller holds. It never throws: the change that it
 * announces is committed, and what is left unsent is resumed when the lease expires.
 */
export async function deliverNotification(
  services: ServerServices,
  pending: PendingNotification,
  event: SafetyEvent,
  seenAccountIds: readonly string[] = [],
): Promise<void> {
  const leaseRenewal = new AbortController();
  void renewLease(services, pending.id, leaseRenewal.signal);
  try {
    const audience = await loadAudience(services.db, event);
    const [seenDevices, unseenDevices] = partition(audience.devices, ({ account_id }) =>
      seenAccountIds.includes(account_id),
    );
    const unseenAudience = { ...audience, devices: unseenDevices };
    const results = await sendToUnsettledDevices(services.push, pending, event, unseenAudience);
    const hasTeamSeenAlarm = seenDevices.some(
      (device) => device.is_responder && device.account_id !== pending.actor_id,
    );
    if (!hasTeamSeenAlarm && hasMissedTeam(pending, event, results)) {
      await services.db
        .createBatch()
        .update(eventsCollection, event.id, { audience: 'school' })
        .commit();
      const remaining = { ...pending, settled_device_ids: results.map(({ device }) => device.id) };
      const widenedEvent = { ...event, audience: 'school' } as const;
      results.push(
        ...(await sendToUnsettledDevices(services.push, remaining, widenedEvent, unseenAudience)),
      );
    }
    leaseRenewal.abort();
    await recordResults(services, pending, audience.devices, results);
  } catch (error) {
    logger.error(`Delivery failed for ${pending.id}.`, error);
  } finally {
    leaseRenewal.abort();
  }
}
