export interface CrashReporter {
  /** The staff id is the only user data in a report. Null after sign-out. */
  setStaffId(staffId: string | null): void;
  recordError(error: unknown): void;
}
