import { z } from 'zod';
import { accountsCollection, type Account } from '../../../domain/accounts/account';
import { defineCollection } from '../../../domain/collection';
import { eventsCollection } from '../../../domain/events/event';
import { schoolDocumentSchema } from '../../../domain/fields';
import {
  classGroupsCollection,
  studentsCollection,
  type ClassGroup,
  type Student,
} from '../../../domain/schools/roster';
import { schoolsCollection, type School } from '../../../domain/schools/school';
import type { Database } from '../core/database';

/** Remembers which school a source id stands for, so that either side can be renamed. */
const schoolLinkSchema = schoolDocumentSchema.extend({ source_id: z.string() });
type SchoolLink = z.infer<typeof schoolLinkSchema>;
export const schoolLinksCollection = defineCollection('schoolLinks', schoolLinkSchema);

export interface StoredDistrict {
  id: string;
  schools: School[];
  schoolLinks: SchoolLink[];
  accounts: Account[];
  classes: ClassGroup[];
  students: Student[];
}

export async function loadStoredDistrict(db: Database, id: string): Promise<StoredDistrict> {
  const filters = { district_id: id };
  const [schools, schoolLinks, accounts, classes] = await Promise.all([
    db.find(schoolsCollection, filters),
    db.find(schoolLinksCollection, filters),
    db.find(accountsCollection, filters),
    db.find(classGroupsCollection, filters),
  ]);
  // One school at a time, since a snapshot takes many times the memory of its parsed documents.
  const studentsBySchool: Student[][] = [];
  for (const school of schools) {
    studentsBySchool.push(await db.find(studentsCollection, { school_id: school.id }));
  }
  return { id, schools, schoolLinks, accounts, classes, students: studentsBySchool.flat() };
}

export async function loadActiveEventSchoolIds(
  db: Database,
  districtId: string,
): Promise<Set<string>> {
  const events = await db.find(eventsCollection, { district_id: districtId, state: 'active' });
  return new Set(events.map((event) => event.school_id));
}
