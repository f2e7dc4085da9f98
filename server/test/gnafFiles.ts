import {Readable} from 'node:stream';
import {importAddresses} from '../src/features/places/import/importAddresses.ts';
import {server} from './testServer.ts';

export const GNAF_HEADER =
  'NUMBER_FIRST|NUMBER_LAST|STREET_NAME|STREET_TYPE|LOCALITY_NAME|STATE|POSTCODE|LONGITUDE|LATITUDE';

export function importGnafText(text: string) {
  return importAddresses(server.database, Readable.from(text));
}

/** Imports `lines`, whose columns are those of GNAF_HEADER. */
export function importGnafLines(...lines: string[]) {
  return importGnafText([GNAF_HEADER, ...lines].join('\n'));
}

export async function searchAddresses(q: string) {
  const response = await server.dispatcherApi.get('/places/search').query({q}).expect(200);
  return response.body.items;
}
