import { mapValues, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARKS } from '../../../domain/rollCalls/marks';
import { tallyStudents } from '../../../domain/rollCalls/studentTally';
import { buildMarks } from '../../support/eventData';

const STUDENTS = range(6).map((index) => ({ id: `student${index}` }));
const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };

function buildRollCall(overrides, index) {
  return {
    id: `rollCall${index}`,
    roster: [],
    removed_students: [],
    marks: {},
    refused_marks: {},
    submitted_at: 0,
    ...overrides,
  };
}

function buildSighting(overrides, index) {
  return { id: `sighting${index}`, is_withdrawn: false, reported_at: 0, ...overrides };
}

const studentIdArbitrary = fc.constantFrom(...STUDENTS.map(({ id }) => id));
const marksArbitrary = fc.dictionary(
  studentIdArbitrary,
  fc.record({ mark: fc.constantFrom(...MARKS) }),
  { maxKeys: 3 },
);
const rollCallsArbitrary = fc
  .array(
    fc.record({
      roster: fc.subarray(STUDENTS),
      marks: marksArbitrary,
      submitted_at: fc.option(fc.nat(3)),
      refused_marks: fc.dictionary(
        fc.constant('teacher'),
        fc.record({ marks: marksArbitrary, received_at: fc.nat(3) }),
        { maxKeys: 1 },
      ),
    }),
    { maxLength: 4 },
  )
  .map((items) => items.map(buildRollCall));
const sightingsArbitrary = fc
  .array(
    fc.record({
      student_id: fc.option(studentIdArbitrary),
      is_withdrawn: fc.boolean(),
      reported_at: fc.nat(3),
    }),
    { maxLength: 3 },
  )
  .map((items) => items.map(buildSighting));

function getIdsByState({ entries }) {
  return mapValues(entries, (stateEntries) => stateEntries.map(({ student }) => student.id).sort());
}

test('the tally does not depend on arrival order', () => {
  const timesArbitrary = fc.array(fc.nat(9), { minLength: 7, maxLength: 7 });
  const property = fc.property(
    rollCallsArbitrary,
    sightingsArbitrary,
    timesArbitrary,
    (rollCalls, sightings, times) => {
      const retimedRollCalls = rollCalls.map((item, index) => ({
        ...item,
        submitted_at: item.submitted_at === null ? null : times[index],
      }));
      const retimedSightings = sightings.map((item, index) => ({
        ...item,
        reported_at: times.at(-1 - index),
      }));

      const reordered = tallyStudents(
        STUDENTS.toReversed(),
        sortBy(retimedRollCalls, ['submitted_at']),
        sortBy(retimedSightings, ['reported_at']),
      );

      expect(getIdsByState(reordered)).toEqual(
        getIdsByState(tallyStudents(STUDENTS, rollCalls, sightings)),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no child is accounted for unless someone saw them or marked them absent', () => {
  const property = fc.property(rollCallsArbitrary, sightingsArbitrary, (rollCalls, sightings) => {
    const receivedMarks = rollCalls.flatMap(({ marks, submitted_at, refused_marks }) => [
      ...Object.entries(submitted_at === null ? {} : marks),
      ...Object.entries(refused_marks.teacher?.marks ?? {}),
    ]);
    const supportedIds = [
      ...receivedMarks
        .filter(([, { mark }]) => mark === 'present' || mark === 'absent')
        .map(([id]) => id),
      ...sightings
        .filter((sighting) => !sighting.is_withdrawn)
        .map((sighting) => sighting.student_id),
    ];

    const tally = tallyStudents(STUDENTS, rollCalls, sightings);

    const { present, absent, found } = getIdsByState(tally);
    expect(supportedIds).toEqual(expect.arrayContaining([...present, ...absent, ...found]));
    expect(tally.accountedCount).toBe(present.length + absent.length + found.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('each student is counted exactly once', () => {
  const property = fc.property(rollCallsArbitrary, sightingsArbitrary, (rollCalls, sightings) => {
    const ids = Object.values(getIdsByState(tallyStudents(STUDENTS, rollCalls, sightings))).flat();

    expect(ids.sort()).toEqual(STUDENTS.map(({ id }) => id));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [['missing', 'present'], 'found'],
  [['missing', 'absent'], 'missing'],
  [['missing', 'with_other'], 'missing'],
  [['with_other', 'absent'], 'unconfirmed'],
  [[], 'no_roll_call'],
])('a student marked %j is %s', (marks, expectedState) => {
  const roster = STUDENTS.slice(0, 1);
  const rollCalls = marks.map((mark, index) =>
    buildRollCall({ roster, marks: buildMarks(roster, mark) }, index),
  );

  expect(tallyStudents(roster, rollCalls, []).entries[expectedState]).toHaveLength(1);
});

test('a missing child stays in the tally after their record is deactivated', () => {
  const roster = STUDENTS.slice(0, 1);

  const tally = tallyStudents(
    [],
    [buildRollCall({ roster, marks: buildMarks(roster, 'missing') }, 0)],
    [],
  );

  expect(tally.entries.missing).toHaveLength(1);
});
