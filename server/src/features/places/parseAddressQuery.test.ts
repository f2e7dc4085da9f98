import {expect, it} from 'vitest';
import {parseAddressQuery} from './parseAddressQuery.ts';

it.each([
  ['45 Bourke St', '45'],
  ['45, Bourke St', '45'],
  ['45bourke st', '45'],
  ['No. 45 Bourke St', '45'],
  ['45a Bourke St', '45A'],
  ['45 A Bourke St', '45A'],
  ['3/45 Bourke St', '3/45'],
  ['3 / 45 Bourke St', '3/45'],
  ['u3 45 Bourke St', '3/45'],
  ['Apt 3b, 45 Bourke St', '3B/45'],
  ['g01/45 Bourke St', 'G01/45'],
  ['Unit 5/88 – 92 Bourke St', '5/88-92'],
  ['shop 2/45 Bourke St', 'Shop 2/45'],
  ['suite 2, level 3, 45 Bourke St', 'Suite 2, Level 3, 45'],
  ['Lot 7 Bourke St', 'Lot 7'],
  ['Bourke St', ''],
])('reads the number of "%s" as "%s"', (text, expectedNumber) => {
  const {premises, numberLabel, words} = parseAddressQuery(text);

  expect([premises + numberLabel, ...words]).toEqual([expectedNumber, 'bourke', 'st']);
});

it('does not take a postcode for the street number', () => {
  expect(parseAddressQuery('45 Bourke St 2010 NSW').firstNumber).toBe(45);
});

it('does not take a unit number for the street number', () => {
  expect(parseAddressQuery('Unit 5 Bourke St').firstNumber).toBeNull();
});
