import { sortBy } from 'es-toolkit';
import type { Marks, StudentMark } from './marks';
import type { RollCall } from './rollCall';
import type { Sighting } from './sighting';

/** One person's statement about one student. A sighting counts as "present". */
export interface Observation extends StudentMark {
  studentId: string;
  /** The id of the roll call or sighting. */
  sourceId: string;
  location: string | null;
  reportedBy: string;
  reportedAt: number;
}

function listRollCallObservations(rollCall: RollCall): Observation[] {
  function listMarks(marks: Marks, reportedBy: string, reportedAt: number): Observation[] {
    return Object.entries(marks).map(([studentId, { mark, with_whom }]) => ({
      mark,
      with_whom,
      studentId,
      sourceId: rollCall.id,
      location: rollCall.class_name,
      reportedBy,
      reportedAt,
    }));
  }
  const refused = Object.entries(rollCall.refused_marks).flatMap(([accountId, submission]) =>
    listMarks(submission.marks, accountId, submission.received_at),
  );
  if (rollCall.submitted_at === null) return refused;
  return [...listMarks(rollCall.marks, rollCall.assigned_to, rollCall.submitted_at), ...refused];
}

function listSightingObservations(sighting: Sighting): Observation[] {
  if (sighting.student_id === null || sighting.is_withdrawn) return [];
  return [
    {
      mark: 'present',
      with_whom: null,
      studentId: sighting.student_id,
      sourceId: sighting.id,
      location: sighting.location,
      reportedBy: sighting.reported_by,
      reportedAt: sighting.reported_at,
    },
  ];
}

/** Oldest first, in an order that does not depend on that of the arguments. */
export function listObservations(
  rollCalls: readonly RollCall[],
  sightings: readonly Sighting[],
): Observation[] {
  return [
    ...sortBy(rollCalls, ['id']).flatMap(listRollCallObservations),
    ...sortBy(sightings, ['id']).flatMap(listSightingObservations),
  ].sort((a, b) => a.reportedAt - b.reportedAt);
}
