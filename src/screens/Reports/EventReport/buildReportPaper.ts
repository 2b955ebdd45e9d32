import { ACTION_LABELS } from '../../../../domain/actions/actionType';
import {
  getReportedName,
  isSignedOff,
  NOTE_FIELDS,
  NOTE_LABELS,
  type EventReport,
  type ReportView,
} from '../../../../domain/reports/eventReport';
import {
  formatLocalDate,
  formatTimestamp,
  getLocalDate,
} from '../../../../domain/reports/localTime';
import { formatShare } from '../../../../domain/text';
import {
  type Block,
  type Cell,
  type Chart,
  type PaperDocument,
  type Section,
} from '../paper/paperDocument';
import { listCountFacts, listEventFacts, listTimeFacts } from './reportFacts';
import { buildClassTable, buildHelpCallTable, buildTimelineTable } from './reportTables';

function buildChart(report: EventReport): Block {
  const allSeries: Chart['series'] = [
    { label: 'Staff', totalCount: report.staff.total_count, progress: report.staff_progress },
    {
      label: 'Students',
      totalCount: report.students.total_count,
      progress: report.student_progress,
    },
  ];
  const series = allSeries.filter(({ totalCount }) => totalCount > 0);
  const results = series.map(
    ({ label, totalCount, progress }) =>
      `${label}: ${formatShare(progress.at(-1)?.count ?? 0, totalCount)}.`,
  );
  const description = ['Chart of the share accounted for over time.', ...results].join(' ');
  const endedMs = report.ended_at - report.activated_at;
  return { kind: 'chart', chart: { description, endedMs, series } };
}

function listNoteSections({ review }: EventReport): Section[] {
  return NOTE_FIELDS.filter((field) => review[field] !== '').map((field) => ({
    title: NOTE_LABELS[field],
    blocks: [{ kind: 'text', text: review[field] }],
  }));
}

function describeSignature(view: ReportView): Cell {
  const { signature, timezone } = view.report;
  if (!signature) return { text: '', detail: 'Not signed off' };
  const text = getReportedName(view, signature.account_id);
  const detail = `Signed off ${formatTimestamp(signature.signed_at, timezone)}`;
  if (isSignedOff(view.report)) return { text, detail };
  return { text, detail: `${detail}. The report has changed since.`, isFlagged: true };
}

function buildFootnote({ timezone, delayed_baseline_at }: EventReport): string {
  const baselineText =
    delayed_baseline_at === null
      ? 'when the event ended'
      : `on ${formatTimestamp(delayed_baseline_at, timezone)}`;
  return `Times are in ${timezone}. Durations are minutes and seconds from the start. Staff and students are those listed ${baselineText}.`;
}

export function buildReportPaper(view: ReportView): PaperDocument {
  const { report } = view;
  const dateText = formatLocalDate(getLocalDate(report.activated_at, report.timezone));
  return {
    title: report.school_name,
    subtitle: `${ACTION_LABELS[report.type]} report, ${dateText}`,
    isDrill: report.is_drill,
    sections: [
      { title: 'Event', blocks: [{ kind: 'facts', facts: listEventFacts(view) }] },
      {
        title: 'Time to account for everyone',
        blocks: [{ kind: 'highlights', facts: listTimeFacts(report) }, buildChart(report)],
      },
      { title: 'Counts', blocks: [{ kind: 'facts', facts: listCountFacts(view) }] },
      { title: 'Calls for help', blocks: [buildHelpCallTable(view)] },
      { title: 'Timeline', blocks: [buildTimelineTable(view)] },
      { title: 'Roll calls', blocks: [buildClassTable(view)] },
      {
        title: 'Procedure shown',
        blocks: [{ kind: 'text', text: report.procedure_text || 'None.' }],
      },
      ...listNoteSections(report),
    ],
    signature: describeSignature(view),
    footnote: buildFootnote(report),
  };
}
