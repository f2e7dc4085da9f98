import {range} from 'es-toolkit';
import {addDays} from '@/shared/lib/businessTime';
import {groupIntoPeriods} from './chartPeriods';

function buildDays(dayCount: number) {
  return range(dayCount).map(offset => ({key: addDays('2026-01-12', offset)}));
}

it.each([
  [1, 1],
  [30, 30],
  [70, 10],
  [366, 13],
])('draws %i days as %i columns', (dayCount, expectedColumnCount) => {
  expect(groupIntoPeriods(buildDays(dayCount))).toHaveLength(expectedColumnCount);
});

it('keeps every day, in order', () => {
  const days = buildDays(100);

  expect(groupIntoPeriods(days).flatMap(period => period.days)).toEqual(days);
});
