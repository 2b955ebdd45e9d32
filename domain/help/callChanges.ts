import type { StaffStatus } from '../status/staffStatus';
import { getHelpCallId, type HelpCall } from './helpCall';

/** A repeated call keeps the details and the taker of `previous`, unless it is from elsewhere. */
export function continueCall(previous: HelpCall, repeated: HelpCall): HelpCall {
  if (repeated.location !== null && repeated.location !== previous.location) return repeated;
  const { location, taken_by, taken_at } = previous;
  return {
    ...repeated,
    note: repeated.note ?? previous.note,
    location,
    taken_by,
    taken_at: taken_at && repeated.created_at,
  };
}

/** What `call` lacks of its caller's `current` status, or null if nothing. */
export function getCallChanges(call: HelpCall, current: StaffStatus): Partial<HelpCall> | null {
  const { account_id, call_id, updated_at } = current;
  if (call_id === null) {
    return call.closed_at === null ? { closed_by: account_id, closed_at: updated_at } : null;
  }
  if (getHelpCallId(account_id, call_id) !== call.id) return null;

  const note = current.note ?? call.note;
  const location = current.location ?? call.location;
  if (call.closed_at !== null && call.closed_at < updated_at) {
    return { note, location, taken_by: null, taken_at: null, closed_by: null, closed_at: null };
  }
  return note === call.note && location === call.location ? null : { note, location };
}
