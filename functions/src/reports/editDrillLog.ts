import { drillTargetsCollection } from '../../../domain/reports/drillTargets';
import { getLocalDate, getLocalTime } from '../../../domain/reports/localTime';
import { manualDrillsCollection } from '../../../domain/reports/manualDrill';
import type { ReportRequest } from '../../../domain/reports/reportsCallable';
import { getSchoolYear } from '../../../domain/reports/schoolYear';
import type { School } from '../../../domain/schools/school';
import type { CallerContext } from '../core/callable';
import { createAccessRefusal, createRefusal } from '../core/refusal';
import { loadSchool } from '../schools/loadSchool';

export async function saveTargets(
  { db, caller: { district_id } }: CallerContext,
  request: ReportRequest<'saveTargets'>,
): Promise<void> {
  const yearTargets = { ...request, id: `${district_id}_${request.school_year}`, district_id };
  await db.createBatch().set(drillTargetsCollection, yearTargets).commit();
}

/** Refuses a `drill_id` that belongs to a school other than `school_id`. */
async function loadDrillSchool(
  context: CallerContext,
  { drill_id, school_id }: ReportRequest<'deleteManualDrill'>,
): Promise<School> {
  const school = await loadSchool(context, school_id);
  const drill = await context.db.get(manualDrillsCollection, drill_id);
  if (drill && drill.school_id !== school.id) throw createAccessRefusal();
  return school;
}

export async function saveManualDrill(
  context: CallerContext,
  request: ReportRequest<'saveManualDrill'>,
): Promise<void> {
  const { drill_id, ...fields } = request;
  const { district_id, timezone } = await loadDrillSchool(context, request);
  const now = context.getTime();
  const localNow = `${getLocalDate(now, timezone)}T${getLocalTime(now, timezone)}`;
  if (`${fields.local_date}T${fields.local_time}` > localNow) {
    throw createRefusal(
      'invalid-argument',
      'That date and time are still to come. Add a drill after it is held.',
    );
  }
  const batch = context.db.createBatch().set(manualDrillsCollection, {
    ...fields,
    id: drill_id,
    district_id,
    school_year: getSchoolYear(fields.local_date),
    entered_by: context.caller.id,
    entered_at: now,
  });
  await batch.commit();
}

export async function deleteManualDrill(
  context: CallerContext,
  request: ReportRequest<'deleteManualDrill'>,
): Promise<void> {
  await loadDrillSchool(context, request);
  await context.db.createBatch().delete(manualDrillsCollection, request.drill_id).commit();
}
