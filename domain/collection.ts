import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

/** Firestore's limit for an `in` or `array-contains-any` filter. */
export const MAX_FILTER_VALUE_COUNT = 30;

export interface Identified {
  id: string;
}

/** A Firestore collection and the schema of its documents. */
export interface Collection<Doc extends Identified> {
  name: string;
  schema: z.ZodType<Doc>;
}

export function defineCollection<Doc extends Identified>(
  name: string,
  schema: z.ZodType<Doc>,
): Collection<Doc> {
  return { name, schema };
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Validates the stored `fields` of document `id` and converts its timestamps to milliseconds. */
export function parseDocument<Doc extends Identified>(
  collection: Collection<Doc>,
  id: string,
  fields: Record<string, unknown>,
): Doc {
  const converted = mapValues(fields, (value) => (isTimestamp(value) ? value.toMillis() : value));
  return collection.schema.parse({ ...converted, id });
}
