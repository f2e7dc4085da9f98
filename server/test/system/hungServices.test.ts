import {noop} from 'es-toolkit';
import {expect, it, vi} from 'vitest';
import {startSmppTestServer} from '../smppTestServer.ts';
import {startStubHttpServer} from '../stubHttpServer.ts';
import {server, setUpTestServer} from '../testServer.ts';
import {startServerProcess} from './serverProcess.ts';
import {queueRouteSms} from './smsRequests.ts';

const WEATHER_PATH = '/weather?lat=-33.91&lng=151.19';
const FORECAST = {
  current: {temperature_2m: 26.4, weather_code: 2, is_day: 1},
  daily: {temperature_2m_min: [19], temperature_2m_max: [29], precipitation_probability_max: [0]},
};

setUpTestServer();

it('times out on a hung weather server, and uses it again once it answers', async () => {
  const getResponse = vi.fn().mockReturnValueOnce(null).mockReturnValue({body: FORECAST});
  const weatherServer = await startStubHttpServer(getResponse);
  const {adminApi} = await startServerProcess({WEATHER_URL: weatherServer.url});

  const hungResponse = await adminApi.get(WEATHER_PATH);
  const recoveredResponse = await adminApi.get(WEATHER_PATH);

  expect(hungResponse.body.code).toBe('weather_unavailable');
  expect(recoveredResponse.body.temperature).toBe(26.4);
});

it('accepts an SMS while the carrier hangs, and sends it after the timeout', async () => {
  await server.dependencies.jobQueue.offWork('sms');
  const carrier = await startSmppTestServer();
  carrier.handleSubmit.mockImplementationOnce(noop);
  const {adminApi} = await startServerProcess({SMPP_URL: carrier.url, SMS_SENDER: 'Runboard'});
  const listHungOutcomes = await queueRouteSms(adminApi, 1);
  await expect.poll(() => carrier.handleSubmit).toHaveBeenCalledOnce();

  const listLaterOutcomes = await queueRouteSms(adminApi, 1);

  await expect.poll(listLaterOutcomes, {timeout: 30_000}).toEqual(['sent']);
  expect(await listHungOutcomes()).toEqual(['unconfirmed']);
});
