import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Account } from '../../../domain/accounts/account';
import { defineCollection } from '../../../domain/collection';
import type { ImportProgress } from '../../../domain/rosterImport/importCallables';
import type { CallerContext } from '../core/callable';

/** A document exists while its import is writing. */
export const importProgressCollection = defineCollection(
  'importProgress',
  z.object({ id: z.string(), done_count: z.number(), total_count: z.number() }),
);

export function getProgressId(caller: Account, importId: string): string {
  return `${caller.id}_${importId}`;
}

export async function getProgress(
  { db, caller }: CallerContext,
  { import_id }: { import_id: string },
): Promise<ImportProgress | null> {
  const progress = await db.get(importProgressCollection, getProgressId(caller, import_id));
  return progress ? pick(progress, ['done_count', 'total_count']) : null;
}
