import { mapValues, omit, pick } from 'es-toolkit';
import { eventsCollection } from '../../../domain/events/event';
import { findMarksProblem, listUnmarked, type Marks } from '../../../domain/rollCalls/marks';
import {
  rollCallEntriesCollection,
  rollCallsCollection,
  type RollCall,
} from '../../../domain/rollCalls/rollCall';
import type { SubmitRequest } from '../../../domain/rollCalls/rollCallsCallable';
import { formatStudentName } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { retryOnConflict } from '../core/conflicts';
import type { Batch } from '../core/database';
import { createAccessRefusal, createRefusal } from '../core/refusal';
import { writePendingReport } from '../reports/pendingReport';
import { loadCurrentRosters } from './refreshOpenRollCalls';

function getKnownStudentIds({ roster, removed_students }: RollCall): string[] {
  return [...roster, ...removed_students].map((student) => student.id);
}

function findSubmissionProblem(rollCall: RollCall, callerId: string, marks: Marks): string | null {
  if (rollCall.assigned_to !== callerId) {
    return 'This roll call was reassigned. Administrators can still see your marks.';
  }
  if (rollCall.state === 'submitted') {
    return 'This roll call was already submitted. Administrators can still see these marks.';
  }
  const knownIds = getKnownStudentIds(rollCall);
  if (Object.keys(marks).some((studentId) => !knownIds.includes(studentId))) {
    return 'A marked student is not in this class. Report them with “A student is with me”.';
  }
  const [unmarkedStudent] = listUnmarked(rollCall.roster, marks);
  const problem = findMarksProblem(rollCall.roster, marks);
  return unmarkedStudent
    ? `The roster now includes ${formatStudentName(unmarkedStudent)}. ${problem}`
    : problem;
}

function writeEntries(batch: Batch, rollCall: RollCall): void {
  const { id: roll_call_id, district_id, school_id, assigned_to } = rollCall;
  for (const [student_id, studentMark] of Object.entries(rollCall.marks)) {
    const id = `${roll_call_id}_${student_id}`;
    const references = { district_id, school_id, roll_call_id, student_id, assigned_to };
    batch.set(rollCallEntriesCollection, { id, ...references, ...studentMark });
  }
}

/** Keeps every mark of `rollCall`'s students that `acceptedIds` does not cover. */
function keepUnacceptedMarks(
  { caller, getTime }: CallerContext,
  rollCall: RollCall,
  marks: Marks,
  acceptedIds: string[],
): RollCall['refused_marks'] {
  const allMarks = { ...rollCall.refused_marks[caller.id]?.marks, ...marks };
  const keptMarks = omit(pick(allMarks, getKnownStudentIds(rollCall)), acceptedIds);
  if (Object.keys(keptMarks).length === 0) return omit(rollCall.refused_marks, [caller.id]);
  return { ...rollCall.refused_marks, [caller.id]: { marks: keptMarks, received_at: getTime() } };
}

export function submitRollCall(context: CallerContext, request: SubmitRequest): Promise<RollCall> {
  const { db, caller, getTime } = context;
  const marks = mapValues(request.marks, ({ mark, with_whom }) => ({
    mark,
    with_whom: mark === 'with_other' ? with_whom : null,
  }));
  return retryOnConflict(async () => {
    const stored = await db.getVersioned(rollCallsCollection, request.roll_call_id);
    if (!stored) throw createAccessRefusal();
    const { id, school_id, event_id, state, assigned_to, previous_assignee_ids } = stored.data;
    if (![assigned_to, ...previous_assignee_ids].includes(caller.id)) {
      throw createRefusal('permission-denied', 'This roll call is assigned to someone else.');
    }
    if (stored.data.submission_id === request.submission_id) return stored.data;

    const [event, [current = stored.data]] = await Promise.all([
      db.get(eventsCollection, event_id),
      state === 'open' ? loadCurrentRosters(db, school_id, [stored.data]) : [],
    ]);
    const batch = db.createBatch();
    if (event?.state === 'ended') writePendingReport(batch, event);
    const problem = findSubmissionProblem(current, caller.id, marks);
    if (problem !== null) {
      const refused = {
        ...current,
        refused_marks: keepUnacceptedMarks(context, current, marks, []),
      };
      await batch.update(rollCallsCollection, id, refused, stored.unchanged).commit();
      throw createRefusal('failed-precondition', problem);
    }

    const rosterIds = current.roster.map((student) => student.id);
    const submitted: RollCall = {
      ...current,
      state: 'submitted',
      submission_id: request.submission_id,
      submitted_at: getTime(),
      is_late: event?.state !== 'active',
      marks: pick(marks, rosterIds),
      refused_marks: keepUnacceptedMarks(context, current, marks, rosterIds),
    };
    writeEntries(batch, submitted);
    await batch.update(rollCallsCollection, id, submitted, stored.unchanged).commit();
    return submitted;
  });
}
