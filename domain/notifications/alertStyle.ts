import { mayEndWhileHiding } from '../events/event';
import type { Recipient } from '../push/device';
import type { PushPayload } from '../push/pushGateway';
import { shouldNotify } from './audience';
import type { Notice } from './notice';

export type AlertStyle = Pick<PushPayload, 'urgency' | 'sound'>;

/**
 * True when a person at `schoolId` may be hiding. A district administrator without a school
 * (null) can be in any building, so every Lockdown in the district counts.
 */
export function isInLockdown(
  schoolId: string | null,
  lockdownSchoolIds: readonly string[],
): boolean {
  return schoolId === null ? lockdownSchoolIds.length > 0 : lockdownSchoolIds.includes(schoolId);
}

/**
 * Decides whether and how `recipient` is alerted, for pushes and for the open app alike.
 * `lockdownSchoolIds` lists the district's schools with an active real Lockdown.
 */
export function getAlertStyle(
  notice: Notice,
  recipient: Recipient,
  lockdownSchoolIds: readonly string[],
): AlertStyle | null {
  if (!shouldNotify(notice, recipient)) return null;
  const { kind, event } = notice;
  if (kind === 'start' && !event.is_drill) {
    return { urgency: 'critical', sound: `alarm_${event.type}` };
  }
  const silentSchoolIds =
    event.state === 'ended' && mayEndWhileHiding(event)
      ? [...lockdownSchoolIds, event.school_id]
      : lockdownSchoolIds;
  if (isInLockdown(recipient.school_id, silentSchoolIds)) return { urgency: 'silent', sound: null };
  if (kind === 'need_help' && !event.is_drill) {
    return { urgency: 'critical', sound: 'alarm_assistance' };
  }
  return { urgency: 'normal', sound: 'chime' };
}
