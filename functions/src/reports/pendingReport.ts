import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { getSchoolScope } from '../../../domain/accounts/permissions';
import { defineCollection } from '../../../domain/collection';
import type { SafetyEvent } from '../../../domain/events/event';
import { schoolDocumentSchema } from '../../../domain/fields';
import type { Writer } from '../core/database';

/** One document for each change that an event's report does not include yet. */
export const pendingReportsCollection = defineCollection(
  'pendingReports',
  schoolDocumentSchema.extend({ event_id: z.string() }),
);

/** Commit it with the end of `event`, or with a later change to its students' tally. */
export function writePendingReport(writer: Writer, event: SafetyEvent): void {
  writer.create(pendingReportsCollection, {
    ...getSchoolScope(event),
    id: randomUUID(),
    event_id: event.id,
  });
}
