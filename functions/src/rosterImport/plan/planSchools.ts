import { UNNAMED_SCHOOL_ID, type SourceSchool } from '../../../../domain/rosterImport/preview';
import type { School } from '../../../../domain/schools/school';
import { normalizeForSearch } from '../../../../domain/text';
import type { StoredDistrict } from '../storedDistrict';
import { deriveDocumentId } from './plannedRecord';

/** The district's school that one of the file's schools is imported into. */
export interface PlannedSchool extends Pick<School, 'id' | 'name'> {
  source: SourceSchool;
  isNew: boolean;
  /** True when neither the source id nor the name identifies a school of the district. */
  isUnmatched: boolean;
  /** The school that the source id was linked to, if a name match overrides that link. */
  replacedLinkName: string | undefined;
}

function hasSameName(first: { name: string }, second: { name: string }): boolean {
  return normalizeForSearch(first.name) === normalizeForSearch(second.name);
}

/** Alerts identify a school only by its name, so a repeated name gets its source id. */
function makeNamesUnique(sources: SourceSchool[]): SourceSchool[] {
  const nameKeys = sources.map(({ name }) => normalizeForSearch(name));
  return sources.map((source) => {
    const key = normalizeForSearch(source.name);
    const isRepeated = nameKeys.indexOf(key) !== nameKeys.lastIndexOf(key);
    return isRepeated ? { ...source, name: `${source.name} (${source.source_id})` } : source;
  });
}

export function planSchools(
  sources: SourceSchool[],
  district: StoredDistrict,
  chosenIdsBySourceId: Record<string, string>,
): PlannedSchool[] {
  const findById = (id: string | undefined): School | undefined =>
    district.schools.find((school) => school.id === id);

  return makeNamesUnique(sources).map((source) => {
    const link = district.schoolLinks.find(({ source_id }) => source_id === source.source_id);
    const linked = findById(link?.school_id);
    // Another system can use the same source id for another school, so the name takes precedence.
    const candidates = linked ? [linked, ...district.schools] : district.schools;
    const matched = candidates.find((school) => hasSameName(school, source)) ?? linked;
    const chosen = findById(chosenIdsBySourceId[source.source_id]);
    const existing = chosen ?? matched;
    const newName = source.source_id === UNNAMED_SCHOOL_ID ? 'School not chosen yet' : source.name;
    return {
      id: existing?.id ?? deriveDocumentId('school', district.id, source.source_id),
      name: existing?.name ?? newName,
      source,
      isNew: !existing,
      isUnmatched: !matched,
      replacedLinkName: chosen || matched === linked ? undefined : linked?.name,
    };
  });
}
