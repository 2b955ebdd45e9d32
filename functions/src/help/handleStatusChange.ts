import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import {
  createHelpCall,
  getCallEventIds,
  getHelpCallId,
  helpCallsCollection,
  type HelpCall,
} from '../../../domain/help/helpCall';
import { staffStatusCollection, type StaffStatus } from '../../../domain/status/staffStatus';
import { ignoreAlreadyExists, retryOnConflict } from '../core/conflicts';
import type { Database } from '../core/database';
import type { ServerServices } from '../core/services';
import type { DocumentChange } from '../core/trigger';
import { notifyOnce } from '../notifications/notify';

/** What `call` lacks of the caller's `current` status, or null if nothing. */
function getCallChanges(call: HelpCall, current: StaffStatus): Partial<HelpCall> | null {
  const { account_id, call_id, note, location, updated_at } = current;
  if (call_id === null) {
    return call.closed_at === null ? { closed_by: account_id, closed_at: updated_at } : null;
  }
  if (getHelpCallId(account_id, call_id) !== call.id) return null;
  if (call.closed_at !== null && call.closed_at < updated_at) {
    return { note, location, closed_by: null, closed_at: null };
  }
  return note === call.note && location === call.location ? null : { note, location };
}

/**
 * Triggers repeat and arrive in any order, so the call is then corrected from the current status.
 * A transaction would lock the status row and hold up the person's next tap.
 */
async function recordCall(
  db: Database,
  event: SafetyEvent,
  id: string,
  written: StaffStatus,
): Promise<void> {
  const { account_id: caller_id, note, location, updated_at: created_at } = written;
  const call = createHelpCall(event, {
    id,
    caller_id,
    source: 'need_help',
    note,
    location,
    created_at,
  });
  await db.createBatch().create(helpCallsCollection, call).commit().catch(ignoreAlreadyExists);

  await retryOnConflict(async () => {
    const stored = await db.getVersioned(helpCallsCollection, id);
    const current = await db.get(staffStatusCollection, written.id);
    const changes = stored && current && getCallChanges(stored.data, current);
    if (changes)
      await db.createBatch().update(helpCallsCollection, id, changes, stored.unchanged).commit();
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
