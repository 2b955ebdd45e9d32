import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { getCallEventIds, getHelpCallId, helpCallsCollection } from '../../../domain/help/helpCall';
import type { StaffStatus } from '../../../domain/status/staffStatus';
import type { Database } from '../core/database';
import type { ServerServices } from '../core/services';
import type { DocumentChange } from '../core/trigger';
import { notifyOnce } from '../notifications/notify';
import { recordCall } from './recordCall';

async function closeEarlierCalls(
  db: Database,
  event: SafetyEvent,
  safe: StaffStatus,
): Promise<void> {
  const calls = await db.runQuery(
    db
      .buildQuery(helpCallsCollection, { caller_id: safe.account_id, closed_at: null })
      .where('event_id', 'in', getCallEventIds(event)),
  );
  // Starting an Assistance usually calls for someone else, so the starter's own Safe leaves it open.
  const earlierCalls = calls.filter(
    (call) => call.source === 'need_help' && call.created_at <= safe.updated_at,
  );
  if (earlierCalls.length === 0) return;
  const batch = db.createBatch();
  for (const { id } of earlierCalls) {
    batch.update(helpCallsCollection, id, {
      closed_by: safe.account_id,
      closed_at: safe.updated_at,
    });
  }
  await batch.commit();
}

export async function handleStatusChange(
  services: ServerServices,
  { before, after }: DocumentChange<StaffStatus>,
): Promise<void> {
  const { db } = services;
  const event = after && (await db.get(eventsCollection, after.event_id));
  if (!after || !event) return;
  const actorId = after.account_id;

  if (after.call_id !== null) {
    const callId = getHelpCallId(actorId, after.call_id);
    await Promise.all([
      recordCall(services, event, callId, after),
      notifyOnce(services, { kind: 'need_help', event, actorId }, callId),
    ]);
    return;
  }
  // Most statuses are a first Safe, which has no call to close unless another event is linked.
  if (before || event.changed_from_ids.length > 0) await closeEarlierCalls(db, event, after);
  if (before?.call_id) {
    await notifyOnce(
      services,
      { kind: 'now_safe', event, actorId },
      getHelpCallId(actorId, before.call_id),
    );
  }
}
