import { intlFormat } from 'date-fns/intlFormat';
import { formatTime } from '../time';

const LOCALE = { locale: 'en-US' };

/** The calendar date in `timeZone`, as "2026-10-05". */
export function getLocalDate(time: number, timeZone: string): string {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const;
  const [month, day, year] = intlFormat(time, options, LOCALE).split('/');
  return `${year}-${month}-${day}`;
}

/** The time of day in `timeZone`, as "14:05". */
export function getLocalTime(time: number, timeZone: string): string {
  const options = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone } as const;
  return intlFormat(time, options, LOCALE);
}

/** Formats "2026-10-05" as "Oct 5, 2026". */
export function formatLocalDate(localDate: string): string {
  const options = { year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' } as const;
  return intlFormat(Date.parse(localDate), options, LOCALE);
}

/** Formats "14:05" as "2:05 PM". */
export function formatLocalTime(localTime: string): string {
  return formatTime(Date.parse(`1970-01-01T${localTime}:00Z`), 'UTC');
}

/** Such as "2:05:09 PM". */
export function formatTimeWithSeconds(time: number, timeZone: string): string {
  const options = { hour: 'numeric', minute: '2-digit', second: '2-digit', timeZone } as const;
  return intlFormat(time, options, LOCALE);
}

/** Such as "Oct 5, 2026, 2:05 PM CDT". */
export function formatTimestamp(time: number, timeZone: string): string {
  const options = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short', timeZone } as const;
  return `${formatLocalDate(getLocalDate(time, timeZone))}, ${intlFormat(time, options, LOCALE)}`;
}
