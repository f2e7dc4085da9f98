// Child process entry point. A solve is synchronous, and would block the server's event loop.
import workerpool from 'workerpool';
import type {Problem, Solution} from './problem.ts';
import {solve} from './solve.ts';

function solveProblem(problem: Problem): Solution {
  return solve(problem, fraction => workerpool.workerEmit(fraction));
}

workerpool.worker({solveProblem});
