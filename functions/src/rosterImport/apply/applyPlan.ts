import { chunk, compact, partition, sortBy, uniq } from 'es-toolkit';
import type { ApplyRequest, ImportResult } from '../../../../domain/rosterImport/importCallables';
import { classGroupsCollection, studentsCollection } from '../../../../domain/schools/roster';
import type { CallerContext } from '../../core/callable';
import { isConflict } from '../../core/conflicts';
import { createRefusal } from '../../core/refusal';
import { refreshOpenRollCalls } from '../../rollCalls/refreshOpenRollCalls';
import { getProgressId, importProgressCollection } from '../importProgress';
import type { ImportPlan } from '../plan/planImport';
import type { PlannedRecord, SchoolRecord } from '../plan/plannedRecord';
import { loadActiveEventSchoolIds } from '../storedDistrict';
import { writeAccounts, writeDocuments } from './writeRecords';
import { writeSchools } from './writeSchools';

const BATCH_SIZE = 150;

function getSchoolIds({ before, after }: PlannedRecord<SchoolRecord>): string[] {
  return compact([before?.school_id, after.school_id]);
}

/** Writes records in batches, reports progress and skips the schools with an active event. */
class BatchedWriter {
  readonly writtenCounts = { added: 0, changed: 0, leaving: 0 };
  readonly skippedSchoolIds = new Set<string>();
  private doneCount = 0;

  constructor(
    private readonly context: CallerContext,
    private readonly progressId: string,
    private readonly totalCount: number,
  ) {}

  async writeAll<Doc extends SchoolRecord>(
    records: PlannedRecord<Doc>[],
    writeBatch: (batch: PlannedRecord<Doc>[]) => Promise<void>,
  ): Promise<void> {
    for (const batch of chunk(records, BATCH_SIZE)) {
      // Checked before every batch, since an event can start during an import.
      const [writable] = await Promise.all([this.skipActiveEvents(batch), this.reportProgress()]);
      await writeBatch(writable);
      for (const { type } of writable) if (type !== 'unchanged') this.writtenCounts[type] += 1;
      this.doneCount += batch.length;
    }
  }

  private async skipActiveEvents<Doc extends SchoolRecord>(
    records: PlannedRecord<Doc>[],
  ): Promise<PlannedRecord<Doc>[]> {
    const { db, caller } = this.context;
    const eventSchoolIds = await loadActiveEventSchoolIds(db, caller.district_id);
    const hasEvent = (schoolId: string): boolean => eventSchoolIds.has(schoolId);
    for (const id of records.flatMap(getSchoolIds).filter(hasEvent)) this.skippedSchoolIds.add(id);
    // A school stays skipped after its event ends, since later records refer to the skipped ones.
    const isSkipped = (schoolId: string): boolean => this.skippedSchoolIds.has(schoolId);
    return records.filter((record) => !getSchoolIds(record).some(isSkipped));
  }

  private reportProgress(): Promise<void> {
    const progress = {
      id: this.progressId,
      done_count: this.doneCount,
      total_count: this.totalCount,
    };
    return this.context.db.createBatch().set(importProgressCollection, progress).commit();
  }
}

export async function applyPlan(
  context: CallerContext,
  plan: ImportPlan,
  { import_id, timezones, confirmed_leaver_ids }: ApplyRequest,
): Promise<ImportResult> {
  const { db, caller } = context;
  const confirmedIds = new Set(confirmed_leaver_ids);
  const needsWrite = ({ type, after }: PlannedRecord<SchoolRecord>): boolean =>
    type === 'leaving' ? confirmedIds.has(after.id) : type !== 'unchanged';
  const staff = plan.staff.filter(needsWrite);
  const classes = plan.classes.filter(needsWrite);
  // By school, so that an interruption leaves at most one school's students half done.
  const students = sortBy(plan.students.filter(needsWrite), [({ after }) => after.school_id]);
  const [leavingClasses, listedClasses] = partition(classes, ({ type }) => type === 'leaving');
  const progressId = getProgressId(caller, import_id);
  const totalCount = staff.length + classes.length + students.length;
  const writer = new BatchedWriter(context, progressId, totalCount);

  try {
    // In this order, no record refers to one that is missing or already deactivated.
    await writeSchools(db, plan, timezones);
    await writer.writeAll(staff, (batch) => writeAccounts(context, batch));
    await writer.writeAll(listedClasses, (batch) =>
      writeDocuments(db, classGroupsCollection, batch),
    );
    await writer.writeAll(students, (batch) => writeDocuments(db, studentsCollection, batch));
    await writer.writeAll(leavingClasses, (batch) =>
      writeDocuments(db, classGroupsCollection, batch),
    );
  } catch (error) {
    if (!isConflict(error)) throw error;
    throw createRefusal('aborted', 'Another import or edit is changing the same records.');
  } finally {
    await db.createBatch().delete(importProgressCollection, progressId).commit();
  }

  // Unchanged records count too: an earlier attempt may have failed just before this step.
  const schoolIds = uniq([...plan.classes, ...plan.students].flatMap(getSchoolIds));
  for (const schoolId of schoolIds) await refreshOpenRollCalls(db, schoolId);
  return {
    written_counts: writer.writtenCounts,
    new_school_count: plan.schools.filter((school) => school.isNew).length,
    skipped_school_names: plan.district.schools
      .filter(({ id }) => writer.skippedSchoolIds.has(id))
      .map(({ name }) => name),
  };
}
