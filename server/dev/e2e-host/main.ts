// Serves the exported preview, and starts and stops servers for the Playwright tests.
import {fileURLToPath} from 'node:url';
import express from 'express';
import {z} from 'zod';
import {closeAdapters} from '../../src/adapters/closeAdapters.ts';
import {runCommand, waitForShutdownSignal} from '../../src/cli/runCommand.ts';
import {createDevAdapters} from '../createDevAdapters.ts';
import {getDemoAddress} from '../demoMap.ts';
import {createServerPool} from './serverPool.ts';
import {DATA_SETS} from './templates.ts';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../../dev/dist', import.meta.url));

await runCommand(async () => {
  const adapters = await createDevAdapters();
  const pool = createServerPool(adapters);

  const app = express();
  app.post('/servers', async (request, response) => {
    response.json(await pool.startServer(z.enum(DATA_SETS).parse(request.query.dataSet)));
  });
  app.put('/servers/:id/time', (request, response) => {
    pool.setTime(request.params.id, z.coerce.date().parse(request.query.now));
    response.end();
  });
  app.delete('/servers/:id', async (request, response) => {
    await pool.stopServer(request.params.id);
    response.end();
  });
  app.get('/addresses/:text', (request, response) => {
    response.json(getDemoAddress(request.params.text));
  });
  app.use(express.static(PREVIEW_DIRECTORY));
  const httpServer = app.listen(Number(process.env.E2E_PORT), '127.0.0.1');

  await waitForShutdownSignal();
  httpServer.close();
  await pool.close();
  await closeAdapters(adapters);
});
