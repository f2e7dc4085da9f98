import * as fc from 'fast-check';
import {beforeEach, expect, it} from 'vitest';
import {insertCompany} from '../../../test/factories.ts';
import {importGnafLines, searchAddresses} from '../../../test/gnafFiles.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {findNearestLocality} from './findNearestLocality.ts';

setUpTestServer();

const BOURKE_STREET = '45 Bourke Street, Surry Hills NSW 2010';

beforeEach(async () => {
  await insertCompany();
  await importGnafLines(
    '45||BOURKE|STREET|SURRY HILLS|NSW|2010|151.215|-33.885',
    '99||BOURKE|STREET|SURRY HILLS|NSW|2010|151.215|-33.889',
    '45||BOURKE|STREET|MELBOURNE|VIC|3000|144.97|-37.81',
    '45||BOURKE|ROAD|ALEXANDRIA|NSW|2015|151.195|-33.91',
    '88|92|CROWN|STREET|DARLINGHURST|NSW|2010|151.216|-33.875',
    "5||O'DEA|AVENUE|ZETLAND|NSW|2017|151.21|-33.903",
    '20||MCEVOY|STREET|WATERLOO|NSW|2017|151.207|-33.9',
    '4||FIRST|PARADE|MOUNT DRUITT|NSW|2770|150.82|-33.77',
    '12||PARRAMATTA|ROAD|ANNANDALE|NSW|2038|151.17|-33.887',
    '12||PARAMATTA|ROAD|DOUBLEVIEW|WA|6018|115.78|-31.9',
  );
});

it.each([
  ['45 bourke st', BOURKE_STREET],
  ['45 bou surr', BOURKE_STREET],
  ['45 Bourke St., Surry Hills, New South Wales 2010, Australia', BOURKE_STREET],
  ['45 borke stret surrey hills', BOURKE_STREET],
  ['45 bourke st darlinghurst 2011', BOURKE_STREET],
  ['45 bourke st vic', '45 Bourke Street, Melbourne VIC 3000'],
  ['3/45 Bourke St', `3/${BOURKE_STREET}`],
  ['Unit 5/88-92 Crown St', '5/88-92 Crown Street, Darlinghurst NSW 2010'],
  ['4 fi', '4 First Parade, Mount Druitt NSW 2770'],
  ['5 ze ave', "5 O'Dea Avenue, Zetland NSW 2017"],
  ['90 crown st', '90 Crown Street, Darlinghurst NSW 2010'],
  ['5 o’dea ave', "5 O'Dea Avenue, Zetland NSW 2017"],
  ['20 mc evoy st', '20 McEvoy Street, Waterloo NSW 2017'],
  ['4 1st pde mt druitt', '4 First Parade, Mount Druitt NSW 2770'],
])('finds "%s"', async (q, expectedText) => {
  const [address] = await searchAddresses(q);

  expect(address).toMatchObject({text: expectedText, isApproximate: false});
});

it('does not match two letters alone against a suburb', async () => {
  expect(await searchAddresses('5 ze')).toEqual([]);
});

it('ranks equal matches by distance from the depot', async () => {
  expect(await searchAddresses('45 bourke')).toMatchObject([
    {text: '45 Bourke Road, Alexandria NSW 2015'},
    {text: BOURKE_STREET},
    {text: '45 Bourke Street, Melbourne VIC 3000'},
  ]);
});

it('ranks a nearby street that has the number above a nearer one that lacks it', async () => {
  const [address] = await searchAddresses('99 bourke');

  expect(address.text).toBe('99 Bourke Street, Surry Hills NSW 2010');
});

it('locates an unknown number at the nearest known one, as approximate', async () => {
  expect(await searchAddresses('95 bourke st surry hills')).toMatchObject([
    {text: '95 Bourke Street, Surry Hills NSW 2010', lat: -33.889, isApproximate: true},
  ]);
});

it('corrects a misspelling that is a real street in another city', async () => {
  expect(await searchAddresses('12 paramatta rd')).toContainEqual(
    expect.objectContaining({text: '12 Parramatta Road, Annandale NSW 2038'}),
  );
});

it.each(['', '45', '45 Zebra Street', 'PO Box 45 Surry Hills', '%'])(
  'finds nothing for "%s"',
  async q => {
    expect(await searchAddresses(q)).toEqual([]);
  },
);

it('answers any text around an address', async () => {
  const text = fc.string({maxLength: 90, size: 'max'});
  await fc.assert(
    fc.asyncProperty(text, text, async (prefix, suffix) => {
      expect(await searchAddresses(`${prefix} 45 bourke ${suffix}`)).toBeInstanceOf(Array);
    }),
    {seed: 1, numRuns: 50},
  );
});

it('names the locality of the nearest street', async () => {
  expect(await findNearestLocality(server.database, {lat: -33.77, lng: 150.8})).toBe(
    'Mount Druitt',
  );
});

it('names no locality far from every street', async () => {
  expect(await findNearestLocality(server.database, {lat: -25, lng: 135})).toBeNull();
});
