import { expect, test } from 'vitest';
import { formatDateTime, formatElapsed } from '../../domain/time';

test.each([
  [-500, '0:00'],
  [247_000, '4:07'],
  [7_500_000, '2 h 5 min'],
  [47 * 3_600_000, '1 day'],
])('formatElapsed(%i) is %s', (durationMs, expectedText) => {
  expect(formatElapsed(durationMs)).toBe(expectedText);
});

test('a time is shown in the given timezone', () => {
  expect(formatDateTime(Date.UTC(2027, 0, 9, 2, 5), 'America/Chicago')).toMatch(
    /^Jan 8, 8:05\sPM$/,
  );
});
