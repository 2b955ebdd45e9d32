import {
  getReportedName,
  type ClassResult,
  type ReportedCall,
  type ReportView,
} from '../../../../domain/reports/eventReport';
import {
  formatLocalDate,
  formatTimeWithSeconds,
  getLocalDate,
} from '../../../../domain/reports/localTime';
import { buildTimeline } from '../../../../domain/reports/timeline';
import { formatPeriod } from '../../../../domain/rollCalls/rollCall';
import { formatCount, joinDetails } from '../../../../domain/text';
import { formatElapsed } from '../../../../domain/time';
import { createTableBlock, formatCounts, type Block, type Cell } from '../paper/paperDocument';

/** The time of day, with the date if that is not the one on which the event started. */
function createTimeCell({ report }: ReportView, time: number): Cell {
  const localDate = getLocalDate(time, report.timezone);
  const isStartDate = localDate === getLocalDate(report.activated_at, report.timezone);
  return {
    text: formatTimeWithSeconds(time, report.timezone),
    detail: isStartDate ? undefined : formatLocalDate(localDate),
  };
}

export function buildTimelineTable(view: ReportView): Block {
  const rows = buildTimeline(view).map(({ time, text }) => [
    createTimeCell(view, time),
    { text: formatElapsed(time - view.report.activated_at) },
    { text },
  ]);
  return createTableBlock({ Time: 35, After: 19, 'What happened': 46 }, rows);
}

function describeTaker(view: ReportView, { taken_by, taken_at, created_at }: ReportedCall): Cell {
  if (taken_by === null || taken_at === null) return { text: 'Nobody', isFlagged: true };
  return {
    text: getReportedName(view, taken_by),
    detail: `${formatElapsed(taken_at - created_at)} later`,
  };
}

export function buildHelpCallTable(view: ReportView): Block {
  const rows = view.help_calls.map((call) => [
    {
      text: getReportedName(view, call.caller_id),
      detail: formatTimeWithSeconds(call.created_at, view.report.timezone),
    },
    describeTaker(view, call),
    call.closed_at === null
      ? { text: 'Not closed', isFlagged: true }
      : createTimeCell(view, call.closed_at),
  ]);
  return createTableBlock(
    { Caller: 35, 'Taken by': 30, Closed: 35 },
    rows,
    'Nobody called for help.',
  );
}

function describeSubmission({ submitted_ms, is_late }: ClassResult): Cell {
  if (submitted_ms === null) return { text: 'Not in', isFlagged: true };
  const elapsedText = formatElapsed(submitted_ms);
  return is_late ? { text: `Late, ${elapsedText}`, isFlagged: true } : { text: elapsedText };
}

export function buildClassTable(view: ReportView): Block {
  const rows = view.report.classes.map((classResult) => {
    const { class_name, period, assigned_to, student_count, mark_counts } = classResult;
    const { present, absent, missing, with_other } = mark_counts;
    return [
      {
        text: joinDetails(class_name, period && formatPeriod(period)),
        detail: getReportedName(view, assigned_to),
      },
      {
        text: formatCount(student_count, 'student'),
        detail: formatCounts({ present, absent, missing, 'with other staff': with_other }),
      },
      describeSubmission(classResult),
    ];
  });
  return createTableBlock(
    { Class: 39, Marks: 34, Received: 27 },
    rows,
    'No roll call was started.',
  );
}
