import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import {
  createHelpCall,
  getCallEventIds,
  getHelpCallId,
  helpCallsCollection,
} from '../../../domain/help/helpCall';
import { staffStatusCollection, type StaffStatus } from '../../../domain/status/staffStatus';
import type { Database } from '../core/database';
import type { ServerServices } from '../core/services';
import type { DocumentChange } from '../core/trigger';
import { notifyOnce } from '../notifications/notify';

/** Triggers repeat and arrive in any order, so the call is written from the row as it is now. */
function recordCall(
  db: Database,
  event: SafetyEvent,
  id: string,
  written: StaffStatus,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const current = (await transaction.get(staffStatusCollection, written.id)) ?? written;
    const { note, location } = current.call_id === written.call_id ? current : written;
    if (await transaction.get(helpCallsCollection, id)) {
      if (current.call_id === written.call_id) {
        transaction.update(helpCallsCollection, id, { note, location });
      }
      return;
    }
    const { account_id: caller_id, updated_at: created_at } = written;
    transaction.create(helpCallsCollection, {
      ...createHelpCall(event, { id, caller_id, source: 'need_help', note, location, created_at }),
      ...(current.status === 'safe' && { closed_by: caller_id, closed_at: current.updated_at }),
    });
  });
}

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
  const earlierCalls = calls.filter((call) => call.created_at <= safe.updated_at);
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
      recordCall(db, event, callId, after),
      notifyOnce(services, { kind: 'need_help', event, actorId }, callId),
    ]);
    return;
  }
  await closeEarlierCalls(db, event, after);
  if (before?.call_id) {
    const callId = getHelpCallId(actorId, before.call_id);
    await notifyOnce(services, { kind: 'now_safe', event, actorId }, callId);
  }
}
