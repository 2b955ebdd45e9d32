import { isEqual, pickBy } from 'es-toolkit';
import type { ChangeType } from '../../../../domain/rosterImport/preview';
import { computeSha256 } from '../../core/hash';
import type { StoredDistrict } from '../storedDistrict';

export interface PlannedRecord<Doc> {
  type: ChangeType;
  before: Doc | undefined;
  after: Doc;
  /** Where the file lists an existing account, which may stay at another school. */
  listedSchoolId?: string;
}

export interface SchoolRecord {
  id: string;
  school_id: string | null;
}

export interface PlanContext {
  district: StoredDistrict;
  getSchoolId: (schoolSourceId: string) => string;
}

export function planRecord<Doc>(before: Doc | undefined, after: Doc): PlannedRecord<Doc> {
  if (!before) return { type: 'added', before, after };
  if (isEqual(before, after)) return { type: 'unchanged', before, after: before };
  return { type: 'changed', before, after };
}

export function planLeaver<Doc>(before: Doc, changes: NoInfer<Partial<Doc>>): PlannedRecord<Doc> {
  return { type: 'leaving', before, after: { ...before, ...changes } };
}

export function getChangedFields<Doc extends object>({
  before,
  after,
}: PlannedRecord<Doc>): Partial<Doc> {
  return pickBy(after, (value, field) => !isEqual(value, before?.[field as keyof Doc]));
}

/** Deterministic, so that two simultaneous imports conflict instead of adding a record twice. */
export function deriveDocumentId(...parts: string[]): string {
  return computeSha256(JSON.stringify(parts)).slice(0, 28);
}
