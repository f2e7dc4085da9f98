import type {Adapters} from '../dependencies.ts';
import {closePdfProcesses} from '../documents/renderPdf.ts';
import {closeSolverProcesses} from '../solver/solveInProcess.ts';

/** Closes the connections and child processes that would keep the process running. */
export async function closeAdapters({
  routingEngine,
  backgroundRoutingEngine,
  smsGateway,
}: Adapters): Promise<void> {
  await Promise.all([
    routingEngine.close(),
    backgroundRoutingEngine.close(),
    smsGateway?.close(),
    closeSolverProcesses(),
    closePdfProcesses(),
  ]);
}
