import { uniq, uniqBy } from 'es-toolkit';
import { accountsCollection } from '../../../domain/accounts/account';
import type { SafetyEvent } from '../../../domain/events/event';
import { createRollCall } from '../../../domain/rollCalls/createRollCall';
import {
  getRollCallId,
  rollCallsCollection,
  type RollCall,
} from '../../../domain/rollCalls/rollCall';
import type {
  ReassignRequest,
  StartRollCallsRequest,
} from '../../../domain/rollCalls/rollCallsCallable';
import { classGroupsCollection } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { retryOnConflict } from '../core/conflicts';
import type { Database } from '../core/database';
import { createAccessRefusal, createRefusal, requireInScope } from '../core/refusal';
import { loadEvent, requireActive } from '../events/loadEvent';
import { commitAndNotify } from '../notifications/notify';
import { loadClassStudents } from './loadClassStudents';

async function requireSchoolStaff(
  db: Database,
  event: SafetyEvent,
  accountIds: string[],
): Promise<void> {
  const accounts = await db.getMany(accountsCollection, uniq(accountIds));
  if (!accounts.every((account) => account?.enabled && account.school_id === event.school_id)) {
    throw createRefusal('failed-precondition', 'Assign each class to someone at this school.');
  }
}

/** Creates a roll call for each class that has none in the event yet. */
export function startRollCalls(
  context: CallerContext,
  request: StartRollCallsRequest,
): Promise<void> {
  const { db, caller, getTime } = context;
  const assignments = uniqBy(request.assignments, (assignment) => assignment.class_id);
  const classIds = assignments.map((assignment) => assignment.class_id);
  return retryOnConflict(async () => {
    const { data: event } = await loadEvent(context, request.event_id);
    requireActive(event);
    const [students, classGroups, existingRollCalls] = await Promise.all([
      loadClassStudents(db, event.school_id, classIds),
      db.getMany(classGroupsCollection, classIds),
      db.getMany(
        rollCallsCollection,
        classIds.map((classId) => getRollCallId(event.id, classId)),
      ),
      requireSchoolStaff(
        db,
        event,
        assignments.map((assignment) => assignment.assigned_to),
      ),
    ]);

    const batch = db.createBatch();
    const recipientIds: string[] = [];
    for (const [index, { assigned_to }] of assignments.entries()) {
      const classGroup = classGroups[index];
      if (classGroup?.school_id !== event.school_id) {
        throw createRefusal('failed-precondition', 'A class is no longer at this school.');
      }
      if (existingRollCalls[index]) continue;
      const assignment = {
        assigned_to,
        assigned_by: caller.id,
        assigned_at: getTime(),
        assignment_id: request.request_id,
      };
      batch.create(rollCallsCollection, createRollCall(event, classGroup, students, assignment));
      recipientIds.push(assigned_to);
    }
    if (recipientIds.length === 0) return;
    const notice = { kind: 'roll_call', event, actorId: caller.id, recipientIds } as const;
    await commitAndNotify(context, batch, notice, request.request_id);
  });
}

export function reassignRollCall(
  context: CallerContext,
  { request_id, roll_call_id, assigned_to }: ReassignRequest,
): Promise<void> {
  const { db, caller, getTime } = context;
  return retryOnConflict(async () => {
    const stored = await db.getVersioned(rollCallsCollection, roll_call_id);
    if (!stored) throw createAccessRefusal();
    const rollCall = requireInScope(caller, stored.data);
    if (rollCall.assigned_to === assigned_to) return;
    if (rollCall.state !== 'open') {
      throw createRefusal('failed-precondition', 'This roll call is already submitted.');
    }
    const { data: event } = await loadEvent(context, rollCall.event_id);
    await requireSchoolStaff(db, event, [assigned_to]);

    const changes: Partial<RollCall> = {
      assigned_to,
      assigned_by: caller.id,
      assigned_at: getTime(),
      assignment_id: request_id,
      previous_assignee_ids: uniq([...rollCall.previous_assignee_ids, rollCall.assigned_to]),
    };
    const batch = db
      .createBatch()
      .update(rollCallsCollection, rollCall.id, changes, stored.unchanged);
    const recipientIds = [assigned_to];
    const notice = { kind: 'roll_call', event, actorId: caller.id, recipientIds } as const;
    await commitAndNotify(context, batch, notice, request_id);
  });
}
