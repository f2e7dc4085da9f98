export interface Workload {
  /** All are due today. */
  bookingCount: number;
  /** The stops of the one route. */
  stopCount: number;
  /** The messages of the one conversation. */
  messageCount: number;
  /** Each has a driver and a position. */
  vehicleCount: number;
}

/** The data sets of `npm run bench:app`. */
export const WORKLOADS = {
  small: {bookingCount: 50, stopCount: 10, messageCount: 50, vehicleCount: 10},
  large: {bookingCount: 2000, stopCount: 200, messageCount: 5000, vehicleCount: 500},
} satisfies Record<string, Workload>;
