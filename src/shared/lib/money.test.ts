import {formatCompactMoney, formatMoney, parseMoney} from './money';

it.each([
  ['45', 4500],
  ['$45.00', 4500],
  [' $ 45. ', 4500],
  ['1,250.5', 125_050],
  ['.29', 29],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parseMoney(text)).toBe(expectedCents);
});

it.each(['', '$', 'abc', '-5', '1,25', '1.250', '1e3'])('refuses "%s"', text => {
  expect(parseMoney(text)).toBeNull();
});

it('formats with separators and cents', () => {
  expect(formatMoney(114_000)).toBe('$1,140.00');
});

it.each([
  [18_000, '$180'],
  [18_050, '$180.50'],
])('formats %i cents compactly as %s', (cents, expectedText) => {
  expect(formatCompactMoney(cents)).toBe(expectedText);
});
