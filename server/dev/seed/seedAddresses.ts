import {Readable} from 'node:stream';
import type {Dependencies} from '../../src/dependencies.ts';
import {importAddresses} from '../../src/features/places/import/importAddresses.ts';
import {streets} from '../../src/features/places/tables.ts';
import type {DemoAddress} from '../demo-map/generateAddresses.ts';
import {getDemoMap, toAddress} from '../demoMap.ts';

const HEADER =
  'NUMBER_FIRST|STREET_NAME|STREET_TYPE|LOCALITY_NAME|STATE|POSTCODE|LONGITUDE|LATITUDE';

function toGnafLine(address: DemoAddress): string {
  const {streetNumber, streetName, suburb} = address;
  const [name, type = ''] = streetName.split(/ (?=\S+$)/);
  const {lat, lng} = toAddress(address);
  return [streetNumber, name, type, suburb.name, 'NSW', suburb.postcode, lng, lat].join('|');
}

/** Imports the demo map's addresses, unless the database already has addresses. */
export async function seedAddresses({database}: Dependencies): Promise<void> {
  if ((await database.$count(streets)) > 0) {
    return;
  }
  const lines = [HEADER, ...getDemoMap().addresses.map(toGnafLine)];
  await importAddresses(database, Readable.from(lines.join('\n')));
}
