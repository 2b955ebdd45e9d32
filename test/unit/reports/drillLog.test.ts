import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { measureYearProgress } from '../../../domain/reports/drillTargets';
import { getOverallDirection } from '../../../domain/reports/drillTrend';
import { redactLog } from '../../../domain/reports/redact';
import { buildLogCsv } from '../../../src/screens/Reports/DrillLog/buildLogCsv';

const FIRE = { type: 'evacuate', reason: 'Fire' };
const GAS_LEAK = { type: 'evacuate', reason: 'Gas leak' };
const ANY_EVACUATE = { type: 'evacuate', reason: null };

describe('drills still due', () => {
  const targets = [
    { ...ANY_EVACUATE, count: 3 },
    { ...FIRE, count: 2 },
  ];

  test.each([
    ['overlapping targets do not add up', [], 3],
    ['one drill serves its type and its reason', [FIRE, FIRE], 1],
    ['another reason leaves a reason target due', [GAS_LEAK, GAS_LEAK, GAS_LEAK], 2],
    ['a reason matches in any letter case', [FIRE, GAS_LEAK, { ...FIRE, reason: 'FIRE' }], 0],
    ['another type serves neither', [{ type: 'shelter', reason: 'Fire' }], 3],
  ])('%s', (_title, drills, expectedCount) => {
    expect(measureYearProgress(targets, drills).dueCount).toBe(expectedCount);
  });
});

describe('trend', () => {
  function buildDrill(seconds, { type = 'evacuate', rollCallCount = 1 } = {}) {
    const students =
      seconds === null
        ? { total_count: 1, accounted_count: 0, all_accounted_ms: null }
        : { total_count: 1, accounted_count: 1, all_accounted_ms: seconds * 1000 };
    const roll_calls = { total_count: rollCallCount };
    return {
      source: 'app',
      type,
      report: { staff: { all_accounted_ms: 1000 }, students, roll_calls },
    };
  }

  test.each([
    [[300, 200], 'improving'],
    [[200, 300], 'slower'],
    [[900, 200, 200, 205], 'steady'],
    [[300, 200, null], 'incomplete'],
    [[300], 'unknown'],
  ])('times of %j s are %s', (times, expectedDirection) => {
    expect(getOverallDirection(times.map((seconds) => buildDrill(seconds)))).toBe(
      expectedDirection,
    );
  });

  test('drills of different types are not compared', () => {
    expect(getOverallDirection([buildDrill(300), buildDrill(100, { type: 'lockdown' })])).toBe(
      'unknown',
    );
  });

  test('a drill without a roll call is left out', () => {
    const drills = [buildDrill(300), buildDrill(200), buildDrill(null, { rollCallCount: 0 })];

    expect(getOverallDirection(drills)).toBe('improving');
  });
});

describe('CSV', () => {
  function exportDrillRow(overrides) {
    const drill = { ...FIRE, source: 'manual', duration_minutes: 5, ...overrides };
    const targets = [{ type: 'evacuate', reason: 'Bus', count: 1 }];
    const log = { school_year: 2025, targets, schools: [{ school: {}, drills: [drill] }] };
    return Papa.parse(buildLogCsv(redactLog(log, true)), { header: true }).data[0];
  }

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    'a note of %j stays text',
    (note) => {
      expect(exportDrillRow({ conditions: note }).Conditions).toBe(`'${note}`);
    },
  );

  test('a typed reason is left out', () => {
    expect(exportDrillRow({ reason: 'Ava Abbott pulled the alarm' }).Reason).toBe('Other');
  });

  test('a reason that a target names is kept', () => {
    expect(exportDrillRow({ reason: 'bus' }).Reason).toBe('Bus');
  });
});
