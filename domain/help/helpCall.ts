import { orderBy, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Account } from '../accounts/account';
import { isParticipant } from '../accounts/permissions';
import { defineCollection, MAX_FILTER_VALUE_COUNT } from '../collection';
import type { SafetyEvent } from '../events/event';
import { schoolDocumentSchema, timestampSchema } from '../fields';

/** Created by the server for each Need Help and for the start of an Assistance. */
const helpCallSchema = schoolDocumentSchema.extend({
  event_id: z.string(),
  caller_id: z.string(),
  source: z.enum(['need_help', 'start']),
  /** True in an Assistance, where the response team may read and take the call. */
  is_assistance: z.boolean(),
  note: z.string().nullable(),
  location: z.string().nullable(),
  created_at: timestampSchema,
  taken_by: z.string().nullable(),
  taken_at: timestampSchema.nullable(),
  /** The caller, by reporting safe, or whoever marked the call done. Null if a later call replaced it. */
  closed_by: z.string().nullable(),
  closed_at: timestampSchema.nullable(),
});
export type HelpCall = z.infer<typeof helpCallSchema>;

export const helpCallsCollection = defineCollection('helpCalls', helpCallSchema);

export function getHelpCallId(accountId: string, callId: string): string {
  return `${accountId}_${callId}`;
}

/** What a call says when it is made from the details of a start. */
export function getCallDetails({
  reason,
  location,
}: SafetyEvent['details']): Pick<HelpCall, 'note' | 'location'> {
  return { note: reason, location };
}

export function createHelpCall(
  event: SafetyEvent,
  fields: Pick<HelpCall, 'id' | 'caller_id' | 'source' | 'note' | 'location' | 'created_at'>,
): HelpCall {
  return {
    ...fields,
    district_id: event.district_id,
    school_id: event.school_id,
    event_id: event.id,
    is_assistance: event.type === 'assistance',
    taken_by: null,
    taken_at: null,
    closed_by: null,
    closed_at: null,
  };
}

/** The events whose calls `event` shows: itself and those that it was changed from. */
export function getCallEventIds(event: SafetyEvent): string[] {
  return [event.id, ...event.changed_from_ids].slice(0, MAX_FILTER_VALUE_COUNT);
}

export function canAnswerCall(account: Account, call: HelpCall): boolean {
  const isEligible = account.role !== 'staff' || (account.is_responder && call.is_assistance);
  return isEligible && isParticipant(account, call) && account.id !== call.caller_id;
}

/** Each caller's latest open call. Those that nobody has taken come first, oldest first. */
export function listOpenCalls(calls: readonly HelpCall[]): HelpCall[] {
  const openCalls = calls.filter((call) => call.closed_at === null);
  const latestCalls = uniqBy(
    orderBy(openCalls, ['created_at'], ['desc']),
    (call) => call.caller_id,
  );
  return sortBy(latestCalls, [(call) => Number(call.taken_by !== null), 'created_at']);
}
