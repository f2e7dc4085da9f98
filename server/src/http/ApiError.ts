export interface FieldError {
  /** Path in the request, such as `items.0.qty`. */
  field: string;
  code: string;
  detail: string;
}

interface ProblemFields {
  status: number;
  code: string;
  detail: string;
  errors?: FieldError[];
  extensions?: Record<string, unknown>;
}

/** An error that is reported to the client as RFC 9457 problem details. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly errors: FieldError[];
  readonly extensions: Record<string, unknown>;

  constructor({status, code, detail, errors = [], extensions = {}}: ProblemFields) {
    super(detail);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.errors = errors;
    this.extensions = extensions;
  }
}

interface ErrorContext {
  /** The request field that caused the error. */
  field?: string;
  /** Extra members of the response. Declare them in the operation's `problemExtensions`. */
  extensions?: Record<string, unknown>;
}

interface ErrorCatalogue<Code extends string> {
  codes: string[];
  create(code: Code, detail: string, context?: ErrorContext): ApiError;
}

/** Declares a feature's stable error codes, each with its HTTP status. */
export function defineErrors<Code extends string>(
  statusByCode: Record<Code, number>,
): ErrorCatalogue<Code> {
  return {
    codes: Object.keys(statusByCode),
    create(code, detail, {field, extensions} = {}) {
      const errors = field === undefined ? [] : [{field, code, detail}];
      return new ApiError({status: statusByCode[code], code, detail, errors, extensions});
    },
  };
}
