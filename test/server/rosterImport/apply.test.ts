import { afterEach, expect, test, vi } from 'vitest';
import { eventsCollection } from '../../../domain/events/event';
import {
  importProgressCallable,
  rosterImportCallable,
} from '../../../domain/rosterImport/importCallables';
import { UNNAMED_SCHOOL_ID } from '../../../domain/rosterImport/preview';
import { Batch } from '../../../functions/src/core/database';
import { PRIVATE_VALUE, writeOneRoster } from '../../support/rosters/formatWriters';
import { toUploads } from '../../support/rosters/uploads';
import { createTestServer } from '../../support/testServer';
import { describeCallableAccess } from '../support/callableAccess';
import { createImportedFixture, createImportFixture } from './importFixture';

const server = await createTestServer();
const SHORT_LIST = { 'list.csv': 'Name,Class\nAna Cruz,4A' };
const NO_WRITES = { added: 0, changed: 0, leaving: 0 };
afterEach(() => vi.restoreAllMocks());

/** Runs `intercept` before each batch that creates a document in `collectionName` commits. */
function interceptCommit(collectionName, intercept) {
  const { commit } = Batch.prototype;
  const create = vi.spyOn(Batch.prototype, 'create');
  vi.spyOn(Batch.prototype, 'commit').mockImplementation(async function () {
    const callIndex = create.mock.contexts.indexOf(this);
    if (create.mock.calls[callIndex]?.[0].name === collectionName) await intercept();
    return commit.call(this);
  });
}

async function countStored({ loadStored }) {
  const { schools, accounts, classes, students } = await loadStored();
  return {
    schools: schools.length,
    accounts: accounts.length,
    classes: classes.length,
    students: students.length,
  };
}
const IMPORTED_COUNTS = { schools: 2, accounts: 4, classes: 3, students: 4 };

const listAccess = {
  allowed: ['districtAdmin'],
  createInput: ({ school }) => ({
    files: toUploads(SHORT_LIST),
    import_id: 'attempt',
    school_matches: { [UNNAMED_SCHOOL_ID]: school.id },
  }),
};
describeCallableAccess(server, rosterImportCallable, { preview: listAccess, apply: listAccess });
describeCallableAccess(server, importProgressCallable, {
  getProgress: {
    allowed: ['districtAdmin', 'otherDistrictAdmin'],
    createInput: () => ({ import_id: 'attempt' }),
  },
});

test('a preview counts each school’s changes and writes nothing', async () => {
  const { previewImport, loadStored } = await createImportFixture(server);
  const before = await loadStored();

  const { schools } = await previewImport();

  expect(schools).toMatchObject([
    {
      name: 'Juniper Hill Elementary',
      is_new: true,
      counts: { staff: { added: 2 }, classes: { added: 2 }, students: { added: 3 } },
    },
    { name: 'Lakeshore Academy', counts: { students: { added: 1 } } },
  ]);
  expect(await loadStored()).toEqual(before);
});

test('a preview lists the rows left out by file, line and reason', async () => {
  const { source, previewImport } = await createImportFixture(server);
  source.staff[0].email = '';
  source.staff[1].email = '';
  expect((await previewImport()).problems[0]).toEqual({
    file: 'users.csv',
    reason: expect.stringContaining('No valid email'),
    row_count: 2,
    line_ranges: ['2–3'],
    examples: ['Imani Walsh', 'Pavel Novak'],
  });
});

test('applying links a student to their school, class and teacher', async () => {
  const { findStored } = await createImportedFixture(server);
  const [school, teacher, classGroup, student] = await Promise.all(
    ['Juniper', 'Imani', 'Grade 4 Otters', 'Zoë'].map(findStored),
  );

  expect(school.timezone).toBe('America/Denver');
  expect(teacher).toMatchObject({ school_id: school.id, role: 'staff', source: 'import' });
  expect(classGroup).toMatchObject({ school_id: school.id, homeroom_staff_id: teacher.id });
  expect(student).toMatchObject({
    school_id: school.id,
    source_id: '088516',
    class_id: classGroup.id,
    last_first_key: 'munoz zoe',
  });
});

test('an unused column is neither previewed nor stored', async () => {
  const { previewImport, applyImport, loadStored } = await createImportFixture(server);
  const outputs = [await previewImport(), await applyImport(), await loadStored()];
  expect(JSON.stringify(outputs)).not.toContain(PRIVATE_VALUE);
});

test('applying a second time changes nothing', async () => {
  const { applyImport, loadStored } = await createImportedFixture(server);
  const before = await loadStored();
  expect((await applyImport()).written_counts).toEqual(NO_WRITES);
  expect(await loadStored()).toEqual(before);
});

test('applying again after a failure adds only what is missing', async () => {
  const fixture = await createImportFixture(server);
  interceptCommit('students', () => Promise.reject(new Error('connection lost')));
  await expect(fixture.applyImport()).rejects.toThrow('connection lost');
  vi.restoreAllMocks();

  expect((await fixture.applyImport()).written_counts).toEqual({ ...NO_WRITES, added: 4 });
  expect(await countStored(fixture)).toEqual(IMPORTED_COUNTS);
});

test('two simultaneous imports add nothing twice', async () => {
  const fixture = await createImportFixture(server);
  await Promise.allSettled([fixture.applyImport(), fixture.applyImport()]);
  expect(await countStored(fixture)).toEqual(IMPORTED_COUNTS);
});

test('progress can be read while the import writes', async () => {
  const { director, applyImport } = await createImportFixture(server);
  const request = { import_id: 'attempt' };
  let progress;
  interceptCommit('students', async () => {
    progress = await server.call(director, importProgressCallable, 'getProgress', request);
  });
  await applyImport(request);
  expect(progress).toEqual({ done_count: 6, total_count: 10 });
});

test('a school with an active event is not changed, and the others are', async () => {
  const { district, source, applyImport, findStored, listChanges } =
    await createImportedFixture(server);
  await district.addEvent(await findStored('Imani'));
  source.students[0].lastName = 'Reyes';
  Object.assign(source.students[1], { schoolId: '020', classIds: ['c3'] });
  source.students[3].lastName = 'Brandt-Lee';

  const result = await applyImport();

  expect(result.skipped_school_names).toEqual(['Juniper Hill Elementary']);
  expect(await listChanges()).toEqual(['changed Zoë Reyes', 'changed Amir Haddad']);
});

test('a skipped school stays skipped if its event ends during the import', async () => {
  const { district, source, applyImport, findStored } = await createImportedFixture(server);
  const event = await district.addEvent(await findStored('Imani'));
  const student = await findStored('Zoë');
  source.classes.push({ ...source.classes[0], id: 'c4' }, { ...source.classes[2], id: 'c5' });
  source.students[0].classIds = ['c4'];
  interceptCommit('classGroups', () =>
    server.db.createBatch().update(eventsCollection, event.id, { state: 'ended' }).commit(),
  );

  await applyImport();

  expect((await server.db.get(eventsCollection, event.id)).state).toBe('ended');
  expect(await findStored('Zoë')).toEqual(student);
});

test('a list with unknown column names asks for a mapping', async () => {
  const { previewImport } = await createImportFixture(server);
  const result = await previewImport({ tables: { 'list.csv': 'Apellido,Nombre\nCruz,Ana' } });
  expect(result).toMatchObject({
    status: 'needs_columns',
    list: { headers: ['Apellido', 'Nombre'] },
  });
});

function addTermIds(tables) {
  tables['classes.csv'].forEach((row, index) => (row.termSourcedIds = `term${index}`));
  return tables;
}

test('only the classes of the chosen terms are applied', async () => {
  const { source, applyImport, loadStored } = await createImportFixture(server);
  await applyImport({ tables: addTermIds(writeOneRoster(source)), term_ids: ['term2'] });
  expect((await loadStored()).classes).toMatchObject([{ name: 'Science' }]);
});

test.each([
  [
    'a new school without a timezone',
    () => ({ timezones: { '010': 'America/Denver' } }),
    'timezone for Lakeshore Academy',
  ],
  ['a list without a school', () => ({ tables: SHORT_LIST }), 'Choose the school'],
  [
    'undated terms with none chosen',
    (tables) => ({ tables: addTermIds(tables) }),
    'at least one term',
  ],
  [
    'a delta export',
    (tables) => ({ tables: { ...tables, 'manifest.csv': 'propertyName,value\nfile.users,delta' } }),
    'delta export',
  ],
])('%s is refused before anything is written', async (_case, createOptions, expectedMessage) => {
  const { source, applyImport, loadStored } = await createImportFixture(server);
  const before = await loadStored();
  await expect(applyImport(createOptions(writeOneRoster(source)))).rejects.toThrow(expectedMessage);
  expect(await loadStored()).toEqual(before);
});
