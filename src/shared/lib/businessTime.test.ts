import * as fc from 'fast-check';
import {addDays, getWeekDates, toBusinessDate, toBusinessTime, toInstant} from './businessTime';

const HOUR_MS = 3_600_000;
const sydneyFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Australia/Sydney',
  dateStyle: 'short',
  timeStyle: 'short',
});
const timestamps = fc.integer({min: Date.UTC(2010, 0), max: Date.UTC(2060, 0)});

function formatSydneyClock(instant: string | number) {
  return `${toBusinessDate(instant)} ${toBusinessTime(instant)}`;
}

it('converts 13:30 UTC on 10 January to 00:30 on the 11th', () => {
  expect(formatSydneyClock('2027-01-10T13:30Z')).toBe('2027-01-11 00:30');
});

it('agrees with Intl on every hour of 2027 and 2028', () => {
  const mismatches = [];
  for (let timestamp = Date.UTC(2027, 0); timestamp < Date.UTC(2029, 0); timestamp += HOUR_MS) {
    if (formatSydneyClock(timestamp) !== sydneyFormat.format(timestamp)) {
      mismatches.push(new Date(timestamp));
    }
  }

  expect(mismatches).toEqual([]);
});

it('agrees with Intl at any instant', async () => {
  await fc.assert(
    fc.property(timestamps, timestamp =>
      expect(formatSydneyClock(timestamp)).toBe(sydneyFormat.format(timestamp)),
    ),
    {seed: 1, numRuns: 1000},
  );
});

it('converts any Sydney clock time to an instant that shows it', async () => {
  await fc.assert(
    fc.property(timestamps, timestamp => {
      const instant = toInstant(toBusinessDate(timestamp), toBusinessTime(timestamp));
      expect(formatSydneyClock(instant)).toBe(formatSydneyClock(timestamp));
    }),
    {seed: 2, numRuns: 1000},
  );
});

it.each([
  ['2027-04-04', '02:30', '2027-04-03T15:30:00.000Z'],
  ['2027-04-04', '03:00', '2027-04-03T17:00:00.000Z'],
  ['2027-10-03', '01:59', '2027-10-02T15:59:00.000Z'],
  ['2027-10-03', '03:00', '2027-10-02T16:00:00.000Z'],
])('converts %s %s, beside a clock change, to %s', (date, time, expectedInstant) => {
  expect(toInstant(date, time)).toBe(expectedInstant);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekDates('2027-01-17')[6]).toBe('2027-01-17');
});
