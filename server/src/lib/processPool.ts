import path from 'node:path';
import {fileURLToPath} from 'node:url';
import workerpool, {type Pool} from 'workerpool';

const TERMINATION_TIMEOUT_MS = 1500;

interface ProcessPoolOptions {
  /** `import.meta.url` of the calling module. */
  parentUrl: string;
  /** Worker module beside the caller, without its extension. */
  workerName: string;
  maxProcessCount: number;
}

/** Creates a pool of child processes. They start on demand and are replaced after a crash or timeout. */
export function createProcessPool({
  parentUrl,
  workerName,
  maxProcessCount,
}: ProcessPoolOptions): Pool {
  const extension = path.extname(parentUrl);
  return workerpool.pool(fileURLToPath(new URL(workerName + extension, parentUrl)), {
    workerType: 'process',
    maxWorkers: maxProcessCount,
    forkOpts: {execArgv: extension === '.ts' ? ['--import', 'tsx'] : []},
  });
}

/** The timeout covers a child that has already exited, whose exit the pool would wait for forever. */
export async function closeProcessPool(pool: Pool): Promise<void> {
  await Promise.allSettled([pool.terminate(true, TERMINATION_TIMEOUT_MS)]);
}
