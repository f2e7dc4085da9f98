import type {StopFunction} from '../features/Feature.ts';
import type {Logger} from '../logger.ts';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  run: () => Promise<void>;
}

/** Runs a task in this process every `intervalMs`. Runs never overlap, and a failed run is logged. */
export function startPeriodicTask(
  {name, intervalMs, run}: PeriodicTask,
  logger: Logger,
): StopFunction {
  let currentRun: Promise<void> | null = null;
  const timer = setInterval(() => {
    currentRun ??= run()
      .catch((error: unknown) => logger.error({err: error, task: name}, 'Periodic task failed'))
      .finally(() => {
        currentRun = null;
      });
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
