import {expect, it, onTestFinished} from 'vitest';
import {startLocalServer} from '../../../dev/startLocalServer.ts';
import {buildAddress, insertDriver, insertToken} from '../../../test/factories.ts';
import {getTimestamp, insertTrackedVehicle} from '../../../test/fleetFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {openSocket} from '../../../test/testSocket.ts';

setUpTestServer();

/** Opens a staff socket and discards the first frame of `type`, which holds the current state. */
async function openSynchronisedSocket(type: string) {
  const socket = await openSocket(server.dispatcher.token);
  await socket.waitForEvent(type);
  socket.events.length = 0;
  return socket;
}

it('sends the pings of several vehicles in one frame', async () => {
  for (const tracker of [await insertTrackedVehicle(), await insertTrackedVehicle()]) {
    await tracker.sendPing(1, {timestamp: getTimestamp(-1)});
    await tracker.sendPing(2);
  }

  const socket = await openSocket(server.dispatcher.token);

  const expectedPing = {online: true, position: {lat: buildAddress(2).lat}};
  expect(await socket.waitForEvent('vehicle.ping')).toMatchObject({
    vehicles: [expectedPing, expectedPing],
  });
});

it('sends only the vehicle that moved', async () => {
  const tracker = await insertTrackedVehicle();
  await tracker.sendPing(1, {timestamp: getTimestamp(-1)});
  await (await insertTrackedVehicle()).sendPing(1);
  const socket = await openSynchronisedSocket('vehicle.ping');

  await tracker.sendPing(2);

  expect(await socket.waitForEvent('vehicle.ping')).toMatchObject({
    vehicles: [{vehicleId: tracker.vehicleId}],
    hasOnlineChange: false,
  });
});

it('announces a vehicle as offline after five silent minutes', async () => {
  await (await insertTrackedVehicle()).sendPing(1);
  const socket = await openSynchronisedSocket('vehicle.ping');

  server.clock.advanceMinutes(5.1);

  expect(await socket.waitForEvent('vehicle.ping')).toMatchObject({
    vehicles: [{online: false}],
    hasOnlineChange: true,
  });
});

it('announces a driver as offline five minutes after the last heartbeat', async () => {
  const {id: driverId} = await insertDriver();
  await server.createClient(await insertToken('driver', driverId)).post('/driver-api/heartbeat');
  const socket = await openSynchronisedSocket('driver.presence');

  server.clock.advanceMinutes(5.1);

  expect((await socket.waitForEvent('driver.presence')).drivers).toEqual([
    {driverId, online: false},
  ]);
});

it('announces a ping that another server process received', async () => {
  const otherServer = await startLocalServer(server.databaseUrl, server.dependencies);
  onTestFinished(otherServer.stop);
  const socket = await openSocket(server.dispatcher.token, otherServer.url);
  const tracker = await insertTrackedVehicle();

  await tracker.sendPing(1);

  expect(await socket.waitForEvent('vehicle.ping')).toMatchObject({
    vehicles: [{vehicleId: tracker.vehicleId}],
  });
});
