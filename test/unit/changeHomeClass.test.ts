import { expect, test } from 'vitest';
import { changeHomeClass } from '../../src/screens/District/Rosters/changeHomeClass';

test('choosing one of the other classes as home keeps every class', () => {
  expect(changeHomeClass(['math', 'art', 'music'], 'art')).toEqual(['art', 'math', 'music']);
});

test('choosing a new class as home replaces the previous home class', () => {
  expect(changeHomeClass(['3A', 'art'], '3B')).toEqual(['3B', 'art']);
});
