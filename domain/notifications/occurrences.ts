import type { SafetyEvent } from '../events/event';
import type { HelpCall } from '../help/helpCall';
import { getMessageWindowKey, type Message } from '../messages/message';
import type { RollCall } from '../rollCalls/rollCall';
import { getAlarmKey, type Notice } from './notice';

/** A notice as an open app derives it from its listeners. `key` matches that of the push. */
export interface Occurrence extends Notice {
  key: string;
  /** On the server clock; null if it has not happened. */
  occurredAt: number | null;
}

type EventOccurrence = Omit<Occurrence, 'event'>;

interface EventActivity {
  helpCalls: readonly HelpCall[];
  messages: readonly Message[];
  rollCalls: readonly RollCall[];
}

function listCallOccurrences(call: HelpCall): EventOccurrence[] {
  // The call that starts an Assistance is announced by that start.
  if (call.source === 'start') return [];
  const safeAt = call.closed_by === call.caller_id ? call.closed_at : null;
  return [
    { kind: 'need_help', key: call.id, actorId: call.caller_id, occurredAt: call.created_at },
    { kind: 'now_safe', key: call.id, actorId: call.caller_id, occurredAt: safeAt },
  ];
}

function getMessageOccurrence(message: Message): EventOccurrence {
  const key = getMessageWindowKey(message);
  return { kind: 'message', key, actorId: message.sender_id, occurredAt: message.sent_at };
}

function getRollCallOccurrence(rollCall: RollCall): EventOccurrence {
  return {
    kind: 'roll_call',
    key: rollCall.assignment_id,
    actorId: rollCall.assigned_by,
    recipientIds: [rollCall.assigned_to],
    occurredAt: rollCall.assigned_at,
  };
}

export function listActiveOccurrences(
  event: SafetyEvent,
  { helpCalls, messages, rollCalls }: EventActivity,
): Occurrence[] {
  const alarm = { key: getAlarmKey(event), actorId: event.last_alarm_by };
  const occurrences: EventOccurrence[] = [
    // Someone who calls for help joins the audience, but must not then hear the earlier alarm.
    { ...alarm, kind: 'start', occurredAt: event.last_alarm_at, callerIds: [] },
    { ...alarm, kind: 'mistake', occurredAt: event.mistake_flagged_at },
    ...helpCalls.flatMap(listCallOccurrences),
    ...rollCalls.map(getRollCallOccurrence),
    ...messages.map(getMessageOccurrence),
  ];
  const callerIds = helpCalls.map((call) => call.caller_id);
  return occurrences.map((occurrence) => ({ event, callerIds, ...occurrence }));
}

export function getEndOccurrence(event: SafetyEvent, helpCalls: readonly HelpCall[]): Occurrence {
  return {
    kind: 'end',
    event,
    key: event.id,
    actorId: event.ended_by,
    callerIds: helpCalls.map((call) => call.caller_id),
    occurredAt: event.outcome === 'replaced' ? null : event.ended_at,
  };
}
