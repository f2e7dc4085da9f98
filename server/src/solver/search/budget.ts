const MIN_ITERATION_COUNT = 5000;
const PROGRESS_REPORT_STEP = 0.02;

/** Receives the completed fraction of the search, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface Budget {
  readonly maxIterationCount: number;
  /** Bounds the time of a large problem, whose iterations are slow, without reading a clock. */
  readonly maxEvaluationCount: number;
  readonly onProgress: ProgressListener | undefined;
  iterationCount: number;
  /** The number of insertion positions evaluated. */
  evaluationCount: number;
  /** The spent fraction of the iterations or of the evaluations, whichever is greater. */
  progress: number;
  reportedProgress: number;
}

export function createBudget(
  iterationCount: number,
  maxEvaluationCount: number,
  onProgress?: ProgressListener,
): Budget {
  return {
    maxIterationCount: Math.max(iterationCount, MIN_ITERATION_COUNT),
    maxEvaluationCount,
    onProgress,
    iterationCount: 0,
    evaluationCount: 0,
    progress: 0,
    reportedProgress: 0,
  };
}

export function countIteration(budget: Budget): void {
  budget.iterationCount++;
  budget.progress = Math.max(
    budget.iterationCount / budget.maxIterationCount,
    budget.evaluationCount / budget.maxEvaluationCount,
  );
  if (budget.progress < 1 && budget.progress >= budget.reportedProgress + PROGRESS_REPORT_STEP) {
    budget.reportedProgress = budget.progress;
    budget.onProgress?.(budget.progress);
  }
}
