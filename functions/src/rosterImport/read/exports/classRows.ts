import { compact } from 'es-toolkit';
import { splitIds } from '../cells';
import { UNDATED } from '../dateRanges';
import { isInactive, isPrimary, parseRole } from '../keywords';
import { REASONS } from '../rosterBuilder';
import {
  formatWithSchoolId,
  getNoSchoolReason,
  UNKNOWN_ID_REASONS,
  type TableContext,
} from './exportState';
import type { ExportRow } from './format';

export function readTermRow(row: ExportRow, { state, dateReader }: TableContext): void {
  const id = row.get('id');
  state.sessions.set(id, { id, name: row.get('name') || id, dates: dateReader.readRange(row) });
}

/** A class refers to academic sessions, or describes its term in its own columns. */
function addClassTerms(row: ExportRow, { state, dateReader }: TableContext): string[] {
  const termName = row.get('termName');
  const description = compact([termName, row.get('startDate'), row.get('endDate')]).join(' – ');
  const termIds = row.get('termIds') ? splitIds(row.get('termIds')) : compact([description]);
  const dates = dateReader.readRange(row);
  for (const id of termIds) {
    if (state.builder.terms.has(id)) continue;
    state.builder.terms.set(id, state.sessions.get(id) ?? { id, name: termName || id, dates });
  }
  return termIds;
}

function findClassProblem(row: ExportRow, { state }: TableContext): string | undefined {
  const schoolId = row.get('schoolId');
  if (row.get('id') === '') return REASONS.noId;
  if (isInactive(row.get('status'))) return REASONS.inactive;
  if (!state.builder.schools.has(schoolId)) return getNoSchoolReason(state, schoolId);
  const earlier = state.builder.classes.get(row.get('id'));
  return earlier && earlier.schoolSourceId !== schoolId ? REASONS.duplicateId : undefined;
}

export function readClassRow(row: ExportRow, context: TableContext): void {
  const { builder, skippedClassIds, staffEmailsById } = context.state;
  const id = row.get('id');
  const name = row.get('name') || row.get('alternateName') || id;
  const reason = findClassProblem(row, context);
  if (reason) {
    skippedClassIds.add(id);
    return builder.skipRow(row, reason, formatWithSchoolId(name, row.get('schoolId')));
  }
  const teacherIds = compact([row.get('personId'), row.get('alternatePersonId')]);
  const teacherEmails = teacherIds.flatMap((personId) => staffEmailsById.get(personId) ?? []);
  builder.addClass(id, {
    sourceId: id,
    schoolSourceId: row.get('schoolId'),
    name,
    period: row.get('period'),
    room: row.get('room'),
    isHomeroom: /homeroom/i.test(`${row.get('type')} ${name}`),
    termIds: addClassTerms(row, context),
    teachers: teacherEmails.map((email) => ({ email, isPrimary: false, dates: UNDATED })),
    hasTeacherReference: teacherIds.length > 0,
  });
}

export function readEnrolmentRow(row: ExportRow, context: TableContext): void {
  const { state, tableFormat, dateReader } = context;
  const { builder } = state;
  const classId = row.get('classId');
  const personId = row.get('personId');
  if (isInactive(row.get('status'))) return builder.skipRow(row, REASONS.inactive);

  const sourceClass = builder.classes.get(classId);
  if (!sourceClass) {
    if (state.skippedClassIds.has(classId)) return builder.skipRow(row, 'The class was left out.');
    return builder.skipRow(row, UNKNOWN_ID_REASONS.class, classId);
  }
  // Where students and teachers have separate tables, their ids may overlap.
  const student = tableFormat.role !== 'staff' && builder.students.get(personId);
  if (student) {
    student.enrolments.push({ sourceClass, dates: dateReader.readRange(row) });
    return;
  }
  const email = tableFormat.role !== 'student' && state.staffEmailsById.get(personId);
  const role = tableFormat.role ?? parseRole(row.get('role'));
  if (email || role === 'staff') sourceClass.hasTeacherReference = true;
  if (email) {
    const dates = dateReader.readRange(row);
    sourceClass.teachers.push({ email, isPrimary: isPrimary(row.get('primary')), dates });
    return;
  }
  if (state.skippedPersonIds.has(personId)) builder.skipRow(row, 'The person was left out.');
  else builder.skipRow(row, UNKNOWN_ID_REASONS.person, personId);
}
