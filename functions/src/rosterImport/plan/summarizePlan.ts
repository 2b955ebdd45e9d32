import { sortBy } from 'es-toolkit';
import type {
  ImportPreview,
  RecordKind,
  SchoolPreview,
} from '../../../../domain/rosterImport/preview';
import { formatStudentName } from '../../../../domain/schools/roster';
import { sortByName } from '../../../../domain/text';
import { getStart } from '../read/dateRanges';
import {
  describeClass,
  describeStaff,
  describeStudent,
  indexNames,
  type Description,
  type NamesById,
} from './describeChanges';
import { groupProblems } from './groupProblems';
import { listWarnings } from './listWarnings';
import type { ImportPlan } from './planImport';
import type { PlannedRecord, SchoolRecord } from './plannedRecord';

/** For each school, kind and type. It keeps the response of a large first import small. */
const MAX_LISTED_CHANGE_COUNT = 100;

function summarizeSchools(plan: ImportPlan, activeEventSchoolIds: Set<string>): SchoolPreview[] {
  const names = indexNames(plan);
  const previews = new Map<string | null, SchoolPreview>();
  for (const { id, name, source, isNew } of plan.schools) {
    const zeroes = { added: 0, changed: 0, unchanged: 0, leaving: 0 };
    previews.set(id, {
      id,
      name,
      sources: [...(previews.get(id)?.sources ?? []), source],
      is_new: isNew,
      has_active_event: activeEventSchoolIds.has(id),
      counts: { staff: { ...zeroes }, classes: { ...zeroes }, students: { ...zeroes } },
      changes: [],
      students_without_class: [],
    });
  }

  function addRecords<Doc extends SchoolRecord>(
    kind: RecordKind,
    records: PlannedRecord<Doc>[],
    describeRecord: (record: PlannedRecord<Doc>, names: NamesById) => Description,
  ): void {
    for (const record of records) {
      const { type, after } = record;
      const preview = previews.get(after.school_id) ?? previews.get(record.listedSchoolId ?? null);
      if (!preview) continue;
      preview.counts[kind][type] += 1;
      if (type === 'unchanged') continue;
      if (type !== 'leaving' && preview.counts[kind][type] > MAX_LISTED_CHANGE_COUNT) continue;
      preview.changes.push({ id: after.id, kind, type, ...describeRecord(record, names) });
    }
  }

  addRecords('staff', plan.staff, describeStaff);
  addRecords('classes', plan.classes, describeClass);
  addRecords('students', plan.students, describeStudent);
  for (const { after } of plan.students) {
    if (!after.active || after.class_id !== null) continue;
    previews.get(after.school_id)?.students_without_class.push(formatStudentName(after));
  }
  return sortByName([...previews.values()], ({ name }) => name);
}

export function summarizePlan(plan: ImportPlan, activeEventSchoolIds: Set<string>): ImportPreview {
  const { roster, terms, schools } = plan;
  return {
    status: 'ready',
    format_name: roster.formatName,
    list: roster.list,
    terms: sortBy(roster.terms, [({ dates }) => getStart(dates)]),
    selected_term_ids: terms.map(({ id }) => id),
    unmatched_schools: schools.filter((school) => school.isUnmatched).map(({ source }) => source),
    schools: summarizeSchools(plan, activeEventSchoolIds),
    problems: groupProblems(roster.problems),
    warnings: listWarnings(plan),
  };
}
