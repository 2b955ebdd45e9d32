import { chunk, uniqBy } from 'es-toolkit';
import { studentsCollection, type Student } from '../../../domain/schools/roster';
import type { Database } from '../core/database';

/** Firestore's limit for an `array-contains-any` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** The active students who are in any of `classIds`. */
export async function loadClassStudents(
  db: Database,
  schoolId: string,
  classIds: string[],
): Promise<Student[]> {
  const query = db.buildQuery(studentsCollection, { school_id: schoolId, active: true });
  const results = await Promise.all(
    chunk(classIds, MAX_FILTER_VALUE_COUNT).map((ids) =>
      db.runQuery(query.where('class_ids', 'array-contains-any', ids)),
    ),
  );
  return uniqBy(results.flat(), (student) => student.id);
}
