import {afterAll, expect, it, onTestFinished} from 'vitest';
import {DEMO_ADDRESSES} from '../../../../dev/demoAddresses.ts';
import {buildDemoTiles, getDemoAddress} from '../../../../dev/demoMap.ts';
import {decodePolyline, getDistanceMetres} from '../../../lib/geo.ts';
import {createValhallaEngine} from './createValhallaEngine.ts';

const tilesDirectory = await buildDemoTiles();
const engine = createValhallaEngine(tilesDirectory, 'interactive');
const depot = getDemoAddress(DEMO_ADDRESSES.depot);
const northSydney = getDemoAddress(DEMO_ADDRESSES.northSydney);
const pointAtSea = {lat: -33.9, lng: 151.4};
const withTolls = {avoidTolls: false};

afterAll(() => engine.close());

it('returns a path that ends at the destination', async () => {
  const leg = await engine.getLeg(depot, northSydney, withTolls);

  expect(getDistanceMetres(decodePolyline(leg.polyline).at(-1)!, northSydney)).toBeLessThan(100);
});

it('takes a longer road to avoid the toll bridge', async () => {
  const tolledLeg = await engine.getLeg(depot, northSydney, withTolls);
  const tollFreeLeg = await engine.getLeg(depot, northSydney, {avoidTolls: true});

  expect(tollFreeLeg.distanceMetres).toBeGreaterThan(tolledLeg.distanceMetres + 1000);
});

it.each([false, true])('agrees between matrix and leg when avoidTolls is %s', async avoidTolls => {
  const leg = await engine.getLeg(depot, northSydney, {avoidTolls});

  const [row] = await engine.getMatrix([depot], [depot, northSydney], {avoidTolls});

  expect(row![1]!.durationSeconds / leg.durationSeconds).toBeCloseTo(1, 1);
});

it('names the point of a leg that has no road nearby', async () => {
  await expect(engine.getLeg(depot, pointAtSea, withTolls)).rejects.toMatchObject({
    code: 'no_road_nearby',
    point: pointAtSea,
  });
});

it('names the point of a matrix that has no road nearby', async () => {
  await expect(
    engine.getMatrix([depot], [northSydney, pointAtSea], withTolls),
  ).rejects.toMatchObject({code: 'no_road_nearby', point: pointAtSea});
});

it('matches no road to a trace at sea', async () => {
  const points = [pointAtSea, {lat: -33.901, lng: 151.4}];

  expect(await engine.matchTrace(points.map(point => ({...point, at: new Date(0)})))).toEqual([]);
});

it('is unavailable until a map is imported', async () => {
  const emptyEngine = createValhallaEngine(`${tilesDirectory}/missing`, 'background');
  onTestFinished(() => emptyEngine.close());

  await expect(emptyEngine.getLeg(depot, northSydney, withTolls)).rejects.toMatchObject({
    code: 'routing_unavailable',
  });
});
