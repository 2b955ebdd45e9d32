import {
  getEveryoneAccountedMs,
  MANUAL_DRILL_LABEL,
  wasRollCallSkipped,
  type LogEntry,
  type ReportSummary,
} from '../../../../domain/reports/drillLog';
import { isSignedOff } from '../../../../domain/reports/eventReport';
import { formatCount, formatShare } from '../../../../domain/text';
import { formatElapsed } from '../../../../domain/time';

export function describeParticipants(entry: LogEntry): string {
  if (entry.source === 'manual') {
    return `${entry.staff_count} staff · ${formatCount(entry.student_count, 'student')}`;
  }
  const { staff, students } = entry.report;
  const staffText = formatShare(staff.responded_count, staff.total_count);
  return `${staffText} staff · ${formatShare(students.accounted_count, students.total_count)} students`;
}

export function describeAccounting(report: ReportSummary): string {
  const elapsedMs = getEveryoneAccountedMs(report);
  if (elapsedMs !== null) return `Everyone accounted for in ${formatElapsed(elapsedMs)}`;
  return wasRollCallSkipped(report) ? 'No roll call' : 'Not everyone was accounted for';
}

export function getRecordLabel(entry: LogEntry): string {
  if (entry.source === 'manual') return MANUAL_DRILL_LABEL;
  if (isSignedOff(entry.report)) return 'Signed off';
  return entry.report.signature ? 'Changed since signed' : 'Not signed off';
}
