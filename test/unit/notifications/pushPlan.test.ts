import { describe, expect, test } from 'vitest';
import { planPushes } from '../../../domain/notifications/pushPlan';
import { noticeKindSchema } from '../../../domain/push/pushGateway';
import { buildEvent } from '../support/builders';

const RECIPIENTS = Object.entries({
  teacher: {},
  nurse: { is_responder: true },
  principal: { role: 'school_admin' },
  director: { role: 'district_admin', school_id: null },
  directorElsewhere: { role: 'district_admin', school_id: 'other' },
  teacherElsewhere: { school_id: 'other' },
}).map(([account_id, overrides]) => ({
  account_id,
  district_id: 'district',
  school_id: 'school',
  role: 'staff',
  is_responder: false,
  ...overrides,
}));

const SCHOOL = ['teacher', 'nurse', 'principal'];
const DIRECTORS = ['director', 'directorElsewhere'];
const FOLLOW_UP_KINDS = noticeKindSchema.options.filter((kind) => kind !== 'start');

function planNotice(kind, eventOverrides, { activeEvents = [], ...noticeOverrides } = {}) {
  const notice = { kind, event: buildEvent(eventOverrides), actorId: null, ...noticeOverrides };
  return planPushes(notice, RECIPIENTS, {
    notificationId: 'id',
    schoolName: 'Cedar Ridge',
    activeEvents,
  });
}

function getPayload(accountId, kind, eventOverrides, activeEvents = []) {
  return planNotice(kind, eventOverrides, { activeEvents, recipientIds: [accountId] })[0].payload;
}

describe('who is told', () => {
  test.each([
    ['start', { type: 'hold' }, {}, [...SCHOOL, ...DIRECTORS]],
    ['start', { type: 'hold' }, { actorId: 'teacher' }, ['nurse', 'principal', ...DIRECTORS]],
    ['start', { type: 'hold', is_drill: true }, {}, SCHOOL],
    ['start', { type: 'assistance' }, {}, SCHOOL],
    ['start', { type: 'assistance', audience: 'team' }, {}, ['nurse', 'principal']],
    ['end', { type: 'assistance', audience: 'team' }, { callerIds: ['teacher'] }, SCHOOL],
    ['need_help', { type: 'hold' }, {}, ['principal', ...DIRECTORS]],
    ['need_help', { type: 'assistance' }, {}, ['nurse', 'principal']],
    ['roll_call', { type: 'hold' }, { recipientIds: ['teacher'] }, ['teacher']],
    ['still_open', { type: 'hold' }, {}, ['principal']],
  ])('%s of %o with %o', (kind, event, notice, expectedIds) => {
    expect(planNotice(kind, event, notice).flatMap((push) => push.accountIds)).toEqual(expectedIds);
  });
});

describe('how it sounds', () => {
  const lockdown = buildEvent({ id: 'lockdown', type: 'lockdown' });

  test('a real start is critical even during a Lockdown', () => {
    expect(getPayload('teacher', 'start', { type: 'evacuate' }, [lockdown])).toMatchObject({
      urgency: 'critical',
      sound: 'alarm_evacuate',
    });
  });

  test.each(FOLLOW_UP_KINDS)('%s is silent during a Lockdown', (kind) => {
    expect(getPayload('principal', kind, { type: 'hold' }, [lockdown])).toMatchObject({
      urgency: 'silent',
      sound: null,
    });
  });

  test('a drill’s start is silent during a Lockdown', () => {
    expect(getPayload('teacher', 'start', { is_drill: true }, [lockdown]).sound).toBeNull();
  });

  test('a Lockdown’s own end is silent', () => {
    expect(getPayload('teacher', 'end', { type: 'lockdown', state: 'ended' }).sound).toBeNull();
  });

  test('Need Help in a Lockdown still sounds for an administrator at another school', () => {
    expect(getPayload('directorElsewhere', 'need_help', lockdown, [lockdown]).urgency).toBe(
      'critical',
    );
  });

  test.each(noticeKindSchema.options)('%s in a drill chimes and says DRILL', (kind) => {
    expect(getPayload('principal', kind, { type: 'lockdown', is_drill: true })).toMatchObject({
      urgency: 'normal',
      sound: 'chime',
      title: expect.stringContaining('Lockdown DRILL'),
    });
  });
});

describe('what it says', () => {
  const assistance = {
    type: 'assistance',
    details: { location: 'Room 12', reason: 'Medical', destination: null },
  };
  const lockdown = buildEvent({ id: 'lockdown', type: 'lockdown' });

  test('a start names its room', () => {
    expect(getPayload('nurse', 'start', assistance).body).toContain('Medical · Room 12');
  });

  test('no room is named during a Lockdown', () => {
    expect(getPayload('nurse', 'start', assistance, [lockdown]).body).not.toContain('Room 12');
  });

  test('a typed reason is left out', () => {
    const details = { ...assistance.details, reason: 'Ava fainted' };
    expect(getPayload('nurse', 'start', { ...assistance, details }).body).not.toContain('Ava');
  });

  test('an ending names what is still active', () => {
    expect(getPayload('teacher', 'end', { type: 'secure' }, [lockdown]).body).toBe(
      'Still active: Lockdown.',
    );
  });
});
