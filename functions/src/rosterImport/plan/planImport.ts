import { lightFormat } from 'date-fns/lightFormat';
import type { Account } from '../../../../domain/accounts/account';
import type { ImportOptions } from '../../../../domain/rosterImport/importCallables';
import type { Term } from '../../../../domain/rosterImport/preview';
import type { Student } from '../../../../domain/schools/roster';
import type { Roster } from '../read/roster';
import type { StoredDistrict } from '../storedDistrict';
import { planAllClasses, planListedClasses, type PlannedClass } from './planClasses';
import type { PlannedRecord } from './plannedRecord';
import { planSchools, type PlannedSchool } from './planSchools';
import { planStaff } from './planStaff';
import { planStudents } from './planStudents';
import { findCurrentTerms, restrictToTerms } from './terms';

export interface ImportPlan {
  roster: Roster;
  district: StoredDistrict;
  /** The selected terms. */
  terms: Term[];
  schools: PlannedSchool[];
  staff: PlannedRecord<Account>[];
  classes: PlannedClass[];
  students: PlannedRecord<Student>[];
}

/** Compares `roster` with `district`. It reads and writes nothing. */
export function planImport(
  roster: Roster,
  district: StoredDistrict,
  { term_ids, school_matches }: ImportOptions,
  now: number,
): ImportPlan {
  const today = lightFormat(now, 'yyyy-MM-dd');
  const terms = term_ids
    ? roster.terms.filter(({ id }) => term_ids.includes(id))
    : findCurrentTerms(roster.terms, today);
  const termRoster = restrictToTerms(roster, terms, today);

  const schools = planSchools(roster.schools, district, school_matches);
  const schoolIds = new Map(schools.map(({ id, source }) => [source.source_id, id]));
  const getSchoolId = (sourceId: string): string => schoolIds.get(sourceId) as string;
  const context = { district, getSchoolId };

  const staff = planStaff(roster.staff, context, now);
  const accounts = [...district.accounts, ...staff.map(({ after }) => after)];
  const listedClasses = planListedClasses(termRoster.classes, context, accounts);
  const classSchoolIds = new Set(roster.classes.map((item) => getSchoolId(item.schoolSourceId)));
  const classes = planAllClasses(listedClasses, context, classSchoolIds);
  const enrolmentSchoolIds = new Set(
    roster.students
      .flatMap((student) => student.enrolments)
      .map(({ sourceClass }) => getSchoolId(sourceClass.schoolSourceId)),
  );
  const students = planStudents(termRoster, context, listedClasses, enrolmentSchoolIds);
  return { roster, district, terms, schools, staff, classes, students };
}
