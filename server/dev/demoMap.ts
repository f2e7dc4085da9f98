import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {once} from 'es-toolkit';
import {importTiles} from '../src/adapters/routing/valhalla/importTiles.ts';
import {getCurrentTileSetLink} from '../src/adapters/routing/valhalla/valhallaConfig.ts';
import type {Address} from '../src/http/schemas.ts';
import {buildMapGeometry} from './demo-map/buildMapGeometry.ts';
import {connectRoads} from './demo-map/connectRoads.ts';
import {generateAddresses, type DemoAddress} from './demo-map/generateAddresses.ts';
import {toOsmXml} from './demo-map/toOsmXml.ts';

export const CACHE_DIRECTORY = fileURLToPath(new URL('../.cache', import.meta.url));

export const getDemoMap = once(() => {
  const geometry = buildMapGeometry();
  const roads = connectRoads(geometry.roads);
  return {roads, addresses: generateAddresses(roads, geometry.isBuildable)};
});

export function toAddress({streetNumber, streetName, suburb, point}: DemoAddress): Address {
  const text = `${streetNumber} ${streetName}, ${suburb.name} NSW ${suburb.postcode}`;
  return {text, lat: Number(point[0].toFixed(6)), lng: Number(point[1].toFixed(6)), placeId: text};
}

/** Returns the address written as `12 Bourke Road, Alexandria`. */
export function getDemoAddress(shortText: string): Address {
  const address = getDemoMap().addresses.find(
    ({streetNumber, streetName, suburb}) =>
      `${streetNumber} ${streetName}, ${suburb.name}` === shortText,
  );
  if (!address) {
    throw new Error(`The demo map has no address "${shortText}"`);
  }
  return toAddress(address);
}

/** Returns the directory of the demo map's routing tiles, which are built once per version of the map. */
export async function buildDemoTiles(): Promise<string> {
  const osmXml = toOsmXml(getDemoMap().roads);
  const tilesDirectory = path.join(
    CACHE_DIRECTORY,
    `map-${createHash('sha256').update(osmXml).digest('hex').slice(0, 12)}`,
  );
  if (!existsSync(getCurrentTileSetLink(tilesDirectory))) {
    const extractFile = path.join(tilesDirectory, 'demo.osm');
    await mkdir(tilesDirectory, {recursive: true});
    await writeFile(extractFile, osmXml);
    await importTiles(extractFile, tilesDirectory);
  }
  return tilesDirectory;
}
