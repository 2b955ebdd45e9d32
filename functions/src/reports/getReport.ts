import { compact, pick, sortBy, uniq } from 'es-toolkit';
import { directoryCollection, getStaffName } from '../../../domain/accounts/directory';
import { helpCallsCollection } from '../../../domain/help/helpCall';
import type { EventReport, ReportedCall, ReportView } from '../../../domain/reports/eventReport';
import type { ReportRequest } from '../../../domain/reports/reportsCallable';
import type { CallerContext } from '../core/callable';
import type { Database } from '../core/database';
import { createRefusal } from '../core/refusal';
import { loadEvent } from '../events/loadEvent';
import { loadTargets } from './loadTargets';
import { refreshReport } from './refreshReport';

/** Reads the current report of an event at a school that the caller takes part in. */
export async function loadReport(context: CallerContext, eventId: string): Promise<EventReport> {
  const { data: event } = await loadEvent(context, eventId);
  if (event.state !== 'ended') {
    throw createRefusal('failed-precondition', 'Only an event that has ended has a report.');
  }
  return refreshReport(context, eventId);
}

/**
 * Calls are not copied into the report, since one can be recorded or taken after the end. Those of
 * an event that this one was changed from count if they were open while this one was active.
 */
async function loadHelpCalls(db: Database, report: EventReport): Promise<ReportedCall[]> {
  const eventIds = [report.id, ...report.changed_from_ids];
  const allCalls = await db.runQuery(
    db.getCollection(helpCallsCollection).where('event_id', 'in', eventIds),
  );
  const calls = allCalls.filter(
    ({ event_id, created_at, closed_at }) =>
      event_id === report.id ||
      (created_at <= report.ended_at && (closed_at ?? Infinity) > report.activated_at),
  );
  return sortBy(calls, ['created_at']).map((call) =>
    pick(call, ['caller_id', 'created_at', 'taken_by', 'taken_at', 'closed_at']),
  );
}

async function loadStaffNames(db: Database, ids: string[]): Promise<Record<string, string>> {
  const entries = await db.getMany(directoryCollection, ids);
  return Object.fromEntries(ids.map((id, index) => [id, getStaffName(entries[index])]));
}

export async function getReport(
  context: CallerContext,
  { event_id }: ReportRequest<'getReport'>,
): Promise<ReportView> {
  const report = await loadReport(context, event_id);
  const [help_calls, targets] = await Promise.all([
    loadHelpCalls(context.db, report),
    loadTargets(context.db, report.district_id, report.school_year),
  ]);
  const accountIds = compact([
    report.started_by,
    report.ended_by,
    report.last_alarm_by,
    report.signature?.account_id,
    ...report.classes.map((classResult) => classResult.assigned_to),
    ...help_calls.flatMap((call) => [call.caller_id, call.taken_by]),
  ]);
  const staff_names = await loadStaffNames(context.db, uniq(accountIds));
  return { report, help_calls, staff_names, targets };
}
