import { sortBy } from 'es-toolkit';
import { formatEventTitle } from '../events/event';
import { getReportedName, type ReportView } from './eventReport';

interface TimelineItem {
  time: number;
  text: string;
}

/** What happened in an event, oldest first. */
export function buildTimeline(view: ReportView): TimelineItem[] {
  const { report } = view;
  const items: TimelineItem[] = [];
  const getName = (accountId: string | null): string => getReportedName(view, accountId);

  function addItemAt(time: number | null, text: string): void {
    if (time !== null && time >= report.activated_at) items.push({ time, text });
  }

  function addItemAfter(elapsedMs: number | null, text: string): void {
    if (elapsedMs !== null) addItemAt(report.activated_at + elapsedMs, text);
  }

  addItemAfter(0, `${getName(report.started_by)} started the ${formatEventTitle(report)}`);
  if (report.alarm_count > 1) {
    addItemAt(report.last_alarm_at, `${getName(report.last_alarm_by)} alerted everyone again`);
  }
  addItemAt(report.mistake_flagged_at, 'Flagged as a possible mistake');
  addItemAt(report.pinned_at, 'Pinned instruction last changed');
  addItemAfter(report.staff.first_response_ms, 'First staff response');
  addItemAfter(report.roll_calls.started_ms, 'Roll call started');
  for (const call of view.help_calls) {
    addItemAt(call.created_at, `${getName(call.caller_id)} called for help`);
    addItemAt(call.taken_at, `${getName(call.taken_by)} took a call for help`);
  }
  for (const { class_name, submitted_ms, is_late } of report.classes) {
    if (is_late) addItemAfter(submitted_ms, `Late roll call from ${class_name}`);
  }
  addItemAfter(report.staff.all_accounted_ms, 'All staff accounted for');
  addItemAfter(report.students.all_accounted_ms, 'All students accounted for');
  addItemAt(report.ended_at, `${getName(report.ended_by)} ended it`);
  return sortBy(items, ['time']);
}
