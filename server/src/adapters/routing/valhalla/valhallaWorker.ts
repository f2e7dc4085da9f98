// Child process entry point. The addon can crash its process, and cannot be loaded in several threads.
import {realpath} from 'node:fs/promises';
import os from 'node:os';
import {Actor} from '@valhallajs/valhallajs';
import workerpool from 'workerpool';
import type {RoutingPriority} from '../RoutingEngine.ts';
import {createValhallaConfig, getCurrentTileSetLink} from './valhallaConfig.ts';
import type {ValhallaAction} from './valhallaProtocol.ts';

export interface ValhallaTask {
  tilesDirectory: string;
  priority: RoutingPriority;
  action: ValhallaAction;
  request: object;
}

let loaded: {tileSetDirectory: string; actor: Actor} | undefined;

async function runTask({
  tilesDirectory,
  priority,
  action,
  request,
}: ValhallaTask): Promise<unknown> {
  if (priority === 'background') {
    os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
  }
  // Resolved for every task, so that a map import takes effect without a restart.
  const tileSetDirectory = await realpath(getCurrentTileSetLink(tilesDirectory));
  if (loaded?.tileSetDirectory !== tileSetDirectory) {
    loaded = {tileSetDirectory, actor: new Actor(createValhallaConfig(tileSetDirectory))};
  }
  return loaded.actor[action](request);
}

workerpool.worker({runTask});
