import type { SchoolScope } from '../../../domain/accounts/permissions';
import type { SightingRequest } from '../../../domain/rollCalls/rollCallsCallable';
import { sightingsCollection } from '../../../domain/rollCalls/sighting';
import { studentsCollection } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { isAlreadyExists } from '../core/conflicts';
import type { Database } from '../core/database';
import { createRefusal, requireInScope } from '../core/refusal';
import { loadEvent, requireActive } from '../events/loadEvent';

async function isStudentAtSchool(
  db: Database,
  studentId: string,
  scope: SchoolScope,
): Promise<boolean> {
  return (await db.get(studentsCollection, studentId))?.school_id === scope.school_id;
}

export async function reportSighting(
  context: CallerContext,
  { sighting_id, event_id, student_id, student_name, location }: SightingRequest,
): Promise<void> {
  const { db, caller, getTime } = context;
  const { data: event } = await loadEvent(context, event_id);
  // A report that waited in an outbox past the end still says where a child is.
  if (event.state !== 'ended') requireActive(event);
  // If the student's record has gone meanwhile, the name is kept for an administrator to match.
  const isMatched = student_id !== null && (await isStudentAtSchool(db, student_id, event));
  const batch = db.createBatch().create(sightingsCollection, {
    id: sighting_id,
    district_id: event.district_id,
    school_id: event.school_id,
    event_id,
    student_id: isMatched ? student_id : null,
    student_name,
    location,
    reported_by: caller.id,
    reported_at: getTime(),
    is_withdrawn: false,
  });
  try {
    await batch.commit();
  } catch (error) {
    if (!isAlreadyExists(error)) throw error;
  }
}

export async function matchSighting(
  { db, caller }: CallerContext,
  { sighting_id, student_id }: { sighting_id: string; student_id: string },
): Promise<void> {
  const sighting = requireInScope(caller, await db.get(sightingsCollection, sighting_id));
  if (!(await isStudentAtSchool(db, student_id, sighting))) {
    throw createRefusal('failed-precondition', 'That student is not at this school.');
  }
  await db.createBatch().update(sightingsCollection, sighting.id, { student_id }).commit();
}

export async function withdrawSighting(
  { db, caller }: CallerContext,
  { sighting_id }: { sighting_id: string },
): Promise<void> {
  const sighting = requireInScope(caller, await db.get(sightingsCollection, sighting_id));
  await db.createBatch().update(sightingsCollection, sighting.id, { is_withdrawn: true }).commit();
}
