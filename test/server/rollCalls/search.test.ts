import { expect, test } from 'vitest';
import { rollCallsCallable } from '../../../domain/rollCalls/rollCallsCallable';
import {
  MAX_SEARCHES_PER_WINDOW,
  studentSearchesCollection,
} from '../../../functions/src/rollCalls/searchStudents';
import { createOverrides, createTestSchool } from '../../support/testSchool';
import { createTestServer } from '../../support/testServer';

const server = await createTestServer();
const SOFIA = { first_name: 'Sofía', last_name: 'O’Neill', grade: '3' };

async function createSearch(
  studentOverrides = [{ ...SOFIA, source_id: '088516' }],
  eventOverrides = {},
) {
  const { district, school, teacher } = await createTestSchool(server.db);
  const event = await district.addEvent(teacher, eventOverrides);
  await district.addStudents(await district.addClass(school), studentOverrides);
  await district.addStudents(await district.addClass(await district.addSchool()), [SOFIA]);
  const searchStudents = (text) =>
    server.call(teacher, rollCallsCallable, 'searchStudents', { event_id: event.id, text });
  return { teacher, searchStudents };
}

test.each(['sofia', "O'NEI", 'Sofía O', 'Oneill, So'])(
  '"%s" finds the school’s student, with only a name and grade',
  async (text) => {
    const { searchStudents } = await createSearch();

    expect(await searchStudents(text)).toEqual([{ ...SOFIA, id: expect.any(String) }]);
  },
);

test('a search returns at most five students', async () => {
  const { searchStudents } = await createSearch(createOverrides(9, () => ({ first_name: 'Sam' })));

  expect(await searchStudents('Sam')).toHaveLength(5);
});

test('a search is logged', async () => {
  const { teacher, searchStudents } = await createSearch();

  await searchStudents('Sofia');

  expect(await server.db.find(studentSearchesCollection, { account_id: teacher.id })).toMatchObject(
    [{ searches: [{ text: 'Sofia' }] }],
  );
});

test('searches past the rate limit are refused', async () => {
  const { searchStudents } = await createSearch();
  for (let count = 0; count < MAX_SEARCHES_PER_WINDOW; count += 1) await searchStudents('Sofia');

  await expect(searchStudents('Sofia')).rejects.toThrow('Too many searches');
});

test('there is no search once the event has ended', async () => {
  const { searchStudents } = await createSearch([SOFIA], { state: 'ended' });

  await expect(searchStudents('Sofia')).rejects.toThrow('not active');
});
