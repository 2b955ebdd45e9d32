import { UNNAMED_SCHOOL_ID } from '../../../../domain/rosterImport/preview';
import type { Database } from '../../core/database';
import { createRefusal } from '../../core/refusal';
import { writeNewSchool } from '../../schools/schoolWrites';
import type { ImportPlan } from '../plan/planImport';
import { deriveDocumentId } from '../plan/plannedRecord';
import { schoolLinksCollection } from '../storedDistrict';

/** Creates the new schools and links each source id. A refusal leaves everything unwritten. */
export async function writeSchools(
  db: Database,
  { district, schools }: ImportPlan,
  timezonesBySourceId: Record<string, string>,
): Promise<void> {
  const batch = db.createBatch();
  for (const { id, name, source, isNew } of schools) {
    const { source_id } = source;
    if (source_id === UNNAMED_SCHOOL_ID) {
      if (isNew)
        throw createRefusal('invalid-argument', 'Choose the school that this list is for.');
      continue;
    }
    if (isNew) {
      const timezone = timezonesBySourceId[source_id];
      if (!timezone) throw createRefusal('invalid-argument', `Choose a timezone for ${name}.`);
      writeNewSchool(batch, { id, district_id: district.id, name, timezone, active: true });
    }
    const linkId = deriveDocumentId('schoolLink', district.id, source_id);
    if (district.schoolLinks.some((link) => link.id === linkId && link.school_id === id)) continue;
    batch.set(schoolLinksCollection, {
      id: linkId,
      district_id: district.id,
      school_id: id,
      source_id,
    });
  }
  await batch.commit();
}
