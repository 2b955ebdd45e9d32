import Papa from 'papaparse';
import { ACTION_LABELS } from '../../../../domain/actions/actionType';
import {
  getDurationMs,
  getEveryoneAccountedMs,
  type DrillLog,
  type LogEntry,
  type ReportSummary,
  type SchoolLog,
} from '../../../../domain/reports/drillLog';
import { measureYearProgress } from '../../../../domain/reports/drillTargets';
import { listDrillTrends, TREND_LABELS } from '../../../../domain/reports/drillTrend';
import { formatSchoolYear } from '../../../../domain/reports/schoolYear';
import { getRecordLabel } from './entryText';

const COLUMNS = [
  'School',
  'School year',
  'Row',
  'Type',
  'Reason',
  'Status',
  'Date',
  'Start time',
  'Timezone',
  'Duration (s)',
  'Staff',
  'Staff reached',
  'Staff counted',
  'Students',
  'Students counted',
  'Late roll calls',
  'First response (s)',
  'All staff (s)',
  'All students (s)',
  'Everyone (s)',
  'Target',
  'Done',
  'Still due',
  'Conditions',
  'Problems met',
  'Follow-ups',
] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Papa Parse's default pattern misses a formula that is followed by a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function toSeconds(durationMs: number | null): number | null {
  return durationMs === null ? null : Math.floor(durationMs / 1000);
}

function getMeasuredFields(report: ReportSummary): Row {
  const { staff, students, roll_calls } = report;
  return {
    Timezone: report.timezone,
    Staff: staff.total_count,
    'Staff reached': staff.reached_count,
    'Staff counted': staff.responded_count,
    Students: students.total_count,
    'Students counted': students.accounted_count,
    'Late roll calls': roll_calls.late_count,
    'First response (s)': toSeconds(staff.first_response_ms),
    'All staff (s)': toSeconds(staff.all_accounted_ms),
    'All students (s)': toSeconds(students.all_accounted_ms),
    'Everyone (s)': toSeconds(getEveryoneAccountedMs(report)),
  };
}

function buildDrillRow(drill: LogEntry, timezone: string): Row {
  return {
    Row: 'Drill',
    Type: ACTION_LABELS[drill.type],
    Reason: drill.reason,
    Status: getRecordLabel(drill),
    Date: drill.local_date,
    'Start time': drill.local_time,
    'Duration (s)': toSeconds(getDurationMs(drill)),
    ...(drill.source === 'app'
      ? getMeasuredFields(drill.report)
      : {
          Timezone: timezone,
          'Staff counted': drill.staff_count,
          'Students counted': drill.student_count,
        }),
    Conditions: drill.conditions,
    'Problems met': drill.problems,
    'Follow-ups': drill.follow_ups,
  };
}

function listSchoolRows(log: DrillLog, { school, drills }: SchoolLog): Row[] {
  const drillRows = drills.map((drill) => buildDrillRow(drill, school.timezone));
  const targetRows = measureYearProgress(log.targets, drills).targets.map((target): Row => ({
    Row: 'Target',
    Type: ACTION_LABELS[target.type],
    Reason: target.reason,
    Target: target.count,
    Done: target.doneCount,
    'Still due': target.dueCount,
  }));
  const trendRows = listDrillTrends(drills).map(({ type, direction, description }): Row => ({
    Row: 'Trend',
    Type: ACTION_LABELS[type],
    Status: `${TREND_LABELS[direction]}. ${description}`,
  }));
  return [...drillRows, ...targetRows, ...trendRows].map((row) => ({
    ...row,
    School: school.name,
    'School year': formatSchoolYear(log.school_year),
  }));
}

export function buildLogCsv(log: DrillLog): string {
  const data = log.schools.flatMap((schoolLog) => listSchoolRows(log, schoolLog));
  const csv = Papa.unparse({ fields: [...COLUMNS], data }, { escapeFormulae: FORMULA_PREFIX });
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  return `${Papa.BYTE_ORDER_MARK}${csv}`;
}
