import { EMPTY_DETAILS } from '../events/eventDetails';
import { normalizeForSearch } from '../text';
import type { DrillLog } from './drillLog';
import { listKnownReasons, type DrillKind, type DrillTarget } from './drillTargets';
import { EMPTY_REVIEW, type EventReport, type ReportView } from './eventReport';

/** Matches no account, so it is shown as "A staff member". */
const REDACTED_ID = '';

/** Anyone can type a reason, and may name a student in it, so only listed ones are exported. */
function redactReason({ type, reason }: DrillKind, targets: readonly DrillTarget[]): string | null {
  if (reason === null) return null;
  const isMatch = (known: string): boolean =>
    normalizeForSearch(known) === normalizeForSearch(reason);
  return listKnownReasons(type, targets).find(isMatch) ?? 'Other';
}

/** Starting an Assistance, or alerting again, is a call for help. A caller may also end it. */
function redactCallers({ report, help_calls }: ReportView): EventReport {
  if (report.type !== 'assistance') return report;
  const callerIds = [report.started_by, ...help_calls.map((call) => call.caller_id)];
  // A replaced event is ended by the caller of the next one.
  const isEndedByCaller = report.outcome === 'replaced' || callerIds.includes(report.ended_by);
  return {
    ...report,
    started_by: REDACTED_ID,
    last_alarm_by: REDACTED_ID,
    ended_by: isEndedByCaller ? REDACTED_ID : report.ended_by,
  };
}

/** Removes what must not be posted: typed details, who called for help and, by default, notes. */
export function redactReport(view: ReportView, includesNotes: boolean): ReportView {
  const { type, review } = view.report;
  const reason = redactReason({ type, reason: review.reason }, view.targets);
  return {
    ...view,
    report: {
      ...redactCallers(view),
      details: EMPTY_DETAILS,
      review: { ...(includesNotes ? review : EMPTY_REVIEW), reason },
    },
    help_calls: view.help_calls.map((call) => ({ ...call, caller_id: null })),
  };
}

export function redactLog(log: DrillLog, includesNotes: boolean): DrillLog {
  const schools = log.schools.map(({ school, drills }) => ({
    school,
    drills: drills.map((drill) => ({
      ...drill,
      ...(includesNotes ? {} : EMPTY_REVIEW),
      reason: redactReason(drill, log.targets),
    })),
    uncounted: [],
  }));
  return { ...log, schools };
}
