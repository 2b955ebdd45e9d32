import type { Account } from '../../../domain/accounts/account';
import {
  actionSettingsCollection,
  canRunDrill,
  getActionSettingId,
} from '../../../domain/actions/actionSetting';
import { ACTION_LABELS } from '../../../domain/actions/actionType';
import {
  createCountdownEvent,
  getStartResult,
  type StartRequest,
  type StartResult,
} from '../../../domain/events/countdown';
import { eventsCollection, type SafetyEvent } from '../../../domain/events/event';
import { schoolsCollection } from '../../../domain/schools/school';
import type { CallerContext } from '../core/callable';
import { retryOnConflict } from '../core/conflicts';
import type { Batch, Database, Versioned } from '../core/database';
import { createAccessRefusal, createRefusal, requireInScope } from '../core/refusal';

export function requireStarter(caller: Account, event: SafetyEvent): void {
  if (requireInScope(caller, event).started_by !== caller.id) throw createAccessRefusal();
}

export function writeCancellation(
  batch: Batch,
  countdown: Versioned<SafetyEvent>,
  cancel_reason: SafetyEvent['cancel_reason'],
  merged_into_id: string | null,
): StartResult {
  const changes = { state: 'cancelled', cancel_reason, merged_into_id } as const;
  batch.update(eventsCollection, countdown.data.id, changes, countdown.unchanged);
  return getStartResult({ ...countdown.data, ...changes });
}

export async function closeCountdown(
  db: Database,
  countdown: Versioned<SafetyEvent>,
  reason: SafetyEvent['cancel_reason'],
): Promise<StartResult> {
  const batch = db.createBatch();
  const result = writeCancellation(batch, countdown, reason, null);
  await batch.commit();
  return result;
}

async function buildCountdown(
  { db, caller }: CallerContext,
  request: StartRequest,
  receivedAt: number,
): Promise<SafetyEvent> {
  const [storedSetting, school, previous] = await Promise.all([
    db.get(actionSettingsCollection, getActionSettingId(request.school_id, request.type)),
    db.get(schoolsCollection, request.school_id),
    request.changed_from_id ? db.get(eventsCollection, request.changed_from_id) : undefined,
  ]);
  const setting = requireInScope(caller, storedSetting);
  const label = ACTION_LABELS[request.type];
  if (!school?.active || !setting.enabled) {
    throw createRefusal('failed-precondition', `${label} is not turned on for this school.`);
  }
  if (request.is_drill && !canRunDrill(caller.role, setting)) {
    throw createRefusal('permission-denied', `Your role cannot run ${label} drills.`);
  }
  // An answer in a drill must not close a real event's call for help.
  const isLinked = previous?.school_id === school.id && (previous.is_drill || !request.is_drill);
  return createCountdownEvent(request, {
    district_id: setting.district_id,
    started_by: caller.id,
    created_at: receivedAt,
    procedure_text: setting.procedure_text,
    changed_from_ids: isLinked ? [previous.id, ...previous.changed_from_ids] : [],
  });
}

export function beginCountdown(
  context: CallerContext,
  request: StartRequest,
): Promise<StartResult> {
  const { db, caller, getTime } = context;
  const receivedAt = getTime();
  return retryOnConflict(async () => {
    const existing = await db.get(eventsCollection, request.event_id);
    if (existing) {
      requireStarter(caller, existing);
      return getStartResult(existing);
    }
    const event = await buildCountdown(context, request, receivedAt);
    await db.createBatch().create(eventsCollection, event).commit();
    return getStartResult(event);
  });
}

/** Returns "activated" when the activation was committed first. */
export function cancelCountdown(
  context: CallerContext,
  request: StartRequest,
): Promise<StartResult> {
  const { db, caller, getTime } = context;
  return retryOnConflict(async () => {
    const existing = await db.getVersioned(eventsCollection, request.event_id);
    if (existing) {
      requireStarter(caller, existing.data);
      if (existing.data.state !== 'countdown') return getStartResult(existing.data);
      return closeCountdown(db, existing, 'cancelled');
    }
    const countdown = await buildCountdown(context, request, getTime());
    const event: SafetyEvent = { ...countdown, state: 'cancelled', cancel_reason: 'cancelled' };
    await db.createBatch().create(eventsCollection, event).commit();
    return getStartResult(event);
  });
}
