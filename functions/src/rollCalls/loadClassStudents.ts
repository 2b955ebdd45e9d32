import { chunk, uniqBy } from 'es-toolkit';
import { MAX_FILTER_VALUE_COUNT } from '../../../domain/collection';
import { classMemberSchema, type ClassMember } from '../../../domain/rollCalls/rosterStudent';
import { studentsCollection } from '../../../domain/schools/roster';
import type { Database } from '../core/database';

/** Decoding thousands of students is most of the time that a start takes, so only these are read. */
const FIELD_NAMES = classMemberSchema.omit({ id: true }).keyof().options;

/** The active students who are in any of `classIds`. */
export async function loadClassStudents(
  db: Database,
  schoolId: string,
  classIds: string[],
): Promise<ClassMember[]> {
  const query = db
    .buildQuery(studentsCollection, { school_id: schoolId, active: true })
    .withConverter(null)
    .select(...FIELD_NAMES);
  const results = await Promise.all(
    chunk(classIds, MAX_FILTER_VALUE_COUNT).map((ids) =>
      query.where('class_ids', 'array-contains-any', ids).get(),
    ),
  );
  const snapshots = uniqBy(
    results.flatMap(({ docs }) => docs),
    ({ id }) => id,
  );
  return snapshots.map((snapshot) =>
    classMemberSchema.parse({ ...snapshot.data(), id: snapshot.id }),
  );
}
