import {expect, it} from 'vitest';
import {
  GNAF_HEADER,
  importGnafLines,
  importGnafText,
  searchAddresses,
} from '../../../../test/gnafFiles.ts';
import {server, setUpTestServer} from '../../../../test/testServer.ts';
import {streetNumbers} from '../tables.ts';

setUpTestServer();

const BOURKE_STREET = '45||BOURKE|STREET|SURRY HILLS|NSW|2010|151.215|-33.885';
const KING_STREET = '46||KING|STREET|NEWTOWN|NSW|2042|151.18|-33.895';

it.each([
  ['a byte order mark and CRLF', `\uFEFF${GNAF_HEADER}\r\n${BOURKE_STREET}\r\n`],
  ['empty lines', `\n${GNAF_HEADER}\n\n${BOURKE_STREET}\n||||||||\n`],
  ['lower case', `${GNAF_HEADER}\n${BOURKE_STREET}`.toLowerCase()],
  ['quoted values', `${GNAF_HEADER}\n${BOURKE_STREET}`.replaceAll(/[^|\n]+/g, '"$&"')],
  ['a formatted number', `${GNAF_HEADER}\n${BOURKE_STREET.replace('45', '45.0')}`],
  ['an unbalanced quote', `BUILDING_NAME|${GNAF_HEADER}\n"THE OAKS|${BOURKE_STREET}`],
])('reads a file with %s', async (_description, text) => {
  await importGnafText(text);

  expect(await searchAddresses('45 bourke')).toMatchObject([
    {text: '45 Bourke Street, Surry Hills NSW 2010', lat: -33.885, isApproximate: false},
  ]);
});

it('stores the units of a building as one row', async () => {
  await importGnafLines(BOURKE_STREET, BOURKE_STREET, BOURKE_STREET);

  expect(await server.database.$count(streetNumbers)).toBe(1);
});

it('identifies an address without a number by its lot', async () => {
  await importGnafText(`LOT_NUMBER|${GNAF_HEADER}\n7|||MILL|ROAD|DURAL|NSW|2158|151.03|-33.68`);

  expect(await searchAddresses('lot 7 mill rd')).toMatchObject([
    {text: 'Lot 7 Mill Road, Dural NSW 2158', isApproximate: false},
  ]);
});

it('restores the leading zero of a postcode', async () => {
  await importGnafLines('5||SMITH|STREET|DARWIN CITY|NT|800|130.84|-12.46');

  expect(await searchAddresses('5 smith')).toMatchObject([
    {text: '5 Smith Street, Darwin City NT 0800'},
  ]);
});

it('replaces the previous addresses', async () => {
  await importGnafLines(BOURKE_STREET);

  await importGnafLines(KING_STREET);

  expect(await searchAddresses('45 bourke')).toEqual([]);
});

it('keeps the previous addresses after a failure', async () => {
  await importGnafLines(BOURKE_STREET);

  await expect(importGnafLines(KING_STREET, '47||KING')).rejects.toThrow();

  expect(await searchAddresses('45 bourke')).toHaveLength(1);
});

it.each([
  ['47||KING', 'Line 3: expected 9 columns, found 3'],
  ['47||KING|STREET|NEWTOWN|N.S.W.|2042|151.18|-33.895', 'Line 3: STATE "N.S.W." is not'],
  ['47|||STREET|NEWTOWN|NSW|2042|151.18|-33.895', 'Line 3: STREET_NAME is empty'],
  ['47||KING|STREET|NEWTOWN|NSW|2042|-33.895|151.18', 'Line 3: LATITUDE "151.18" is not'],
  ['47||KING|STREET|NEWTOWN|NSW|2042|151,18|-33.895', 'Line 3: LONGITUDE "151,18" is not'],
])('names the line and cause for %s', async (line, expectedMessage) => {
  await expect(importGnafLines(KING_STREET, line)).rejects.toThrow(expectedMessage);
});

it('names a missing column', async () => {
  await expect(importGnafText(GNAF_HEADER.replace('|LATITUDE', ''))).rejects.toThrow(
    /^Line 1: .* the header lacks LATITUDE$/,
  );
});

it('refuses a file without addresses', async () => {
  await expect(importGnafLines()).rejects.toThrow('The file has no address rows');
});

it('reports a search before the first import', async () => {
  const response = await server.dispatcherApi.get('/places/search?q=45 bourke');

  expect(response.body.code).toBe('addresses_not_imported');
});
