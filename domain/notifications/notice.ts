import type { SafetyEvent } from '../events/event';
import type { NoticeKind } from '../push/pushGateway';

/** An occurrence in an event that people may be notified of. */
export interface Notice {
  kind: NoticeKind;
  event: SafetyEvent;
  /** The account that caused it, which is never notified. */
  actorId: string | null;
  /** Replaces the usual audience, as the assignees of a "roll_call" notice do. */
  recipientIds?: string[] | null;
  /** The accounts that called for help in the event; they join a "team" audience. */
  callerIds?: readonly string[];
}

/** `key` identifies the occurrence, such as an event id or a status's client_id. */
export function getNotificationId(kind: NoticeKind, key: string): string {
  return `${kind}_${key}`;
}

/** The key of an event's latest "start" notice; each re-alert has its own. */
export function getAlarmKey(event: Pick<SafetyEvent, 'id' | 'alarm_count'>): string {
  return `${event.id}_${event.alarm_count}`;
}
