import {addMonths, listMonthWeeks} from './monthGrid';

it('starts the grid on the Monday before the first of the month', () => {
  expect(listMonthWeeks('2027-01')[0]?.[0]).toBe('2026-12-28');
});

it.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2027-05', 6],
])('gives %s %i weeks', (month, expectedWeekCount) => {
  expect(listMonthWeeks(month)).toHaveLength(expectedWeekCount);
});

it('steps across the end of a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
