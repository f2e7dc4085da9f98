import type {FieldError, Problem, ProblemCode} from './generated/api.schemas';

export type ErrorCode = ProblemCode | 'offline';

/** The failure of a request. It holds neither the request's headers nor its body. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  /** Null if the server did not answer. */
  readonly problem: Problem | null;
  readonly fieldErrors: FieldError[];

  constructor(problem: Problem | null) {
    const code = problem?.code ?? 'offline';
    super(`Request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.problem = problem;
    this.fieldErrors = problem?.errors ?? [];
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the extra members that the server sends with `code`, or null for any other error. */
export function getProblemExtensions<Extensions>(
  error: unknown,
  code: ProblemCode,
): (Problem & Extensions) | null {
  return error instanceof ApiError && error.code === code
    ? (error.problem as Problem & Extensions)
    : null;
}
