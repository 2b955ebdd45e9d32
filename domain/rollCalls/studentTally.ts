import { groupBy, sortBy } from 'es-toolkit';
import type { Mark } from './marks';
import { listObservations, type Observation } from './observations';
import type { RollCall } from './rollCall';
import type { RosterStudent } from './rosterStudent';
import type { Sighting } from './sighting';

export type StudentState =
  | 'present'
  | 'absent'
  /** Seen by one person after, or before, another marked them missing or with other staff. */
  | 'found'
  | 'missing'
  /** Said to be with another adult, who has not confirmed it. */
  | 'unconfirmed'
  /** On a roll call that is still open. */
  | 'waiting'
  | 'no_roll_call';

export interface TallyEntry {
  student: RosterStudent;
  state: StudentState;
  /** The earliest observation that decides `state`, if any. */
  evidence: Observation | undefined;
}

export interface StudentTally {
  totalCount: number;
  accountedCount: number;
  entries: Record<StudentState, TallyEntry[]>;
}

function classifyStudent(
  student: RosterStudent,
  observations: readonly Observation[],
  isOnRollCall: boolean,
): TallyEntry {
  const findMark = (mark: Mark): Observation | undefined =>
    observations.find((observation) => observation.mark === mark);
  const seen = findMark('present');
  const missing = findMark('missing');
  const withOther = findMark('with_other');
  const absent = findMark('absent');

  if (seen) return { student, state: missing || withOther ? 'found' : 'present', evidence: seen };
  // One class's Absent does not answer another's Missing: only seeing the child does.
  if (missing) return { student, state: 'missing', evidence: missing };
  if (withOther) return { student, state: 'unconfirmed', evidence: withOther };
  if (absent) return { student, state: 'absent', evidence: absent };
  return { student, state: isOnRollCall ? 'waiting' : 'no_roll_call', evidence: undefined };
}

/** Answers "which children are unaccounted for?" for one event, counting each student once. */
export function tallyStudents(
  activeStudents: readonly RosterStudent[],
  rollCalls: readonly RollCall[],
  sightings: readonly Sighting[],
): StudentTally {
  const observations = groupBy(listObservations(rollCalls, sightings), (item) => item.studentId);
  const rosterIds = new Set(rollCalls.flatMap(({ roster }) => roster.map(({ id }) => id)));
  const classify = (student: RosterStudent): TallyEntry =>
    classifyStudent(student, observations[student.id] ?? [], rosterIds.has(student.id));
  const entriesById = new Map(activeStudents.map((student) => [student.id, classify(student)]));

  // A child who was reported missing stays in the tally even if their record is deactivated.
  for (const { roster, removed_students } of sortBy(rollCalls, ['id'])) {
    for (const student of [...roster, ...removed_students]) {
      const wasMissing = observations[student.id]?.some(({ mark }) => mark === 'missing');
      if (wasMissing && !entriesById.has(student.id))
        entriesById.set(student.id, classify(student));
    }
  }

  const entries: StudentTally['entries'] = {
    present: [],
    absent: [],
    found: [],
    missing: [],
    unconfirmed: [],
    waiting: [],
    no_roll_call: [],
  };
  for (const entry of entriesById.values()) entries[entry.state].push(entry);
  const accountedCount = entries.present.length + entries.absent.length + entries.found.length;
  return { totalCount: entriesById.size, accountedCount, entries };
}
