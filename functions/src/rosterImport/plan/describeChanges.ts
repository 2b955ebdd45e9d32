import { compact, difference } from 'es-toolkit';
import type { Account } from '../../../../domain/accounts/account';
import type { RecordChange } from '../../../../domain/rosterImport/preview';
import {
  formatStudentName,
  type ClassGroup,
  DERIVED_ID_PREFIX,
  type Student,
} from '../../../../domain/schools/roster';
import type { ImportPlan } from './planImport';
import { getChangedFields, type PlannedRecord } from './plannedRecord';

export type Description = Pick<RecordChange, 'name' | 'details'>;

/** The name of any school, class or account of the plan, by document id. */
export type NamesById = Map<string | null, string>;

export function indexNames({ district, schools, staff, classes }: ImportPlan): NamesById {
  const accounts = [...district.accounts, ...staff.map(({ after }) => after)];
  const named = [
    ...district.schools,
    ...schools,
    ...district.classes,
    ...classes.map(({ after }) => after),
    ...accounts.map(({ id, display_name }) => ({ id, name: display_name })),
  ];
  return new Map(named.map(({ id, name }) => [id, name]));
}

export function describeStaff(record: PlannedRecord<Account>, names: NamesById): Description {
  const { before, after } = record;
  const changed = getChangedFields(record);
  return {
    name: after.display_name,
    details: compact([
      after.email,
      after.is_responder && 'On the response team',
      before && changed.display_name && `Was ${before.display_name}`,
      before && changed.school_id && `Moves from ${names.get(before.school_id) ?? 'no school'}`,
      changed.room && `Room: ${changed.room}`,
    ]),
  };
}

export function describeClass(record: PlannedRecord<ClassGroup>, names: NamesById): Description {
  const { before, after } = record;
  const changed = getChangedFields(record);
  return {
    name: after.name,
    details: compact([
      before && changed.active && 'Active again',
      before && changed.name && `Was ${before.name}`,
      changed.homeroom_staff_id && `Teacher: ${names.get(changed.homeroom_staff_id)}`,
      before && changed.homeroom_staff_id === null && 'No teacher',
      changed.period && `Period: ${changed.period}`,
      changed.room && `Room: ${changed.room}`,
    ]),
  };
}

export function describeStudent(record: PlannedRecord<Student>, names: NamesById): Description {
  const { before, after } = record;
  const changed = getChangedFields(record);
  const formatClasses = (ids: string[]): string => ids.map((id) => names.get(id)).join(', ');
  const joined = formatClasses(difference(after.class_ids, before?.class_ids ?? []));
  const left = formatClasses(difference(before?.class_ids ?? [], after.class_ids));
  const name = formatStudentName(after);
  const previousName = formatStudentName(before ?? after);
  return {
    name,
    details: compact([
      !after.source_id?.startsWith(DERIVED_ID_PREFIX) && `ID ${after.source_id}`,
      before && changed.active && 'Active again',
      previousName !== name && `Was ${previousName}`,
      before && changed.school_id && `Moves from ${names.get(before.school_id)}`,
      changed.grade && `Grade ${changed.grade}`,
      left && `Leaves ${left}`,
      joined && `Joins ${joined}`,
    ]),
  };
}
