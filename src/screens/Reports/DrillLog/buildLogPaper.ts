import { ACTION_LABELS } from '../../../../domain/actions/actionType';
import {
  getDurationMs,
  type DrillLog,
  type LogEntry,
  type SchoolLog,
} from '../../../../domain/reports/drillLog';
import { formatDrillKind, measureYearProgress } from '../../../../domain/reports/drillTargets';
import {
  getOverallDirection,
  listDrillTrends,
  TREND_LABELS,
} from '../../../../domain/reports/drillTrend';
import { NOTE_FIELDS, NOTE_LABELS } from '../../../../domain/reports/eventReport';
import { formatLocalDate, formatLocalTime } from '../../../../domain/reports/localTime';
import { formatSchoolYear } from '../../../../domain/reports/schoolYear';
import { formatShare } from '../../../../domain/text';
import { formatElapsed } from '../../../../domain/time';
import {
  createTableBlock,
  type Cell,
  type PaperDocument,
  type Section,
} from '../paper/paperDocument';
import { describeAccounting, describeParticipants, getRecordLabel } from './entryText';

function createDueCell(dueCount: number): Cell {
  return { text: String(dueCount), isFlagged: dueCount > 0 };
}

function buildComparison({ schools, targets }: DrillLog): Section {
  const rows = schools.map(({ school, drills }) => [
    { text: school.name },
    { text: String(drills.length) },
    createDueCell(measureYearProgress(targets, drills).dueCount),
    { text: TREND_LABELS[getOverallDirection(drills)] },
  ]);
  const columns = { School: 46, 'Drills held': 16, 'Still due': 16, 'Time to account': 22 };
  return { title: 'All schools', blocks: [createTableBlock(columns, rows)] };
}

function buildDrillRow(drill: LogEntry): Cell[] {
  return [
    { text: formatLocalDate(drill.local_date), detail: formatLocalTime(drill.local_time) },
    { text: formatDrillKind(drill), detail: `Lasted ${formatElapsed(getDurationMs(drill))}` },
    {
      text: describeParticipants(drill),
      detail: drill.source === 'app' ? describeAccounting(drill.report) : undefined,
    },
    { text: getRecordLabel(drill) },
  ];
}

function listNoteRows(drill: LogEntry): Cell[][] {
  return NOTE_FIELDS.filter((field) => drill[field] !== '').map((field) => [
    { text: formatLocalDate(drill.local_date), detail: formatDrillKind(drill) },
    { text: NOTE_LABELS[field] },
    { text: drill[field] },
  ]);
}

function listSchoolSections(log: DrillLog, { school, drills }: SchoolLog): Section[] {
  const targetRows = measureYearProgress(log.targets, drills).targets.map((target) => [
    { text: formatDrillKind(target) },
    { text: formatShare(target.doneCount, target.count) },
    createDueCell(target.dueCount),
  ]);
  const trendRows = listDrillTrends(drills).map(({ type, direction, description }) => [
    { text: ACTION_LABELS[type] },
    { text: TREND_LABELS[direction] },
    { text: description },
  ]);
  const noteRows = drills.flatMap(listNoteRows);
  const blocksByTitle = {
    Targets: createTableBlock({ Drill: 50, Done: 25, 'Still due': 25 }, targetRows),
    'Time to account for everyone': createTableBlock(
      { Drill: 17, Trend: 23, Times: 60 },
      trendRows,
      'Not measured.',
    ),
    [`Drills, in ${school.timezone} time`]: createTableBlock(
      { Date: 17, Drill: 23, 'Who was counted': 39, Record: 21 },
      drills.map(buildDrillRow),
    ),
    ...(noteRows.length > 0 && {
      Notes: createTableBlock({ Drill: 20, Subject: 17, Note: 63 }, noteRows),
    }),
  };
  return Object.entries(blocksByTitle).map(([title, block]) => ({
    title: log.schools.length > 1 ? `${school.name}: ${title}` : title,
    blocks: [block],
  }));
}

export function buildLogPaper(log: DrillLog): PaperDocument {
  const schoolSections = log.schools.flatMap((schoolLog) => listSchoolSections(log, schoolLog));
  return {
    title: log.name,
    subtitle: `Drill log, ${formatSchoolYear(log.school_year)}`,
    isDrill: false,
    sections: log.school_id === null ? [buildComparison(log), ...schoolSections] : schoolSections,
    signature: { text: '', detail: 'Signature and date' },
    footnote:
      'The school year runs from July 1 to June 30. The district sets the targets. Real events, false alarms and cancelled starts are not counted. Durations are minutes and seconds.',
  };
}
