import path from 'node:path';
import {fileURLToPath} from 'node:url';
import workerpool, {type Pool} from 'workerpool';

const TERMINATION_TIMEOUT_MS = 1500;
/** workerpool's error for a task that it gave to a child that had already exited. */
const EXITED_PROCESS_MESSAGE = 'Worker is terminated';

interface ProcessPoolOptions {
  /** `import.meta.url` of the calling module. */
  parentUrl: string;
  /** Worker module beside the caller, without its extension. */
  workerName: string;
  maxProcessCount: number;
}

interface ProcessTask {
  method: string;
  input: unknown;
  timeoutMs: number;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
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

/** Runs `task` in a child process. The pool discovers that an idle child has died only by giving it a task. */
export async function runProcessTask(pool: Pool, task: ProcessTask): Promise<unknown> {
  const {method, input, timeoutMs, signal, onProgress} = task;
  signal?.throwIfAborted();
  const execution = pool.exec(method, [input], {on: onProgress}).timeout(timeoutMs);
  const cancelExecution = (): void => void execution.cancel();
  signal?.addEventListener('abort', cancelExecution);
  try {
    return await execution;
  } catch (error) {
    if (error instanceof Error && error.message === EXITED_PROCESS_MESSAGE) {
      return await runProcessTask(pool, task);
    }
    throw error;
  } finally {
    signal?.removeEventListener('abort', cancelExecution);
  }
}

/** The timeout covers a child that has already exited, whose exit the pool would wait for forever. */
export async function closeProcessPool(pool: Pool): Promise<void> {
  await Promise.allSettled([pool.terminate(true, TERMINATION_TIMEOUT_MS)]);
}
