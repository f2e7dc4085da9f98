DROP INDEX "booking_search_text_index";--> statement-breakpoint
CREATE INDEX "booking_search_text_index" ON "booking_search" USING gin ("search_text" gin_trgm_ops,date_trunc('month', "delivery_date"::timestamp)) WITH (gin_pending_list_limit=16384);--> statement-breakpoint
-- Free space lets a new seq or ETA stay on its page, so that the update writes to no index.
ALTER TABLE route_stops SET (fillfactor = 70);
