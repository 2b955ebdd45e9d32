import type { SafetyEvent } from '../events/event';
import { getAlarmKey } from './notice';

const FIRST_REMINDER_MS = 60 * 60_000;
const REMINDER_INTERVAL_MS = 24 * 60 * 60_000;

/** The key of the latest "still_open" notice that is due: an hour after the alarm, then daily. */
export function getReminderKey(event: SafetyEvent, now: number): string | null {
  const overdueMs = now - (event.last_alarm_at ?? now) - FIRST_REMINDER_MS;
  if (event.state !== 'active' || overdueMs < 0) return null;
  return `${getAlarmKey(event)}_${Math.floor(overdueMs / REMINDER_INTERVAL_MS)}`;
}
