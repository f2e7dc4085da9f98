import type {Queryable} from '../../db/database.ts';
import {addressSchema, type Address} from '../../http/schemas.ts';
import {getDistanceMetres} from '../../lib/geo.ts';
import {getCompany} from '../company/getCompany.ts';
import {placeErrors} from './errors.ts';
import {findAddresses} from './findAddresses.ts';
import {parseAddressQuery} from './parseAddressQuery.ts';
import {addCorrections, requireStreetNameOnly, toSearchTerms} from './searchTerms.ts';
import {streets} from './tables.ts';

const SYDNEY = {lat: -33.8688, lng: 151.2093};
const LOCAL_RADIUS_METRES = 150_000;

async function assertAddressesAreImported(database: Queryable): Promise<void> {
  const [street] = await database.select({id: streets.id}).from(streets).limit(1);
  if (!street) {
    throw placeErrors.create(
      'addresses_not_imported',
      'The address tables are empty: run addresses:import',
    );
  }
}

/** Tries `text` as typed, then with its spelling corrected, then without its suburb and postcode. */
export async function searchPlaces(database: Queryable, text: string): Promise<Address[]> {
  const query = parseAddressQuery(text);
  if (!query.words.some(word => /[a-z]{2}/.test(word))) {
    return [];
  }
  const origin = (await getCompany(database)).depotAddress ?? SYDNEY;

  let terms = toSearchTerms(query.words);
  let addresses = await findAddresses(database, query, terms, origin);
  // A misspelling, such as Paramatta Road, can be a real street in another city.
  if (!addresses.some(address => getDistanceMetres(origin, address) <= LOCAL_RADIUS_METRES)) {
    terms = await addCorrections(database, terms);
    addresses = await findAddresses(database, query, terms, origin);
  }
  if (addresses.length === 0) {
    await assertAddressesAreImported(database);
    addresses = await findAddresses(database, query, requireStreetNameOnly(terms), origin);
  }
  // A very long typed building name can exceed the length of an address.
  return addresses.filter(address => addressSchema.safeParse(address).success);
}
