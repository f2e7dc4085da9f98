import {sql} from 'drizzle-orm';
import type {Database} from '../../src/db/database.ts';
import type {BookingRow} from '../../src/features/bookings/tables.ts';

/** Writes the assignment, window and outcome of `rows` in one statement. */
export async function updateBookingRows(database: Database, rows: BookingRow[]): Promise<void> {
  await database.execute(sql`
    update bookings
    set (status, driver_id, vehicle_id, window_start, window_end, delivered_at, failed_reason, feedback_rating) =
      (changed.status, "driverId", "vehicleId", "windowStart", "windowEnd", "deliveredAt", "failedReason", "feedbackRating")
    from json_to_recordset(${JSON.stringify(rows)}) as changed (
      id uuid, status booking_status, "driverId" uuid, "vehicleId" uuid, "windowStart" time, "windowEnd" time,
      "deliveredAt" timestamptz, "failedReason" failed_reason, "feedbackRating" smallint
    )
    where bookings.id = changed.id`);
}
