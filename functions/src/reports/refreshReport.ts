import { isEqual } from 'es-toolkit';
import { eventsCollection } from '../../../domain/events/event';
import {
  EMPTY_REVIEW,
  endedEventSchema,
  eventReportsCollection,
  type EndedEvent,
  type EventReport,
  type StudentResults,
} from '../../../domain/reports/eventReport';
import { getLocalDate } from '../../../domain/reports/localTime';
import { measureStudents } from '../../../domain/reports/measureStudents';
import { getSchoolYear } from '../../../domain/reports/schoolYear';
import { rollCallsCollection } from '../../../domain/rollCalls/rollCall';
import { sightingsCollection } from '../../../domain/rollCalls/sighting';
import { retryOnConflict } from '../core/conflicts';
import type { Batch, Database, Versioned } from '../core/database';
import type { ServerServices } from '../core/services';
import { captureBaseline, reportBaselinesCollection, type Baseline } from './baseline';
import { pendingReportsCollection } from './pendingReport';

async function loadStudentResults(
  db: Database,
  event: EndedEvent,
  baseline: Baseline,
): Promise<StudentResults> {
  const [rollCalls, sightings] = await Promise.all([
    db.find(rollCallsCollection, { event_id: event.id }),
    db.find(sightingsCollection, { event_id: event.id }),
  ]);
  return measureStudents(event, baseline, rollCalls, sightings);
}

async function writeNewReport(
  services: ServerServices,
  batch: Batch,
  eventId: string,
): Promise<EventReport> {
  const stored = await services.db.getVersioned(eventsCollection, eventId);
  const event = endedEventSchema.parse(stored?.data);
  const baseline = await captureBaseline(services, event, stored?.unchanged.lastUpdateTime);
  const report: EventReport = {
    ...event,
    ...baseline.report_fields,
    ...(await loadStudentResults(services.db, event, baseline)),
    school_year: getSchoolYear(getLocalDate(event.activated_at, baseline.report_fields.timezone)),
    review: { ...EMPTY_REVIEW, reason: event.details.reason },
    revision: 1,
    signature: null,
  };
  batch.create(reportBaselinesCollection, baseline).create(eventReportsCollection, report);
  return report;
}

async function writeLateResults(
  db: Database,
  batch: Batch,
  { data: report, unchanged }: Versioned<EventReport>,
): Promise<EventReport> {
  const baseline = await db.get(reportBaselinesCollection, report.id);
  if (!baseline) throw new Error(`Report ${report.id} has no baseline.`);
  const results = await loadStudentResults(db, report, baseline);
  if (isEqual({ ...report, ...results }, report)) return report;
  const changes = { ...results, revision: report.revision + 1 };
  batch.update(eventReportsCollection, report.id, changes, unchanged);
  return { ...report, ...changes };
}

/** A submission that raced the end saw an active event, so it wrote no pending report. */
async function hasUncountedSubmission(db: Database, report: EventReport): Promise<boolean> {
  const { total_count, submitted_count } = report.roll_calls;
  if (submitted_count === total_count) return false;
  const submitted = db.buildQuery(rollCallsCollection, { event_id: report.id, state: 'submitted' });
  return (await submitted.count().get()).data().count > submitted_count;
}

/** Returns the report of the ended event `eventId`, after writing whatever it still lacks. */
export function refreshReport(services: ServerServices, eventId: string): Promise<EventReport> {
  const { db } = services;
  return retryOnConflict(async () => {
    // In this order: a concurrent refresh deletes pending reports as it updates the report.
    const pendingReports = await db.find(pendingReportsCollection, { event_id: eventId });
    const stored = await db.getVersioned(eventReportsCollection, eventId);
    if (stored && pendingReports.length === 0 && !(await hasUncountedSubmission(db, stored.data))) {
      return stored.data;
    }
    const batch = db.createBatch();
    const report = stored
      ? await writeLateResults(db, batch, stored)
      : await writeNewReport(services, batch, eventId);
    for (const { id } of pendingReports) batch.delete(pendingReportsCollection, id);
    await batch.commit();
    return report;
  });
}
