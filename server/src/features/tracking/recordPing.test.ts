import {beforeEach, expect, it} from 'vitest';
import {buildAddress, insertToken} from '../../../test/factories.ts';
import {NOW} from '../../../test/fakeClock.ts';
import {getTimestamp, insertTrackedVehicle} from '../../../test/fleetFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

const PERTH = {lat: -31.95, lon: 115.86};

setUpTestServer();

let tracker: Awaited<ReturnType<typeof insertTrackedVehicle>>;
beforeEach(async () => {
  tracker = await insertTrackedVehicle();
});

async function getLatitude() {
  return (await tracker.getVehicle()).position.lat;
}

it('reads a form body, with the speed in knots', async () => {
  await tracker.sendPing(1, {speed: 20, batt: 76}).expect(200);

  expect(await tracker.getVehicle()).toMatchObject({online: true, speedKmh: 37, batteryPct: 76});
});

it.each(['get', 'post'] as const)('reads the query string of a %s request', async method => {
  await server.anonymousApi[method]('/tracking/osmand')
    .query({id: tracker.token, lat: -33.9, lon: 151.2})
    .expect(200);

  expect((await tracker.getVehicle()).position).toMatchObject({lat: -33.9, lng: 151.2});
});

it.each([
  [10, 0.55, {speedKmh: 36, batteryPct: 55}],
  [-1, -1, {speedKmh: null, batteryPct: null}],
])('reads a JSON body with speed %d m/s and battery level %d', async (speed, level, expected) => {
  const location = {
    timestamp: NOW,
    coords: {latitude: -33.9, longitude: 151.2, speed},
    battery: {level},
  };

  await server.anonymousApi
    .post('/tracking/osmand')
    .send({device_id: tracker.token, location})
    .expect(200);

  expect(await tracker.getVehicle()).toMatchObject({...expected, position: {lat: -33.9}});
});

it.each(['1799711940', '1799711940000', '2027-01-12T10:59:00+11:00', '2027-01-11 23:59:00'])(
  'reads the timestamp %s',
  async timestamp => {
    await tracker.sendPing(1, {timestamp});

    expect((await tracker.getVehicle()).lastPingAt).toBe('2027-01-11T23:59:00.000Z');
  },
);

it.each<Record<string, string | number>>([
  {lat: 0, lon: 0},
  {lat: 91},
  {lat: 1e-200},
  {lon: 'east'},
  {lon: ''},
  {timestamp: 'yesterday'},
  {timestamp: 1e18},
  {timestamp: '2027-01-12T01:00:00Z'},
])('answers 200 to %o and discards it', async fields => {
  await tracker.sendPing(1, fields).expect(200);

  expect(await tracker.getVehicle()).toMatchObject({lastPingAt: null, position: null});
});

it.each<Record<string, string | number>>([{lat: '', lon: ''}, {accuracy: 2000}])(
  'treats %o as a heartbeat',
  async fields => {
    await tracker.sendPing(1, {timestamp: getTimestamp(-10)});

    await tracker.sendPing(2, fields);

    expect(await tracker.getVehicle()).toMatchObject({
      online: true,
      position: {lat: buildAddress(1).lat},
    });
  },
);

it('stays offline when a buffered ping arrives late', async () => {
  await tracker.sendPing(1, {timestamp: getTimestamp(-6)});

  expect((await tracker.getVehicle()).online).toBe(false);
});

it.each([0, -1])(
  'keeps the state when the next ping is dated %i minutes from it',
  async minuteCount => {
    await tracker.sendPing(1, {batt: 50});
    const expectedVehicle = await tracker.getVehicle();

    await tracker.sendPing(2, {timestamp: getTimestamp(minuteCount), speed: 5}).expect(200);

    expect(await tracker.getVehicle()).toEqual(expectedVehicle);
  },
);

it('keeps the newest of concurrent pings', async () => {
  await Promise.all(
    [3, 1, 4, 0, 2].map(index => tracker.sendPing(index, {timestamp: getTimestamp(index - 4)})),
  );

  expect(await getLatitude()).toBe(buildAddress(4).lat);
});

it('ignores a jump that no vehicle can make', async () => {
  await tracker.sendPing(1, {timestamp: getTimestamp(-1)});

  await tracker.sendPing(1, PERTH);

  expect(await getLatitude()).toBe(buildAddress(1).lat);
});

it('recovers from a wrong first position once two pings agree', async () => {
  await tracker.sendPing(1, {...PERTH, timestamp: getTimestamp(-2)});

  await tracker.sendPing(1, {timestamp: getTimestamp(-1)});
  await tracker.sendPing(2);

  expect(await getLatitude()).toBe(buildAddress(2).lat);
});

it('refuses a driver token', async () => {
  const id = await insertToken('driver', tracker.assignment.driverId);

  expect((await tracker.sendPing(1, {id})).status).toBe(401);
});

it.each(['post', 'delete'] as const)(
  'refuses the old token after a %s of the tracker token',
  async method => {
    await server.adminApi[method](`/vehicles/${tracker.vehicleId}/tracker-token`);

    expect((await tracker.sendPing(1)).status).toBe(401);
  },
);

it('keeps the token out of the log', async () => {
  await server.anonymousApi.get('/tracking/osmand').query({id: tracker.token}).expect(200);

  expect(server.logLines.join('')).not.toContain(tracker.token);
});

it('authenticates each of concurrent pings separately', async () => {
  const tokens = [tracker.token, 'unknown', tracker.token, 'unknown'];

  const responses = await Promise.all(tokens.map(id => tracker.sendPing(1, {id})));

  expect(responses.map(response => response.status)).toEqual([200, 401, 200, 401]);
});
