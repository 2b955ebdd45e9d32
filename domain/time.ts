import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { intlFormat } from 'date-fns/intlFormat';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

const LOCALE = { locale: 'en-US' };
const TIME_OF_DAY = { hour: 'numeric', minute: '2-digit' } as const;

/** Such as "2:05 PM". */
export function formatTime(time: number, timeZone: string): string {
  return intlFormat(time, { ...TIME_OF_DAY, timeZone }, LOCALE);
}

/** Such as "Jan 8, 2:05 PM". */
export function formatDateTime(time: number, timeZone: string): string {
  return intlFormat(time, { month: 'short', day: 'numeric', ...TIME_OF_DAY, timeZone }, LOCALE);
}

/** "4:07" under an hour, then "2 h 5 min", then "3 days". */
export function formatElapsed(durationMs: number): string {
  const elapsedMs = Math.max(0, durationMs);
  const hours = millisecondsToHours(elapsedMs);
  const minutes = millisecondsToMinutes(elapsedMs) % 60;
  if (hours >= 24)
    return formatDistanceStrict(0, elapsedMs, { unit: 'day', roundingMethod: 'floor' });
  if (hours >= 1) return `${hours} h ${minutes} min`;
  return `${minutes}:${String(millisecondsToSeconds(elapsedMs) % 60).padStart(2, '0')}`;
}
