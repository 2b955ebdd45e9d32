import type { ListField, ListMapping } from '../../../../../domain/rosterImport/listColumns';
import { UNNAMED_SCHOOL_ID } from '../../../../../domain/rosterImport/preview';
import { DERIVED_ID_PREFIX } from '../../../../../domain/schools/roster';
import { normalizeForSearch } from '../../../../../domain/text';
import { computeSha256 } from '../../../core/hash';
import { parseEmail } from '../cells';
import { UNDATED } from '../dateRanges';
import type { Roster } from '../roster';
import { RosterBuilder } from '../rosterBuilder';
import type { Row, Table } from '../table';
import { guessLayout } from './guessLayout';
import {
  assertMappingComplete,
  assertStatusUnambiguous,
  findExclusion,
  findRowError,
} from './listChecks';
import { formatPersonName, readPersonName } from './personName';

/** Equal for two spellings of one name, such as "St. Mary’s" and "st marys". */
function toNameKey(name: string): string {
  return normalizeForSearch(name.normalize('NFKC').replace(/[.\p{Dash}]/gu, ' '));
}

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
): void {
  const schoolSourceId = addSchool(builder, row);
  const name = readPersonName(row);
  const sourceId =
    row.get('id') || deriveStudentId(nameCounts, schoolSourceId, formatPersonName(name));
  const fields = { sourceId, schoolSourceId, ...name, grade: row.get('grade') };
  const student = builder.addStudent(row, `${schoolSourceId}\n${sourceId}`, fields);

  const className = row.get('className');
  if (!student || className === '') return;
  const classSourceId = `${DERIVED_ID_PREFIX}${toNameKey(className)}`;
  const email = parseEmail(row.get('teacherEmail'));
  const sourceClass = builder.addClass(`${schoolSourceId}\n${classSourceId}`, {
    sourceId: classSourceId,
    schoolSourceId,
    name: className,
    period: null,
    room: null,
    isHomeroom: false,
    termIds: [],
    teachers: email ? [{ email, isPrimary: false, dates: UNDATED }] : [],
  });
  student.enrolments.push({ sourceClass, dates: UNDATED });
}

/** Reads a plain staff or student list. A null `mapping` is guessed from the headers. */
export function readList(table: Table, mapping: ListMapping | null): Roster {
  const guess = guessLayout(table);
  const layout = { ...guess, mapping: mapping ?? guess.mapping };
  assertMappingComplete(table.fileName, layout);

  const { kind, columns } = layout.mapping;
  const builder = new RosterBuilder();
  const nameCounts = new Map<string, number>();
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
    if (kind === 'staff') addStaff(builder, row);
    else addStudent(builder, row, nameCounts);
  });

  for (const subject of table.unreadSheetNames) {
    const reason = `The sheet “${subject}” was not read. Save it as a file of its own to import it.`;
    builder.warnings.push({ file: table.fileName, line: 1, reason, subject });
  }
  const formatName = kind === 'staff' ? 'Staff list' : 'Student list';
  return builder.build({ formatName, list: layout });
}
