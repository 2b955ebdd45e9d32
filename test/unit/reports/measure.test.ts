import { describe, expect, test } from 'vitest';
import { measureStaff } from '../../../domain/reports/measureStaff';
import { measureStudents } from '../../../domain/reports/measureStudents';
import { buildEvent } from '../support/builders';

const event = buildEvent({ activated_at: 0, ended_at: 100 });

describe('staff', () => {
  const enabledStaff = ['starter', 'a', 'b', 'c', 'd'].map((id) => ({ id, display_name: id }));
  const buildStatus = (account_id, first_responded_at, status = 'safe') => ({
    account_id,
    first_responded_at,
    status,
  });

  test('reached means that they started it, were sent it, saw it or responded', () => {
    const { staff } = measureStaff(event, {
      enabledStaff,
      delivery: { sent_ids: ['a', 'districtAdmin'] },
      receipts: [{ account_id: 'b' }],
      statuses: [buildStatus('c', 10)],
    });

    expect(staff).toMatchObject({ total_count: 5, reached_count: 4, seen_count: 3 });
  });

  test('an event sent to the team counts only responders, administrators and callers', () => {
    const { staff } = measureStaff(
      { ...event, audience: 'team' },
      {
        enabledStaff: [
          { id: 'starter', role: 'staff' },
          { id: 'caller', role: 'staff' },
          { id: 'nurse', role: 'staff', is_responder: true },
          { id: 'principal', role: 'school_admin' },
          { id: 'teacher', role: 'staff' },
        ],
        helpCalls: [{ caller_id: 'caller' }],
        statuses: [buildStatus('nurse', 10), buildStatus('teacher', 10)],
        receipts: [],
      },
    );

    expect(staff).toMatchObject({ total_count: 4, responded_count: 1 });
  });

  test('a visitor’s response does not stand in for a missing one', () => {
    const statuses = ['starter', 'a', 'b', 'c', 'visitor'].map((id) => buildStatus(id, 10));

    const { staff } = measureStaff(event, { enabledStaff, statuses, receipts: [] });

    expect(staff).toMatchObject({ total_count: 6, all_accounted_ms: null });
  });
});

describe('the time at which a student is accounted for', () => {
  const baseline = { student_ids: ['ava'], open_roster_sizes: {} };

  function buildRollCall(mark, index) {
    return {
      id: `rollCall${index}`,
      class_name: `Class ${index}`,
      state: 'submitted',
      submitted_at: (index + 1) * 10,
      roster: [{ id: 'ava' }],
      removed_students: [],
      marks: { ava: { mark } },
      refused_marks: {},
    };
  }

  test.each([
    [['absent'], 10],
    [['absent', 'present'], 10],
    [['missing', 'present'], 20],
    [['missing', 'absent'], null],
    [['with_other'], null],
  ])('marks of %j, 10 ms apart, give %s', (marks, expectedMs) => {
    const { students } = measureStudents(event, baseline, marks.map(buildRollCall), []);

    expect(students.all_accounted_ms).toBe(expectedMs);
  });
});
