import { maxBy } from 'es-toolkit';
import type { SafetyEvent } from '../../../domain/events/event';
import { continueCall, getCallChanges } from '../../../domain/help/callChanges';
import { createHelpCall, helpCallsCollection, type HelpCall } from '../../../domain/help/helpCall';
import { staffStatusCollection, type StaffStatus } from '../../../domain/status/staffStatus';
import { ignoreAlreadyExists, retryOnConflict } from '../core/conflicts';
import type { Database } from '../core/database';
import type { ServerServices } from '../core/services';
import { commitAndNotify } from '../notifications/notify';

/** Creates `call` once. It takes the place of the caller's earlier open calls in its event. */
async function createCall(db: Database, call: HelpCall): Promise<void> {
  const { event_id, caller_id, created_at } = call;
  const openCalls = await db.find(helpCallsCollection, { caller_id, closed_at: null, event_id });
  const earlierCalls = openCalls.filter((openCall) => openCall.created_at < created_at);
  const previousCall = maxBy(earlierCalls, (earlierCall) => earlierCall.created_at);
  const batch = db.createBatch();
  batch.create(helpCallsCollection, previousCall ? continueCall(previousCall, call) : call);
  for (const { id } of earlierCalls)
    batch.update(helpCallsCollection, id, { closed_at: created_at });
  await batch.commit().catch(ignoreAlreadyExists);
}

/**
 * Triggers repeat and arrive in any order, so the call is then corrected from the current status.
 * A transaction would lock the status row and hold up the person's next tap.
 */
export async function recordCall(
  services: ServerServices,
  event: SafetyEvent,
  id: string,
  written: StaffStatus,
): Promise<void> {
  const { db } = services;
  const { account_id: caller_id, note, location, updated_at: created_at } = written;
  await createCall(
    db,
    createHelpCall(event, { id, caller_id, source: 'need_help', note, location, created_at }),
  );

  await retryOnConflict(async () => {
    const stored = await db.getVersioned(helpCallsCollection, id);
    const current = await db.get(staffStatusCollection, written.id);
    const changes = stored && current && getCallChanges(stored.data, current);
    if (!changes) return;
    const batch = db.createBatch().update(helpCallsCollection, id, changes, stored.unchanged);
    const isReopened = changes.closed_at === null;
    if (!isReopened) return batch.commit();
    const notice = { kind: 'need_help', event, actorId: caller_id } as const;
    await commitAndNotify(services, batch, notice, `${id}_${current.revision}`);
  });
}
