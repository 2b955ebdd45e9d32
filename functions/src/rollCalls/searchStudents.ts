import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { defineCollection } from '../../../domain/collection';
import type { SafetyEvent } from '../../../domain/events/event';
import { schoolDocumentSchema, timestampSchema } from '../../../domain/fields';
import type { StudentMatch } from '../../../domain/rollCalls/rollCallsCallable';
import { studentsCollection } from '../../../domain/schools/roster';
import { normalizeForSearch } from '../../../domain/text';
import type { CallerContext } from '../core/callable';
import { createRefusal } from '../core/refusal';
import { loadEvent, requireActive } from '../events/loadEvent';

const MAX_MATCH_COUNT = 5;
const RATE_WINDOW_MS = 10 * 60_000;
export const MAX_SEARCHES_PER_WINDOW = 40;

/** The search log: one document for each account and rate window. */
export const studentSearchesCollection = defineCollection(
  'studentSearches',
  schoolDocumentSchema.extend({
    account_id: z.string(),
    searches: z.array(z.object({ event_id: z.string(), text: z.string(), time: timestampSchema })),
  }),
);

function logSearch(
  { db, caller, getTime }: CallerContext,
  { id: event_id, district_id, school_id }: SafetyEvent,
  text: string,
): Promise<void> {
  const time = getTime();
  const id = `${caller.id}_${Math.floor(time / RATE_WINDOW_MS)}`;
  return db.runTransaction(async (transaction) => {
    const earlierSearches = (await transaction.get(studentSearchesCollection, id))?.searches ?? [];
    if (earlierSearches.length >= MAX_SEARCHES_PER_WINDOW) {
      throw createRefusal(
        'resource-exhausted',
        'Too many searches. Send the name as you typed it.',
      );
    }
    const searches = [...earlierSearches, { event_id, text, time }];
    transaction.set(studentSearchesCollection, {
      id,
      district_id,
      school_id,
      account_id: caller.id,
      searches,
    });
  });
}

/** Finds a few students whose name starts with `text`, first name or last name first. */
export async function searchStudents(
  context: CallerContext,
  { event_id, text }: { event_id: string; text: string },
): Promise<StudentMatch[]> {
  const { db } = context;
  const { data: event } = await loadEvent(context, event_id);
  requireActive(event);
  await logSearch(context, event, text);

  const prefix = normalizeForSearch(text);
  const query = db.buildQuery(studentsCollection, { school_id: event.school_id, active: true });
  const results = await Promise.all(
    ['first_last_key', 'last_first_key'].map((field) =>
      db.runQuery(
        query.orderBy(field).startAt(prefix).endAt(`${prefix}\u{10ffff}`).limit(MAX_MATCH_COUNT),
      ),
    ),
  );
  return uniqBy(results.flat(), (student) => student.id)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ id, first_name, last_name, grade }) => ({ id, first_name, last_name, grade }));
}
