import type { SafetyEvent } from '../events/event';
import type { HelpCall } from './helpCall';

/** The call that the Assistance `start` makes in the active event `eventId`. */
export function createAssistanceCall(start: SafetyEvent, eventId: string, now: number): HelpCall {
  return {
    id: start.id,
    district_id: start.district_id,
    school_id: start.school_id,
    event_id: eventId,
    caller_id: start.started_by,
    is_assistance: true,
    note: start.details.reason,
    location: start.details.location,
    created_at: now,
    taken_by: null,
    taken_at: null,
    closed_at: null,
  };
}
