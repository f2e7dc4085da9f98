DROP INDEX bookings_report_index;--> statement-breakpoint
CREATE TYPE "public"."timeliness" AS ENUM('early', 'on_time', 'late');--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "timeliness" timeliness GENERATED ALWAYS AS (case
      when status <> 'delivered' then null
      when delivered_at at time zone 'Australia/Sydney' < delivery_date + window_start then 'early'::timeliness
      when delivered_at at time zone 'Australia/Sydney' > delivery_date + window_end then 'late'
      else 'on_time'
    end) STORED;--> statement-breakpoint
CREATE INDEX "bookings_failure_index" ON "bookings" USING btree ("delivery_date","failed_reason","driver_id") WHERE "bookings"."status" = 'failed';--> statement-breakpoint
-- Holds every column that a report aggregates.
CREATE INDEX bookings_report_index ON bookings (delivery_date) INCLUDE (
  status, kind, job_type, payment_type, amount, total_volume_m3,
  driver_id, vehicle_id, timeliness, cod_amount, failed_reason, feedback_rating
);
