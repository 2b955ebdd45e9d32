import type { ListField, ListMapping } from '../../../../../domain/rosterImport/listColumns';
import { UNNAMED_SCHOOL_ID } from '../../../../../domain/rosterImport/preview';
import { DERIVED_ID_PREFIX } from '../../../../../domain/schools/roster';
import { computeSha256 } from '../../../core/hash';
import type { Roster, SourceStudent } from '../roster';
import { RosterBuilder } from '../rosterBuilder';
import type { Row, Table } from '../table';
import { guessLayout } from './guessLayout';
import {
  assertMappingComplete,
  assertStatusUnambiguous,
  findExclusion,
  findRowError,
} from './listChecks';
import {
  addEnrolments,
  listNamesakeWarnings,
  readEnrolment,
  type ListEnrolment,
} from './listEnrolments';
import { toNameKey } from './nameKey';
import { formatPersonName, readPersonName } from './personName';

/** Returns the school's source id, which is its first spelling in the list. */
function addSchool(builder: RosterBuilder, row: Row<ListField>): string {
  const name = row.get('school');
  const key = toNameKey(name);
  const school =
    builder.schools.get(key) ?? builder.addSchool(key, name || UNNAMED_SCHOOL_ID, name);
  return school.source_id;
}

function addStaff(builder: RosterBuilder, row: Row<ListField>): void {
  builder.addStaff({
    email: row.get('email').toLowerCase(),
    name: formatPersonName(readPersonName(row)),
    room: row.get('room'),
    schoolSourceIds: [addSchool(builder, row)],
  });
}

/** Numbers each occurrence of a name at a school, so that namesakes without an id stay apart. */
function deriveStudentId(nameCounts: Map<string, number>, schoolId: string, name: string): string {
  const nameKey = toNameKey(name);
  const countKey = `${schoolId}\n${nameKey}`;
  const occurrence = (nameCounts.get(countKey) ?? 0) + 1;
  nameCounts.set(countKey, occurrence);
  return `${DERIVED_ID_PREFIX}${computeSha256(nameKey).slice(0, 10)}-${occurrence}`;
}

function addStudent(
  builder: RosterBuilder,
  row: Row<ListField>,
  nameCounts: Map<string, number>,
): SourceStudent | undefined {
  const schoolSourceId = addSchool(builder, row);
  const name = readPersonName(row);
  const sourceId =
    row.get('id') || deriveStudentId(nameCounts, schoolSourceId, formatPersonName(name));
  const fields = { sourceId, schoolSourceId, ...name, grade: row.get('grade') };
  return builder.addStudent(row, `${schoolSourceId}\n${sourceId}`, fields);
}

/** Reads a plain staff or student list. A null `mapping` is guessed from the headers. */
export function readList(table: Table, mapping: ListMapping | null): Roster {
  const guess = guessLayout(table);
  const layout = { ...guess, mapping: mapping ?? guess.mapping };
  assertMappingComplete(table.fileName, layout);

  const { kind, columns } = layout.mapping;
  const builder = new RosterBuilder(layout);
  const nameCounts = new Map<string, number>();
  const enrolments: ListEnrolment[] = [];
  table.visitRows(columns, (row) => {
    const name = formatPersonName(readPersonName(row));
    const exclusion = findExclusion(row, layout);
    if (exclusion) return builder.skipRow(row, exclusion, name);
    const error = findRowError(row, layout);
    if (error) {
      builder.unreadableStudentIds.add(row.get('id'));
      return builder.skipRow(row, error, name);
    }
    assertStatusUnambiguous(row, layout);
    if (kind === 'staff') return addStaff(builder, row);
    const student = addStudent(builder, row, nameCounts);
    if (student && row.get('className')) enrolments.push(readEnrolment(row, student));
  });
  addEnrolments(builder, enrolments);
  builder.warnings.push(...listNamesakeWarnings(table.fileName, enrolments));

  for (const subject of table.unreadSheetNames) {
    const reason = `The sheet “${subject}” was not read. Save it as a file of its own to import it.`;
    builder.warnings.push({ file: table.fileName, line: 1, reason, subject });
  }
  return builder.build(kind === 'staff' ? 'Staff list' : 'Student list');
}
