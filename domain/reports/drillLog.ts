import type { z } from 'zod';
import type { School } from '../schools/school';
import type { DrillKind, DrillTarget } from './drillTargets';
import { eventReportSchema, type Review } from './eventReport';
import { getLocalDate, getLocalTime } from './localTime';
import type { ManualDrill } from './manualDrill';

export const MANUAL_DRILL_LABEL = 'Held without the app';

/** The fields of a report that the log reads. Their size does not depend on that of the school. */
export const reportSummarySchema = eventReportSchema.pick({
  id: true,
  school_id: true,
  timezone: true,
  type: true,
  is_drill: true,
  outcome: true,
  activated_at: true,
  ended_at: true,
  staff: true,
  students: true,
  roll_calls: true,
  review: true,
  revision: true,
  signature: true,
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

interface LogEntryFields extends DrillKind, Review {
  id: string;
  school_id: string;
  local_date: string;
  local_time: string;
}

export type LogEntry =
  | (LogEntryFields & { source: 'app'; report: ReportSummary })
  | (ManualDrill & { source: 'manual' });

export interface SchoolLog {
  school: School;
  /** The drills that count toward targets, oldest first. */
  drills: LogEntry[];
  /** Real events, and drills that ended as a false alarm. A district's log omits real events. */
  uncounted: LogEntry[];
}

export interface DrillLog {
  /** Null in the log of a whole district. */
  school_id: string | null;
  /** The name of the school or of the district. */
  name: string;
  school_year: number;
  targets: DrillTarget[];
  schools: SchoolLog[];
}

export function createReportEntry(report: ReportSummary): LogEntry {
  return {
    ...report.review,
    source: 'app',
    id: report.id,
    school_id: report.school_id,
    type: report.type,
    local_date: getLocalDate(report.activated_at, report.timezone),
    local_time: getLocalTime(report.activated_at, report.timezone),
    report,
  };
}

export function isCountedDrill(entry: LogEntry): boolean {
  return entry.source === 'manual' || entry.report.outcome === 'drill_complete';
}

export function getDurationMs(entry: LogEntry): number {
  if (entry.source === 'manual') return entry.duration_minutes * 60_000;
  return entry.report.ended_at - entry.report.activated_at;
}

/** The time until all staff and all students were accounted for; null if they never were. */
export function getEveryoneAccountedMs({ staff, students }: ReportSummary): number | null {
  if (students.total_count === 0) return staff.all_accounted_ms;
  if (staff.all_accounted_ms === null || students.all_accounted_ms === null) return null;
  return Math.max(staff.all_accounted_ms, students.all_accounted_ms);
}

export function wasRollCallSkipped({ students, roll_calls }: ReportSummary): boolean {
  return students.accounted_count < students.total_count && roll_calls.total_count === 0;
}
