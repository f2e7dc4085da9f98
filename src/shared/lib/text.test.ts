import {getInitials, matchesSearch} from './text';

it.each([
  ['Linh Nguyễn', 'nguyen'],
  ["Jack O'Brien", 'o’brien'],
  ["Jack O'Brien", ' obrien jack '],
  ['王芳', '王'],
])('finds %s by "%s"', (name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('Mia Thompson', 'mia khan')).toBe(false);
});

it.each([
  ["Jack O'Brien", 'JO'],
  ['Wattle & Oak Interiors', 'WO'],
  ['王芳', '王'],
])('abbreviates %s to %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
