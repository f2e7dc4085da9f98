import type {Budget} from './budget.ts';

export interface TemperatureRange {
  start: number;
  end: number;
}

/** Yields exponentially falling temperatures until `budget.progress` reaches `endProgress`. */
export function* generateTemperatures(
  budget: Budget,
  {start, end}: TemperatureRange,
  endProgress: number,
): Generator<number> {
  const startProgress = budget.progress;
  while (budget.progress < endProgress) {
    const fraction = (budget.progress - startProgress) / (endProgress - startProgress);
    yield start * (end / start) ** fraction;
  }
}
