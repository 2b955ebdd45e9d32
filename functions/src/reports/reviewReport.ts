import { isEqual } from 'es-toolkit';
import {
  eventReportsCollection,
  isSignedOff,
  type EventReport,
} from '../../../domain/reports/eventReport';
import type { ReportRequest } from '../../../domain/reports/reportsCallable';
import type { CallerContext } from '../core/callable';
import { createRefusal, requireInScope } from '../core/refusal';
import { loadReport } from './getReport';

async function updateReport(
  context: CallerContext,
  eventId: string,
  getChanges: (report: EventReport) => Partial<EventReport> | null,
): Promise<void> {
  const { id } = await loadReport(context, eventId);
  await context.db.runTransaction(async (transaction) => {
    const report = await transaction.get(eventReportsCollection, id);
    const changes = getChanges(requireInScope(context.caller, report));
    if (changes) transaction.update(eventReportsCollection, id, changes);
  });
}

export function saveReview(
  context: CallerContext,
  { event_id, review, previous_review }: ReportRequest<'saveReview'>,
): Promise<void> {
  return updateReport(context, event_id, (report) => {
    if (isEqual(report.review, review)) return null;
    if (!isEqual(report.review, previous_review)) {
      throw createRefusal(
        'failed-precondition',
        'Not saved: another administrator changed these notes. Read theirs, then save again.',
      );
    }
    return { review, revision: report.revision + 1 };
  });
}

export function signReport(
  context: CallerContext,
  { event_id, revision }: ReportRequest<'signReport'>,
): Promise<void> {
  const { caller, getTime } = context;
  return updateReport(context, event_id, (report) => {
    if (report.revision !== revision) {
      throw createRefusal(
        'failed-precondition',
        'This report changed while you were reading it. Read it again, then sign off.',
      );
    }
    if (isSignedOff(report)) return null;
    return { signature: { account_id: caller.id, signed_at: getTime(), revision } };
  });
}
