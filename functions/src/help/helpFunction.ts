import { canAnswerCall, helpCallsCollection, type HelpCall } from '../../../domain/help/helpCall';
import { helpCallable } from '../../../domain/help/helpCallable';
import { createCallable, type Callable, type CallerContext } from '../core/callable';
import { retryOnConflict } from '../core/conflicts';
import { createAccessRefusal, createRefusal } from '../core/refusal';
import type { ServerServices } from '../core/services';

interface CallRequest {
  call_id: string;
}

function updateCall(
  { db, caller }: CallerContext,
  callId: string,
  getChanges: (call: HelpCall) => Partial<HelpCall> | null,
): Promise<void> {
  return retryOnConflict(async () => {
    const stored = await db.getVersioned(helpCallsCollection, callId);
    if (!stored || !canAnswerCall(caller, stored.data)) throw createAccessRefusal();
    const changes = stored.data.closed_at === null && getChanges(stored.data);
    if (!changes) return;
    await db.createBatch().update(helpCallsCollection, callId, changes, stored.unchanged).commit();
  });
}

function takeCall(
  context: CallerContext,
  { call_id, replaces_id }: CallRequest & { replaces_id: string | null },
): Promise<void> {
  const { caller, getTime } = context;
  return updateCall(context, call_id, ({ taken_by }) => {
    if (taken_by === caller.id) return null;
    if (taken_by !== null && taken_by !== replaces_id) {
      throw createRefusal('failed-precondition', 'Someone else is already on the way.');
    }
    return { taken_by: caller.id, taken_at: getTime() };
  });
}

function releaseCall(context: CallerContext, { call_id }: CallRequest): Promise<void> {
  return updateCall(context, call_id, ({ taken_by }) =>
    taken_by === context.caller.id ? { taken_by: null, taken_at: null } : null,
  );
}

function closeCall(context: CallerContext, { call_id }: CallRequest): Promise<void> {
  const { caller, getTime } = context;
  return updateCall(context, call_id, () => ({ closed_by: caller.id, closed_at: getTime() }));
}

export function createHelpFunction(services: ServerServices): Callable {
  return createCallable(services, helpCallable, {
    take: takeCall,
    release: releaseCall,
    close: closeCall,
  });
}
