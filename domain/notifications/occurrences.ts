import type { SafetyEvent } from '../events/event';
import { getAlarmKey, type Notice } from './notice';

/** A notice as an open app derives it from its listeners. `key` matches that of the push. */
export interface Occurrence extends Notice {
  key: string;
  /** On the server clock; null if it has not happened. */
  occurredAt: number | null;
}

export function listEventOccurrences(event: SafetyEvent): Occurrence[] {
  const alarm = { event, key: getAlarmKey(event), actorId: event.last_alarm_by };
  if (event.state !== 'active') {
    return [
      { kind: 'end', event, key: event.id, actorId: event.ended_by, occurredAt: event.ended_at },
    ];
  }
  return [
    { ...alarm, kind: 'start', occurredAt: event.last_alarm_at },
    { ...alarm, kind: 'mistake', occurredAt: event.mistake_flagged_at },
  ];
}
