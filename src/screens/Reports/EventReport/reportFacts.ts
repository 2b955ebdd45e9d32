import { ACTION_LABELS } from '../../../../domain/actions/actionType';
import { OUTCOME_LABELS } from '../../../../domain/events/event';
import { formatEventDetails } from '../../../../domain/events/eventDetails';
import { wasRollCallSkipped } from '../../../../domain/reports/drillLog';
import {
  getReportedName,
  type EventReport,
  type ReportView,
} from '../../../../domain/reports/eventReport';
import { formatTimestamp } from '../../../../domain/reports/localTime';
import { formatShare } from '../../../../domain/text';
import { formatElapsed } from '../../../../domain/time';
import { formatCounts, type Cell, type Fact } from '../paper/paperDocument';

export function listEventFacts(view: ReportView): Fact[] {
  const { report } = view;
  return [
    {
      label: 'Action',
      text: `${ACTION_LABELS[report.type]}, ${report.is_drill ? 'drill' : 'real event'}`,
      detail: formatEventDetails({ ...report.details, reason: report.review.reason }),
    },
    {
      label: 'Outcome',
      text: OUTCOME_LABELS[report.outcome],
      detail: `Lasted ${formatElapsed(report.ended_at - report.activated_at)}`,
    },
    {
      label: 'Started by',
      text: getReportedName(view, report.started_by),
      detail: formatTimestamp(report.activated_at, report.timezone),
    },
    {
      label: 'Ended by',
      text: getReportedName(view, report.ended_by),
      detail: formatTimestamp(report.ended_at, report.timezone),
    },
  ];
}

function describeElapsed(elapsedMs: number | null, shortfall?: string): Cell {
  if (elapsedMs === null) return { text: 'Never', detail: shortfall, isFlagged: true };
  return { text: formatElapsed(elapsedMs) };
}

function describeAllStudents(report: EventReport): Cell {
  const { total_count, accounted_count, late_count, all_accounted_ms } = report.students;
  if (total_count === 0) return { text: '–', detail: 'No roster' };
  if (wasRollCallSkipped(report)) return describeElapsed(null, 'No roll call');
  if (all_accounted_ms !== null && late_count > 0) {
    return { text: formatElapsed(all_accounted_ms), detail: 'After the end', isFlagged: true };
  }
  return describeElapsed(
    all_accounted_ms,
    formatCounts({ 'not counted': total_count - accounted_count }),
  );
}

export function listTimeFacts(report: EventReport): Fact[] {
  const { first_response_ms, all_accounted_ms, total_count, responded_count } = report.staff;
  const staffShortfall = formatCounts({ 'no response': total_count - responded_count });
  return [
    { label: 'First response', ...describeElapsed(first_response_ms) },
    { label: 'All staff', ...describeElapsed(all_accounted_ms, staffShortfall) },
    { label: 'All students', ...describeAllStudents(report) },
  ];
}

export function listCountFacts({ report, help_calls }: ReportView): Fact[] {
  const { staff, students, roll_calls } = report;
  const seenText = `${staff.seen_count} saw it in the app`;
  const takenCount = help_calls.filter((call) => call.taken_by !== null).length;
  const markedCount =
    students.accounted_count + students.missing_count + students.unconfirmed_count;
  return [
    {
      label: 'Staff reached',
      text: formatShare(staff.reached_count, staff.total_count),
      detail: report.audience === 'team' ? `Sent to the response team · ${seenText}` : seenText,
    },
    {
      label: 'Staff responding',
      text: formatShare(staff.responded_count, staff.total_count),
      detail: formatCounts({
        safe: staff.responded_count - staff.need_help_count,
        'needing help at the end': staff.need_help_count,
      }),
    },
    {
      label: 'Students counted',
      text: formatShare(students.accounted_count, students.total_count),
      detail: formatCounts({
        absent: students.absent_count,
        'after the end': students.late_count,
        missing: students.missing_count,
        'with other staff, unconfirmed': students.unconfirmed_count,
        'not marked': students.total_count - markedCount,
      }),
    },
    {
      label: 'Roll calls in',
      text: formatShare(roll_calls.submitted_count, roll_calls.total_count),
      detail: formatCounts({ late: roll_calls.late_count }),
    },
    {
      label: 'Calls for help',
      text: String(help_calls.length),
      detail: formatCounts({ taken: takenCount, 'not taken': help_calls.length - takenCount }),
    },
    { label: 'Messages sent', text: report.message_count.toLocaleString('en-US') },
  ];
}
