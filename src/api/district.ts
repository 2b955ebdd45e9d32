import { where } from 'firebase/firestore';
import { accountsCollection, type Account } from '../../domain/accounts/account';
import { getSchoolScope, type SchoolScope } from '../../domain/accounts/permissions';
import {
  classGroupsCollection,
  studentsCollection,
  type ClassGroup,
  type Student,
} from '../../domain/schools/roster';
import { districtsCollection, type District } from '../../domain/schools/school';
import { sortByName } from '../../domain/text';
import type { Backend } from './backend';
import { buildQuery, fetchDocument, fetchDocuments, getDocumentRef } from './documents';

export function fetchDistrict(backend: Backend, districtId: string): Promise<District | null> {
  return fetchDocument(getDocumentRef(backend, districtsCollection, districtId));
}

/** The school's accounts by name, including disabled ones. */
export async function fetchSchoolAccounts(
  backend: Backend,
  scope: SchoolScope,
): Promise<Account[]> {
  const accounts = await fetchDocuments(buildQuery(backend, accountsCollection, scope));
  return sortByName(accounts, (account) => account.display_name);
}

/** The school's classes by name, including inactive ones. */
export async function fetchSchoolClasses(
  backend: Backend,
  scope: SchoolScope,
): Promise<ClassGroup[]> {
  const classes = await fetchDocuments(buildQuery(backend, classGroupsCollection, scope));
  return sortByName(classes, (classGroup) => classGroup.name);
}

/** The class's students by last name, including inactive ones. */
export async function fetchClassStudents(
  backend: Backend,
  classGroup: ClassGroup,
): Promise<Student[]> {
  const isInClass = where('class_ids', 'array-contains', classGroup.id);
  const students = await fetchDocuments(
    buildQuery(backend, studentsCollection, getSchoolScope(classGroup), isInClass),
  );
  return sortByName(students, (student) => student.last_first_key);
}
