import { expect, test } from 'vitest';
import { findCurrentTerms, restrictToTerms } from '../../../functions/src/rosterImport/plan/terms';
import { writeClever, writeOneRoster } from '../../support/rosters/formatWriters';
import { createSourceDistrict } from '../../support/rosters/sourceDistrict';
import { readFiles } from '../../support/rosters/uploads';

const SESSIONS = [
  { sourcedId: 'year', startDate: '2026-08-17', endDate: '2027-05-28' },
  { sourcedId: 'fall', startDate: '2026-08-17', endDate: '2026-12-18' },
  { sourcedId: 'spring', startDate: '2027-01-04', endDate: '2027-05-28' },
];

/** Zoë and Amir's class runs all year, Lena's in the fall and Theo's in the spring. */
function createTables(sessions = SESSIONS) {
  const tables = writeOneRoster(createSourceDistrict());
  tables['classes.csv'].forEach((row, index) => (row.termSourcedIds = SESSIONS[index].sourcedId));
  return { ...tables, 'academicSessions.csv': sessions };
}

async function listEnrolledNames(tables, today) {
  const roster = await readFiles(tables);
  return restrictToTerms(roster, findCurrentTerms(roster.terms, today), today)
    .students.filter(({ enrolments }) => enrolments.length > 0)
    .map(({ firstName }) => firstName);
}

test.each([
  ['before the year', '2026-07-01', ['year', 'fall']],
  ['in the fall', '2026-10-01', ['year', 'fall']],
  ['on the last day of the fall', '2026-12-18', ['year', 'fall']],
  ['in the winter break', '2026-12-28', ['year', 'spring']],
  ['after the year', '2030-01-01', ['year', 'spring']],
])('the current terms %s', async (_case, today, expectedIds) => {
  const { terms } = await readFiles(createTables());
  expect(findCurrentTerms(terms, today).map(({ id }) => id)).toEqual(expectedIds);
});

test('none of several undated terms is current', async () => {
  const { terms } = await readFiles(createTables([{ sourcedId: 'year' }]));
  expect(findCurrentTerms(terms, '2027-01-08')).toEqual([]);
});

test('last term’s class is not taken', async () => {
  expect(await listEnrolledNames(createTables(), '2027-01-08')).toEqual(['Zoë', 'Amir', 'Theo']);
});

test('an enrolment that has ended is not taken, though its class still runs', async () => {
  const tables = createTables();
  tables['enrollments.csv'][0].endDate = '2026-12-18';
  expect(await listEnrolledNames(tables, '2027-01-08')).toEqual(['Amir', 'Theo']);
});

test('an enrolment that has not begun is not taken while its term runs', async () => {
  const tables = createTables();
  tables['enrollments.csv'][0].beginDate = '2027-03-01';
  expect(await listEnrolledNames(tables, '2027-01-08')).toEqual(['Amir', 'Theo']);
});

test.each([
  ['with terms', createTables()],
  ['without terms', writeOneRoster(createSourceDistrict())],
])(
  'the first enrolments of an export %s are taken before the year starts',
  async (_case, tables) => {
    for (const row of tables['enrollments.csv']) row.beginDate = '2026-08-17';
    expect(await listEnrolledNames(tables, '2026-07-01')).toContain('Zoë');
  },
);

test('next term’s enrolment in a class of both terms is not taken', async () => {
  const tables = createTables();
  tables['classes.csv'][0].termSourcedIds = 'fall,spring';
  tables['enrollments.csv'][0].beginDate = '2027-01-04';
  expect(await listEnrolledNames(tables, '2026-10-01')).toEqual(['Amir', 'Lena']);
});

test.each([
  ['2027-01-04T00:00:00Z', '2027/05/28'],
  ['20270104', '20270528'],
  ['1/4/2027', '5/28/27 12:00 AM'],
  ['04.01.2027', '28.05.2027'],
  ['4-Jan-27', 'May 28, 2027'],
  ['46391', '46535'],
])('the dates %s and %s are read', async (startDate, endDate) => {
  const { terms } = await readFiles(createTables([{ sourcedId: 'year', startDate, endDate }]));
  expect(terms[0].dates).toEqual({ start: '2027-01-04', end: '2027-05-28' });
});

test('an ambiguous date is reported and not guessed', async () => {
  const sessions = [{ sourcedId: 'year', startDate: '1/4/2027', endDate: '6/2/2027' }];
  const { terms, warnings } = await readFiles(createTables(sessions));
  expect(terms[0].dates).toEqual({ start: null, end: null });
  expect(warnings).toMatchObject([{ file: 'academicSessions.csv', line: 2, subject: '1/4/2027' }]);
});

test('Clever’s terms come from its sections, month first', async () => {
  const tables = writeClever(createSourceDistrict());
  Object.assign(tables['sections.csv'][0], {
    Term_name: 'S2',
    Term_start: '1/4/27',
    Term_end: '6/2/27',
  });
  expect((await readFiles(tables)).terms).toMatchObject([
    { name: 'S2', dates: { start: '2027-01-04', end: '2027-06-02' } },
  ]);
});
