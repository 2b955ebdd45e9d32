import { expect, test } from 'vitest';
import { findReachGap } from '../../../domain/push/reachGap';
import { buildDevice } from '../../support/pushMocks/pushBuilders';

const NOW = Date.now();
const SIXTY_DAYS_AGO = NOW - 60 * 24 * 60 * 60_000;
const TEACHER = { role: 'staff', school_id: 'school', auth_user_id: 'uid' };
const DORMANT = { updated_at: SIXTY_DAYS_AGO - 1 };
const ALERTS_OFF = { alerts_allowed: false };

test.each([
  ['a working phone', null, [{}]],
  ['no phone', 'no_phone', []],
  ['a phone opened exactly 60 days ago', null, [{ updated_at: SIXTY_DAYS_AGO }]],
  ['a phone opened over 60 days ago', 'dormant', [DORMANT]],
  ['alerts off', 'alerts_off', [ALERTS_OFF]],
  ['alerts on only on a dormant phone', 'alerts_off', [DORMANT, ALERTS_OFF]],
  ['critical alerts off', 'critical_off', [{ critical_allowed: false }]],
  ['a platform that is not set up', 'no_channel', [{ platform: 'android' }]],
  ['one working phone among others', null, [DORMANT, ALERTS_OFF, {}]],
])('%s gives the gap %s', (_name, expectedGap, deviceOverrides) => {
  const devices = deviceOverrides.map((overrides) => buildDevice('ios', overrides));

  expect(findReachGap(TEACHER, devices, ['android'], NOW)).toBe(expectedGap);
});

test.each([
  ['an unlinked account', 'never_signed_in', { auth_user_id: null }],
  ['staff without a school', 'no_school', { school_id: null }],
  ['a district administrator without a school', null, { school_id: null, role: 'district_admin' }],
])('%s gives the gap %s', (_name, expectedGap, overrides) => {
  const account = { ...TEACHER, ...overrides };

  expect(findReachGap(account, [buildDevice('ios')], [], NOW)).toBe(expectedGap);
});
