import { chunk, uniqBy } from 'es-toolkit';
import { MAX_FILTER_VALUE_COUNT } from '../../../domain/collection';
import { studentsCollection, type Student } from '../../../domain/schools/roster';
import type { Database } from '../core/database';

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
