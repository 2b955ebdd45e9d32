import { differenceBy, isEqual, uniq } from 'es-toolkit';
import { rollCallsCollection, type RollCall } from '../../../domain/rollCalls/rollCall';
import { buildRoster } from '../../../domain/rollCalls/rosterStudent';
import { classGroupsCollection } from '../../../domain/schools/roster';
import type { Database } from '../core/database';
import { loadClassStudents } from './loadClassStudents';

/** Returns `rollCalls` with their classes' current rosters. One whose class is gone keeps its own. */
export async function loadCurrentRosters(
  db: Database,
  schoolId: string,
  rollCalls: RollCall[],
): Promise<RollCall[]> {
  const classIds = rollCalls.map((rollCall) => rollCall.class_id);
  const [classGroups, students] = await Promise.all([
    db.getMany(classGroupsCollection, classIds),
    loadClassStudents(db, schoolId, uniq(classIds)),
  ]);
  return rollCalls.map((rollCall, index) => {
    if (!classGroups[index]?.active) return rollCall;
    const roster = buildRoster(students, rollCall.class_id);
    const knownStudents = [...rollCall.removed_students, ...rollCall.roster];
    const removed_students = differenceBy(knownStudents, roster, (student) => student.id);
    return { ...rollCall, roster, removed_students };
  });
}

/** Call it after any change to the school's students or classes. */
export function refreshOpenRollCalls(db: Database, schoolId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const filters = { school_id: schoolId, state: 'open' } as const;
    const rollCalls = await transaction.find(rollCallsCollection, filters);
    const refreshed = await loadCurrentRosters(db, schoolId, rollCalls);
    for (const [index, { id, roster, removed_students }] of refreshed.entries()) {
      if (isEqual(roster, rollCalls[index]?.roster)) continue;
      transaction.update(rollCallsCollection, id, { roster, removed_students });
    }
  });
}
