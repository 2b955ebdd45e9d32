import type { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { accountsCollection } from '../../../domain/accounts/account';
import { defineCollection } from '../../../domain/collection';
import { helpCallsCollection } from '../../../domain/help/helpCall';
import { messagesCollection } from '../../../domain/messages/message';
import { eventDeliveriesCollection, receiptsCollection } from '../../../domain/push/delivery';
import {
  eventReportSchema,
  staffResultsSchema,
  type EndedEvent,
} from '../../../domain/reports/eventReport';
import { measureStaff } from '../../../domain/reports/measureStaff';
import { rollCallsCollection } from '../../../domain/rollCalls/rollCall';
import { studentsCollection } from '../../../domain/schools/roster';
import { schoolsCollection } from '../../../domain/schools/school';
import { staffStatusCollection } from '../../../domain/status/staffStatus';
import { Transaction } from '../core/database';
import type { ServerServices } from '../core/services';

/** Firestore serves reads of the past for one hour. */
const MAX_READ_AGE_MS = 55 * 60_000;

/** The school as it was when an event ended. Written once, under the id of the event. */
const baselineSchema = z.object({
  id: z.string(),
  student_ids: z.array(z.string()),
  open_roster_sizes: z.record(z.string(), z.number()),
  report_fields: eventReportSchema
    .pick({ school_name: true, timezone: true, message_count: true, delayed_baseline_at: true })
    .extend(staffResultsSchema.shape),
});
export type Baseline = z.infer<typeof baselineSchema>;

export const reportBaselinesCollection = defineCollection('reportBaselines', baselineSchema);

/** Reads the database as of `endCommitTime`, so that no edit since then can reach the report. */
export function captureBaseline(
  { db, getTime }: ServerServices,
  event: EndedEvent,
  endCommitTime: Timestamp | undefined,
): Promise<Baseline> {
  const { id: event_id, school_id } = event;
  const isDelayed = getTime() - event.ended_at > MAX_READ_AGE_MS;
  return db.firestore.runTransaction(
    async (transaction) => {
      const reader = new Transaction(db, transaction);
      const [
        school,
        enabledStaff,
        statuses,
        helpCalls,
        receipts,
        delivery,
        openRollCalls,
        students,
        messages,
      ] = await Promise.all([
        reader.get(schoolsCollection, school_id),
        reader.find(accountsCollection, { school_id, enabled: true }),
        reader.find(staffStatusCollection, { event_id }),
        reader.find(helpCallsCollection, { event_id }),
        reader.find(receiptsCollection, { event_id }),
        reader.get(eventDeliveriesCollection, event_id),
        reader.find(rollCallsCollection, { event_id, state: 'open' }),
        transaction.get(db.buildQuery(studentsCollection, { school_id, active: true }).select()),
        transaction.get(db.buildQuery(messagesCollection, { event_id }).count()),
      ]);
      if (!school) throw new Error(`School ${school_id} of event ${event_id} does not exist.`);
      return {
        id: event_id,
        student_ids: students.docs.map((student) => student.id),
        open_roster_sizes: Object.fromEntries(
          openRollCalls.map(({ id, roster }) => [id, roster.length]),
        ),
        report_fields: {
          ...measureStaff(event, { enabledStaff, statuses, helpCalls, receipts, delivery }),
          school_name: school.name,
          timezone: school.timezone,
          message_count: messages.data().count,
          delayed_baseline_at: isDelayed ? getTime() : null,
        },
      };
    },
    { readOnly: true, readTime: isDelayed ? undefined : endCommitTime },
  );
}
