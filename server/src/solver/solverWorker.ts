// Child process entry point. A solve is synchronous, and would block the server's event loop.
import workerpool from 'workerpool';
import type {Problem, Solution} from './problem.ts';
import {solveProblem} from './solveProblem.ts';

function runTask(problem: Problem): Solution {
  return solveProblem(problem, fraction => workerpool.workerEmit(fraction));
}

workerpool.worker({runTask});
