import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { createAssistanceCall } from '../../../domain/help/assistanceCall';
import { helpCallsCollection } from '../../../domain/help/helpCall';
import { getAlarmKey } from '../../../domain/notifications/notice';
import { devicesCollection, isDeviceDormant } from '../../../domain/push/device';
import type { Batch, Versioned } from '../core/database';
import type { ServerServices } from '../core/services';
import { deliverNotification } from '../notifications/deliverNotification';
import {
  buildPendingNotification,
  pendingNotificationsCollection,
} from '../notifications/pendingNotification';

interface PreparedAlarm {
  batch: Batch;
  /** Sends the pushes. Call it after `batch` is committed. */
  deliver: () => Promise<void>;
}

/** An Assistance goes to the response team only if a member other than the starter can be reached. */
async function chooseAudience(
  { db, getTime }: ServerServices,
  start: SafetyEvent,
): Promise<SafetyEvent['audience']> {
  if (start.type !== 'assistance') return 'school';
  const devices = await db.find(devicesCollection, {
    school_id: start.school_id,
    is_responder: true,
    alerts_allowed: true,
  });
  const isTeamReachable = devices.some(
    (device) => device.account_id !== start.started_by && !isDeviceDormant(device, getTime()),
  );
  return isTeamReachable ? 'team' : 'school';
}

/**
 * Builds the writes with which the countdown `start` raises the alarm of `target`: its own event
 * on activation, or the already active event on a re-alert.
 */
export async function prepareAlarm(
  services: ServerServices,
  start: SafetyEvent,
  target: Versioned<SafetyEvent>,
): Promise<PreparedAlarm> {
  const now = services.getTime();
  const changes = {
    state: 'active',
    activated_at: target.data.activated_at ?? now,
    audience: await chooseAudience(services, start),
    alarm_count: target.data.alarm_count + 1,
    last_alarm_at: now,
    last_alarm_by: start.started_by,
    // The details and the mistake flag of an earlier alarm would mislead in this one.
    details: start.details,
    mistake_flagged_at: null,
  } as const;
  const event = { ...target.data, ...changes };
  const notice = { kind: 'start', event, actorId: start.started_by } as const;
  const pending = buildPendingNotification(notice, getAlarmKey(event), now);

  const batch = services.db.createBatch();
  batch.update(eventsCollection, event.id, changes, target.unchanged);
  batch.create(pendingNotificationsCollection, pending);
  if (event.type === 'assistance') {
    batch.set(helpCallsCollection, createAssistanceCall(start, event.id, now));
  }
  return { batch, deliver: () => deliverNotification(services, pending, event) };
}
