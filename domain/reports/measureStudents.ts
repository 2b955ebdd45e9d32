import { minBy, uniqBy } from 'es-toolkit';
import { countMarks } from '../rollCalls/marks';
import { listObservations } from '../rollCalls/observations';
import type { RollCall } from '../rollCalls/rollCall';
import type { RosterStudent } from '../rollCalls/rosterStudent';
import type { Sighting } from '../rollCalls/sighting';
import { tallyStudents, type StudentState, type TallyEntry } from '../rollCalls/studentTally';
import { sortByName } from '../text';
import type { ClassResult, EndedEvent, StudentResults } from './eventReport';
import { buildProgress, findCompletionTime } from './progress';

/** The school's students when the event ended. */
interface StudentBaseline {
  student_ids: readonly string[];
  /** By roll call id. The roster of an open roll call keeps following its class. */
  open_roster_sizes: Record<string, number>;
}

function createAnonymousStudent(id: string): RosterStudent {
  return { id, first_name: '', last_name: '', grade: null, source_id: null };
}

function measureClass(
  event: EndedEvent,
  rollCall: RollCall,
  baseline: StudentBaseline,
  studentIds: ReadonlySet<string>,
): ClassResult {
  const { id, class_name, period, assigned_to, marks, submitted_at } = rollCall;
  const roster = rollCall.roster.filter((student) => studentIds.has(student.id));
  return {
    class_name,
    period,
    assigned_to,
    student_count: baseline.open_roster_sizes[id] ?? roster.length,
    mark_counts: {
      present: countMarks(roster, marks, 'present'),
      absent: countMarks(roster, marks, 'absent'),
      missing: countMarks(roster, marks, 'missing'),
      with_other: countMarks(roster, marks, 'with_other'),
    },
    submitted_ms: submitted_at === null ? null : submitted_at - event.activated_at,
    is_late: rollCall.is_late,
  };
}

export function measureStudents(
  event: EndedEvent,
  baseline: StudentBaseline,
  rollCalls: readonly RollCall[],
  sightings: readonly Sighting[],
): StudentResults {
  const observations = listObservations(rollCalls, sightings);
  const firstReportTimes = new Map(
    uniqBy(observations, (item) => item.studentId).map((item) => [item.studentId, item.reportedAt]),
  );
  // As in the live tally, a student reported missing counts even if deactivated during the event.
  const missingIds = observations
    .filter(({ mark, reportedAt }) => mark === 'missing' && reportedAt <= event.ended_at)
    .map(({ studentId }) => studentId);
  const studentIds = new Set([...baseline.student_ids, ...missingIds]);
  const tally = tallyStudents([...studentIds].map(createAnonymousStudent), rollCalls, sightings);

  function listEntries(...states: StudentState[]): TallyEntry[] {
    const entries = states.flatMap((state) => tally.entries[state]);
    return entries.filter(({ student }) => studentIds.has(student.id));
  }

  const accountedTimes = listEntries('present', 'absent', 'found').flatMap(
    ({ student, state, evidence }) =>
      (state === 'found' ? evidence?.reportedAt : firstReportTimes.get(student.id)) ?? [],
  );
  const progress = buildProgress(accountedTimes.map((time) => time - event.activated_at));
  const firstRollCall = minBy(rollCalls, (rollCall) => rollCall.created_at);
  return {
    students: {
      total_count: studentIds.size,
      accounted_count: accountedTimes.length,
      late_count: accountedTimes.filter((time) => time > event.ended_at).length,
      absent_count: listEntries('absent').length,
      missing_count: listEntries('missing').length,
      unconfirmed_count: listEntries('unconfirmed').length,
      all_accounted_ms: findCompletionTime(progress, studentIds.size),
    },
    roll_calls: {
      total_count: rollCalls.length,
      submitted_count: rollCalls.filter((rollCall) => rollCall.state === 'submitted').length,
      late_count: rollCalls.filter((rollCall) => rollCall.is_late).length,
      started_ms: firstRollCall ? firstRollCall.created_at - event.activated_at : null,
    },
    student_progress: progress,
    classes: sortByName(rollCalls, (rollCall) => rollCall.class_name).map((rollCall) =>
      measureClass(event, rollCall, baseline, studentIds),
    ),
  };
}
