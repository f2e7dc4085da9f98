import {once} from 'node:events';
import {DrizzleQueryError} from 'drizzle-orm';

function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  // Drizzle's own message lists the query parameters.
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command-line entry point. A failure prints its message and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}
