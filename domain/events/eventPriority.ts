import { sortBy } from 'es-toolkit';
import type { ActionType } from '../actions/actionType';
import type { EventKind } from './event';

const TYPE_PRIORITY: readonly ActionType[] = [
  'lockdown',
  'evacuate',
  'shelter',
  'secure',
  'hold',
  'assistance',
];

/** Real events before drills, then by the danger of the type. */
export function sortEventsByPriority<Event extends EventKind>(events: readonly Event[]): Event[] {
  return sortBy(events, [
    (event) => Number(event.is_drill),
    (event) => TYPE_PRIORITY.indexOf(event.type),
  ]);
}
