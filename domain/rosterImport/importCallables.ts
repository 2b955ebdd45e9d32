import { z } from 'zod';
import { defineCallable } from '../callable';
import { idSchema } from '../fields';
import { timezoneSchema } from '../schools/school';
import { listMappingSchema } from './listColumns';
import type { ChangeType, PreviewResult } from './preview';

export const IMPORT_TIMEOUT_SECONDS = 1800;

const roles = ['district_admin'] as const;

const uploadSchema = z.object({ name: z.string().max(255), base64: z.string() });
export type Upload = z.infer<typeof uploadSchema>;

const importOptionsSchema = z.object({
  /** Null uses the guessed columns. */
  list_mapping: listMappingSchema.nullable().default(null),
  /** Null uses the current terms. */
  term_ids: z.array(z.string()).nullable().default(null),
  /** The district's school to import into, by the source id of the file's school. */
  school_matches: z.record(z.string(), idSchema).default({}),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export const DEFAULT_IMPORT_OPTIONS = importOptionsSchema.parse({});

const previewRequestSchema = importOptionsSchema.extend({ files: z.array(uploadSchema).min(1) });
export type PreviewRequest = z.infer<typeof previewRequestSchema>;

const applyRequestSchema = previewRequestSchema.extend({
  /** Identifies this attempt to `getProgress`. */
  import_id: idSchema,
  /** By the source id of each new school. */
  timezones: z.record(z.string(), timezoneSchema).default({}),
  /** The previewed leavers that the person confirmed. No other record is deactivated. */
  confirmed_leaver_ids: z.array(idSchema).default([]),
});
export type ApplyRequest = z.infer<typeof applyRequestSchema>;

export interface ImportResult {
  written_counts: Record<Exclude<ChangeType, 'unchanged'>, number>;
  new_school_count: number;
  /** The schools where an active event held changes back. */
  skipped_school_names: string[];
}

export interface ImportProgress {
  done_count: number;
  total_count: number;
}

/** Both operations take the files, so that the server never stores an upload. */
export const rosterImportCallable = defineCallable('rosterImport', {
  preview: { roles, request: previewRequestSchema, response: z.custom<PreviewResult>() },
  apply: { roles, request: applyRequestSchema, response: z.custom<ImportResult>() },
});

/** A function of its own, because an instance of `rosterImport` serves one request at a time. */
export const importProgressCallable = defineCallable('importProgress', {
  /** Null unless that attempt is writing. */
  getProgress: {
    roles,
    request: z.object({ import_id: idSchema }),
    response: z.custom<ImportProgress | null>(),
  },
});
