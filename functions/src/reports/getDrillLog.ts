import { partition, sortBy, uniq } from 'es-toolkit';
import type { VisibleScope } from '../../../domain/accounts/permissions';
import { defineCollection, parseDocument } from '../../../domain/collection';
import {
  createReportEntry,
  isCountedDrill,
  reportSummarySchema,
  type DrillLog,
  type LogEntry,
  type SchoolLog,
} from '../../../domain/reports/drillLog';
import { eventReportsCollection } from '../../../domain/reports/eventReport';
import { manualDrillsCollection } from '../../../domain/reports/manualDrill';
import type { ReportRequest } from '../../../domain/reports/reportsCallable';
import { districtsCollection, type School } from '../../../domain/schools/school';
import { sortByName } from '../../../domain/text';
import type { CallerContext } from '../core/callable';
import { createAccessRefusal } from '../core/refusal';
import type { ServerServices } from '../core/services';
import { loadSchools } from '../schools/loadSchool';
import { loadTargets } from './loadTargets';
import { pendingReportsCollection } from './pendingReport';
import { refreshReport } from './refreshReport';

const summariesCollection = defineCollection(eventReportsCollection.name, reportSummarySchema);

async function loadEntries(
  services: ServerServices,
  scope: VisibleScope,
  schoolYear: number,
): Promise<LogEntry[]> {
  const { db } = services;
  const pendingReports = await db.find(pendingReportsCollection, scope);
  const pendingEventIds = uniq(pendingReports.map((pending) => pending.event_id));
  await Promise.all(pendingEventIds.map((eventId) => refreshReport(services, eventId)));

  const filters = { ...scope, school_year: schoolYear };
  const [reports, manualDrills] = await Promise.all([
    db
      .buildQuery(
        eventReportsCollection,
        scope.school_id ? filters : { ...filters, is_drill: true },
      )
      .select(...Object.keys(reportSummarySchema.shape))
      .withConverter(null)
      .get(),
    db.find(manualDrillsCollection, filters),
  ]);
  const summaries = reports.docs.map((snapshot) =>
    parseDocument(summariesCollection, snapshot.id, snapshot.data()),
  );
  const entries = [
    ...sortBy(summaries, ['activated_at']).map(createReportEntry),
    ...manualDrills.map((drill): LogEntry => ({ ...drill, source: 'manual' })),
  ];
  return sortBy(entries, ['local_date', 'local_time']);
}

function buildSchoolLog(school: School, entries: LogEntry[]): SchoolLog {
  const schoolEntries = entries.filter((entry) => entry.school_id === school.id);
  const [drills, uncounted] = partition(schoolEntries, isCountedDrill);
  return { school, drills, uncounted };
}

export async function getDrillLog(
  context: CallerContext,
  { school_id, school_year }: ReportRequest<'getDrillLog'>,
): Promise<DrillLog> {
  const { district_id } = context.caller;
  const schools = await loadSchools(context, school_id);
  const subject = school_id ? schools[0] : await context.db.get(districtsCollection, district_id);
  if (!subject) throw createAccessRefusal();
  const [targets, entries] = await Promise.all([
    loadTargets(context.db, district_id, school_year),
    loadEntries(context, school_id ? { district_id, school_id } : { district_id }, school_year),
  ]);
  const schoolLogs = sortByName(schools, (school) => school.name)
    .map((school) => buildSchoolLog(school, entries))
    .filter(({ school, drills }) => school.active || drills.length > 0 || school.id === school_id);
  return { school_id, name: subject.name, school_year, targets, schools: schoolLogs };
}
