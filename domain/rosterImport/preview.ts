import { sumBy } from 'es-toolkit';
import type { ListLayout } from './listColumns';

export const RECORD_KINDS = ['staff', 'classes', 'students'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const CHANGE_TYPES = ['added', 'changed', 'unchanged', 'leaving'] as const;
export type ChangeType = (typeof CHANGE_TYPES)[number];

/** Days as "yyyy-MM-dd"; null where the file gives none. */
export interface DateRange {
  start: string | null;
  end: string | null;
}

export interface Term {
  id: string;
  name: string;
  dates: DateRange;
}

export interface RecordChange {
  /** The document id. */
  id: string;
  kind: RecordKind;
  type: ChangeType;
  name: string;
  /** Phrases such as "Moves from Cedar Ridge". */
  details: string[];
}

export interface SchoolPreview {
  id: string;
  name: string;
  /** The file's schools that are imported into this one. */
  sources: SourceSchool[];
  is_new: boolean;
  has_active_event: boolean;
  counts: Record<RecordKind, Record<ChangeType, number>>;
  /** Every leaver, and a bounded number of the added and changed records. */
  changes: RecordChange[];
  students_without_class: string[];
}

/** The rows of one file that were left out for one reason. */
export interface ProblemGroup {
  file: string;
  reason: string;
  row_count: number;
  /** Every line, as "7" or "12–40". */
  line_ranges: string[];
  /** The names or ids on the first few rows. */
  examples: string[];
}

/** The source id of the one school of a plain list that has no school column. */
export const UNNAMED_SCHOOL_ID = '(unnamed)';

export interface SourceSchool {
  source_id: string;
  name: string;
}

export interface ImportPreview {
  status: 'ready';
  format_name: string;
  list: ListLayout | null;
  terms: Term[];
  selected_term_ids: string[];
  /** The file's schools that match none of the district's by source id or by name. */
  unmatched_schools: SourceSchool[];
  schools: SchoolPreview[];
  problems: ProblemGroup[];
  warnings: string[];
}

export type PreviewResult =
  ImportPreview | { status: 'needs_columns'; list: ListLayout; message: string };

export function countChanges(schools: SchoolPreview[], type: ChangeType): number {
  return sumBy(schools, ({ counts }) => sumBy(RECORD_KINDS, (kind) => counts[kind][type]));
}

export function getLeaverIds(schools: SchoolPreview[], kinds: readonly RecordKind[]): string[] {
  return schools
    .flatMap((school) => school.changes)
    .filter((change) => change.type === 'leaving' && kinds.includes(change.kind))
    .map((change) => change.id);
}
