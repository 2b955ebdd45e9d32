import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { createHelpCall, getCallDetails, helpCallsCollection } from '../../../domain/help/helpCall';
import { getAlarmKey } from '../../../domain/notifications/notice';
import { devicesCollection, isDeviceDormant } from '../../../domain/push/device';
import type { Batch, Versioned } from '../core/database';
import type { ServerServices } from '../core/services';
import { commitAndNotify } from '../notifications/notify';

/** An Assistance goes to the response team only if a member other than the starter can be reached. */
async function chooseAudience(
  { db, getTime, isPushConfigured }: ServerServices,
  start: SafetyEvent,
): Promise<SafetyEvent['audience']> {
  if (start.type !== 'assistance') return 'school';
  const devices = await db.find(devicesCollection, {
    school_id: start.school_id,
    is_responder: true,
    alerts_allowed: true,
  });
  const isTeamReachable = devices.some(
    (device) =>
      device.account_id !== start.started_by &&
      isPushConfigured(device.platform) &&
      !isDeviceDormant(device, getTime()),
  );
  return isTeamReachable ? 'team' : 'school';
}

/**
 * Commits `batch` with the alarm that the countdown `start` raises in `target`: its own event on
 * activation, or the already active event on a re-alert.
 */
export async function raiseAlarm(
  services: ServerServices,
  batch: Batch,
  start: SafetyEvent,
  target: Versioned<SafetyEvent>,
): Promise<void> {
  const now = services.getTime();
  const changes = {
    state: 'active',
    activated_at: target.data.activated_at ?? now,
    audience: await chooseAudience(services, start),
    changed_from_ids: target.data.changed_from_ids,
    alarm_count: target.data.alarm_count + 1,
    last_alarm_at: now,
    last_alarm_by: start.started_by,
    // The details, instruction and mistake flag of an earlier alarm would mislead in this one.
    details: start.details,
    pinned_text: null,
    mistake_flagged_at: null,
  } as const;
  const event = { ...target.data, ...changes };
  batch.update(eventsCollection, event.id, changes, target.unchanged);

  if (event.type === 'assistance') {
    const call = createHelpCall(event, {
      ...getCallDetails(start.details),
      id: getAlarmKey(event),
      caller_id: start.started_by,
      source: 'start',
      created_at: now,
    });
    batch.set(helpCallsCollection, call);
  }
  const notice = { kind: 'start', event, actorId: start.started_by } as const;
  await commitAndNotify(services, batch, notice, getAlarmKey(event));
}
