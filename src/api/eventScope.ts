import type { SchoolScope } from '../../domain/accounts/permissions';
import type { SafetyEvent } from '../../domain/events/event';

/** The fields that every document of an event carries, and that queries for them filter by. */
export interface EventScope extends SchoolScope {
  event_id: string;
}

export function getEventScope({ id, district_id, school_id }: SafetyEvent): EventScope {
  return { district_id, school_id, event_id: id };
}
