import {execFile} from 'node:child_process';
import {mkdtemp, readdir, realpath, rm, writeFile} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {afterEach, beforeEach, expect, it} from 'vitest';
import {toOsmXml} from '../../dev/demo-map/toOsmXml.ts';
import {getDemoMap} from '../../dev/demoMap.ts';
import {buildAddress, DEPOT_ADDRESS} from '../../test/factories.ts';
import {server, setUpTestServer} from '../../test/testServer.ts';
import {getCurrentTileSetLink} from '../adapters/routing/valhalla/valhallaConfig.ts';
import {getLegs} from '../features/travel-times/getLegs.ts';
import {roadLegs} from '../features/travel-times/tables.ts';

setUpTestServer();

const demoExtract = toOsmXml(getDemoMap().roads);
let tilesDirectory: string;

beforeEach(async () => {
  tilesDirectory = await mkdtemp(path.join(os.tmpdir(), 'runboard-tiles-'));
});
afterEach(() => rm(tilesDirectory, {recursive: true}));

async function runImport(extractContent: string) {
  const extractFile = path.join(tilesDirectory, 'extract.osm');
  await writeFile(extractFile, extractContent);
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path.join(import.meta.dirname, 'importMap.ts'), extractFile],
    {env: {DATABASE_URL: server.databaseUrl, ROUTING_TILES_DIRECTORY: tilesDirectory}},
  );
}

it('prints one line per stage', async () => {
  const {stdout} = await runImport(demoExtract);

  expect(stdout.match(/^\[\d\/7\] /gm)).toHaveLength(7);
});

it('clears the stored travel times', async () => {
  await getLegs(server.dependencies, [DEPOT_ADDRESS, buildAddress(1)], {avoidTolls: false});

  await runImport(demoExtract);

  expect(await server.database.$count(roadLegs)).toBe(0);
});

it('keeps the current map when the file is not an extract', async () => {
  await runImport(demoExtract);

  await expect(runImport('name,phone')).rejects.toThrow('is not an OpenStreetMap extract');

  const tileSetDirectory = await realpath(getCurrentTileSetLink(tilesDirectory));
  expect(await readdir(tileSetDirectory, {recursive: true})).toContainEqual(
    expect.stringMatching(/\.gph$/),
  );
});
