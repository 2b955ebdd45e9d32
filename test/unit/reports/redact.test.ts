import { expect, test } from 'vitest';
import { EMPTY_REVIEW, getReportedName } from '../../../domain/reports/eventReport';
import { redactReport } from '../../../domain/reports/redact';
import { buildEvent } from '../support/builders';

function getExportedName(eventFields, field) {
  const report = { ...buildEvent(eventFields), review: EMPTY_REVIEW };
  const staff_names = { starter: 'Maya Torres', principal: 'Dana Whitfield' };
  const view = redactReport({ report, help_calls: [], staff_names, targets: [] }, false);
  return getReportedName(view, view.report[field]);
}

test.each(['started_by', 'last_alarm_by', 'ended_by'])(
  'an Assistance export does not name its caller in %s',
  (field) => {
    expect(getExportedName({ type: 'assistance', [field]: 'starter' }, field)).toBe(
      'A staff member',
    );
  },
);

test('a replaced Assistance does not name the next caller, who ended it', () => {
  const fields = { type: 'assistance', outcome: 'replaced', ended_by: 'principal' };
  expect(getExportedName(fields, 'ended_by')).toBe('A staff member');
});

test('an Assistance export names an administrator who ended it', () => {
  expect(getExportedName({ type: 'assistance', ended_by: 'principal' }, 'ended_by')).toBe(
    'Dana Whitfield',
  );
});

test('the export of another type names its starter', () => {
  expect(getExportedName({ type: 'hold' }, 'started_by')).toBe('Maya Torres');
});
