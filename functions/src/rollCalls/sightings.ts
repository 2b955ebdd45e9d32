import type { SchoolScope } from '../../../domain/accounts/permissions';
import type { SightingRequest } from '../../../domain/rollCalls/rollCallsCallable';
import { sightingsCollection, type Sighting } from '../../../domain/rollCalls/sighting';
import { studentsCollection } from '../../../domain/schools/roster';
import type { CallerContext } from '../core/callable';
import { ignoreAlreadyExists } from '../core/conflicts';
import type { Database } from '../core/database';
import { createRefusal, requireInScope } from '../core/refusal';
import { loadEvent, requireActive } from '../events/loadEvent';
import { writePendingReport } from '../reports/pendingReport';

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
  if (event.state === 'ended') writePendingReport(batch, event);
  await batch.commit().catch(ignoreAlreadyExists);
}

async function updateSighting(
  context: CallerContext,
  sighting: Sighting,
  changes: Partial<Sighting>,
): Promise<void> {
  const { data: event } = await loadEvent(context, sighting.event_id);
  const batch = context.db.createBatch().update(sightingsCollection, sighting.id, changes);
  if (event.state === 'ended') writePendingReport(batch, event);
  await batch.commit();
}

export async function matchSighting(
  context: CallerContext,
  { sighting_id, student_id }: { sighting_id: string; student_id: string },
): Promise<void> {
  const { db, caller } = context;
  const sighting = requireInScope(caller, await db.get(sightingsCollection, sighting_id));
  if (!(await isStudentAtSchool(db, student_id, sighting))) {
    throw createRefusal('failed-precondition', 'That student is not at this school.');
  }
  await updateSighting(context, sighting, { student_id });
}

export async function withdrawSighting(
  context: CallerContext,
  { sighting_id }: { sighting_id: string },
): Promise<void> {
  const { db, caller } = context;
  const sighting = requireInScope(caller, await db.get(sightingsCollection, sighting_id));
  await updateSighting(context, sighting, { is_withdrawn: true });
}
