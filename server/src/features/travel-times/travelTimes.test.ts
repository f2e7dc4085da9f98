import {range, sumBy} from 'es-toolkit';
import {expect, it, vi} from 'vitest';
import {buildAddress} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {deleteExpiredTravelTimes} from './expiry.ts';
import {getLegs} from './getLegs.ts';
import {getTravelMatrix} from './getTravelMatrix.ts';
import {travelTimes} from './tables.ts';

setUpTestServer();

const withTolls = {avoidTolls: false};
const THREE_WEEKS_IN_MINUTES = 21 * 24 * 60;

function buildPoints(distancesKm: number[]) {
  return distancesKm.map(distanceKm => buildAddress(distanceKm));
}

function getMatrix(distancesKm: number[], options = withTolls) {
  return getTravelMatrix(server.dependencies, buildPoints(distancesKm), options);
}

async function countComputedCells(distancesKm: number[], options = withTolls) {
  const spy = vi.spyOn(server.dependencies.routingEngine, 'getMatrix');
  await getMatrix(distancesKm, options);
  return sumBy(spy.mock.calls, ([sources, targets]) => sources.length * targets.length);
}

it('assembles a matrix that spans several chunks and repeats a point', async () => {
  const distancesKm = [...range(23), 5];

  const matrix = await getMatrix(distancesKm);

  expect(matrix.map(row => row.map(cost => cost?.durationSeconds))).toEqual(
    distancesKm.map(from => distancesKm.map(to => Math.abs(to - from) * 60)),
  );
});

it('computes only the row and column of a new point', async () => {
  await getMatrix([1, 2, 3]);

  expect(await countComputedCells([3, 4, 2, 1])).toBe(7);
});

it('stores toll-free times separately', async () => {
  await getMatrix([1, 2]);

  expect(await countComputedCells([1, 2], {avoidTolls: true})).toBe(4);
});

it('stores the absence of a path', async () => {
  vi.spyOn(server.dependencies.routingEngine, 'getMatrix').mockResolvedValueOnce([
    [null, null],
    [null, null],
  ]);
  await getMatrix([1, 2]);

  expect((await getMatrix([1, 2]))[0]![1]).toBeNull();
});

it('computes expired cells again', async () => {
  await getMatrix([1, 2]);
  server.clock.advanceMinutes(THREE_WEEKS_IN_MINUTES);

  expect(await countComputedCells([1, 2])).toBe(4);
});

it('deletes only the expired cells', async () => {
  await getMatrix([1, 2, 3]);
  server.clock.advanceMinutes(THREE_WEEKS_IN_MINUTES);
  await getMatrix([4, 5]);

  await deleteExpiredTravelTimes(server.database, server.clock.now());

  expect(await server.database.$count(travelTimes)).toBe(4);
});

it('stores nothing for an engine with a fast matrix', async () => {
  server.dependencies.routingEngine.hasFastMatrix = true;

  await getMatrix([1, 2]);

  expect(await server.database.$count(travelTimes)).toBe(0);
});

it('computes only the legs that are not stored', async () => {
  await getLegs(server.dependencies, buildPoints([1, 2, 4]), withTolls);
  const getLeg = vi.spyOn(server.dependencies.routingEngine, 'getLeg');

  const legs = await getLegs(server.dependencies, buildPoints([1, 2, 4, 7]), withTolls);

  expect(legs.map(leg => leg.distanceMetres)).toEqual([1000, 2000, 3000]);
  expect(getLeg).toHaveBeenCalledOnce();
});

it('stores a leg that a path repeats', async () => {
  const legs = await getLegs(server.dependencies, buildPoints([1, 2, 1, 2]), withTolls);

  expect(legs.map(leg => leg.distanceMetres)).toEqual([1000, 1000, 1000]);
});
