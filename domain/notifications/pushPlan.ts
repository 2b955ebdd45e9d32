import { uniqBy } from 'es-toolkit';
import { isRealLockdown, type SafetyEvent } from '../events/event';
import type { Recipient } from '../push/device';
import { pushedAlarmSchema, type PushPayload } from '../push/pushGateway';
import { getAlertStyle } from './alertStyle';
import type { Notice } from './notice';
import { getNoticeText } from './wording';

/** How long a notification is worth delivering. */
export const NOTIFICATION_TTL_SECONDS = 15 * 60;

const MINOR_KINDS: readonly Notice['kind'][] = ['message', 'now_safe', 'still_open', 'mistake'];

export interface NoticeContext {
  notificationId: string;
  schoolName: string;
  /** Every active event in the district. */
  activeEvents: readonly SafetyEvent[];
}

export interface PlannedPush {
  accountIds: string[];
  payload: PushPayload;
}

export function getLockdownSchoolIds(activeEvents: readonly SafetyEvent[]): string[] {
  return activeEvents.filter(isRealLockdown).map((event) => event.school_id);
}

/** Returns one push for each urgency that `notice` has among `recipients`. */
export function planPushes(
  notice: Notice,
  recipients: readonly Recipient[],
  { notificationId, schoolName, activeEvents }: NoticeContext,
): PlannedPush[] {
  const { kind, event } = notice;
  // An offline phone keeps only its last push, so a minor one must not displace a stored alarm.
  const isMinor =
    MINOR_KINDS.includes(kind) ||
    (event.is_drill &&
      activeEvents.some((other) => other.school_id === event.school_id && !other.is_drill));
  const commonFields = {
    ...getNoticeText(kind, event, schoolName, activeEvents),
    kind,
    isDrill: event.is_drill,
    eventId: event.id,
    ...(kind === 'start' && { alarm: pushedAlarmSchema.parse(event) }),
    notificationId,
    collapseId: kind === 'message' ? `message_${event.id}` : notificationId,
    ttlSeconds: isMinor ? 0 : NOTIFICATION_TTL_SECONDS,
  };
  const lockdownSchoolIds = getLockdownSchoolIds(activeEvents);
  const pushes = new Map<PushPayload['urgency'], PlannedPush>();
  for (const recipient of uniqBy(recipients, ({ account_id }) => account_id)) {
    const style = getAlertStyle(notice, recipient, lockdownSchoolIds);
    if (!style) continue;
    const push = pushes.get(style.urgency) ?? {
      accountIds: [],
      payload: { ...commonFields, ...style },
    };
    push.accountIds.push(recipient.account_id);
    pushes.set(style.urgency, push);
  }
  return [...pushes.values()];
}
