import {range} from 'es-toolkit';
import {expect, it} from 'vitest';
import {startStubHttpServer} from '../../../../test/stubHttpServer.ts';
import {createOsrmEngine} from './createOsrmEngine.ts';

const from = {lat: -33.91, lng: 151.195};
const to = {lat: -33.84, lng: 151.21};
const options = {avoidTolls: false};
const osrmRoute = {distance: 9876.4, duration: 812.6, geometry: 'encoded'};

function startRouteServer(targetSnapDistance = 3) {
  return startStubHttpServer(() => ({
    body: {
      code: 'Ok',
      routes: [osrmRoute],
      waypoints: [{distance: 3}, {distance: targetSnapDistance}],
    },
  }));
}

function listLongitudes(url: URL) {
  return url.pathname.split('/').at(-1)!.split(';').map(parseFloat);
}

/** Answers with `1000 × source longitude + target longitude` in each cell, and enforces the default size limit. */
function startTableServer() {
  return startStubHttpServer(url => {
    const longitudes = listLongitudes(url);
    const selectLongitudes = (name: string) =>
      url.searchParams
        .get(name)!
        .split(';')
        .map(index => longitudes[Number(index)]!);
    const sources = selectLongitudes('sources');
    const targets = selectLongitudes('destinations');
    if (sources.length * targets.length > 100 * 100) {
      return {status: 400, body: {code: 'TooBig'}};
    }
    const cells = sources.map(source =>
      targets.map(target => (source === target ? null : 1000 * source + target)),
    );
    return {body: {code: 'Ok', durations: cells, distances: cells, sources: [], destinations: []}};
  });
}

it('reads a leg', async () => {
  const {url} = await startRouteServer();

  expect(await createOsrmEngine(url).getLeg(from, to, options)).toEqual({
    distanceMetres: 9876,
    durationSeconds: 813,
    polyline: 'encoded',
  });
});

it('sends longitude before latitude', async () => {
  const {url, requestUrls} = await startRouteServer();

  await createOsrmEngine(`${url}/`).getLeg(from, to, options);

  expect(requestUrls[0]?.pathname).toBe(
    '/route/v1/driving/151.195000,-33.910000;151.210000,-33.840000',
  );
});

it('excludes tolls on request', async () => {
  const {url, requestUrls} = await startRouteServer();

  await createOsrmEngine(url).getLeg(from, to, {avoidTolls: true});

  expect(requestUrls[0]?.searchParams.get('exclude')).toBe('toll');
});

it('names a point that is far from any road', async () => {
  const {url} = await startRouteServer(5000);

  await expect(createOsrmEngine(url).getLeg(from, to, options)).rejects.toMatchObject({
    code: 'no_road_nearby',
    point: to,
  });
});

it('reports NoRoute as no_road_path', async () => {
  const {url} = await startStubHttpServer(() => ({status: 400, body: {code: 'NoRoute'}}));

  await expect(createOsrmEngine(url).getLeg(from, to, options)).rejects.toMatchObject({
    code: 'no_road_path',
  });
});

it('reports a hung server as routing_unavailable', async () => {
  const {url} = await startStubHttpServer(() => null);

  await expect(createOsrmEngine(url, 50).getLeg(from, to, options)).rejects.toMatchObject({
    code: 'routing_unavailable',
  });
});

it('assembles a matrix that exceeds the size limit from several tables', async () => {
  const {url} = await startTableServer();
  const points = range(150).map(lng => ({lat: 0, lng}));

  const matrix = await createOsrmEngine(url).getMatrix(points, points, options);

  expect(matrix.map(row => row.map(cell => cell && cell.durationSeconds))).toEqual(
    range(150).map(source =>
      range(150).map(target => (source === target ? null : 1000 * source + target)),
    ),
  );
});

it('matches a long trace in sections that share their end points', async () => {
  const {url, requestUrls} = await startStubHttpServer(() => ({
    body: {code: 'Ok', matchings: [osrmRoute]},
  }));

  await createOsrmEngine(url).matchTrace(
    range(150).map(lng => ({lat: 0, lng, at: new Date(lng * 30_000)})),
  );

  expect(requestUrls.map(listLongitudes)).toEqual([range(100), range(99, 150)]);
});

it('returns no leg for a trace that matches no road', async () => {
  const {url} = await startStubHttpServer(() => ({status: 400, body: {code: 'NoMatch'}}));

  expect(
    await createOsrmEngine(url).matchTrace([from, to].map(point => ({...point, at: new Date()}))),
  ).toEqual([]);
});
