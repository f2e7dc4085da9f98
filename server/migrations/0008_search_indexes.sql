DROP INDEX "booking_search_text_index";--> statement-breakpoint
DROP INDEX "customers_name_order_index";--> statement-breakpoint
DROP INDEX "customers_name_search_index";--> statement-breakpoint
DROP INDEX "route_stops_route_index";--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "search_name" text GENERATED ALWAYS AS (normalize_search_text(name)) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "booking_search_ref_start_index" ON "booking_search" USING btree (left("ref", 4),"delivery_date","window_start","ref");--> statement-breakpoint
CREATE INDEX "booking_search_text_index" ON "booking_search" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "customers_name_order_index" ON "customers" USING btree ("search_name","id","search_text");--> statement-breakpoint
CREATE INDEX "customers_name_search_index" ON "customers" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "route_stops_route_index" ON "route_stops" USING btree ("route_id");--> statement-breakpoint
CREATE OR REPLACE VIEW chat_participants AS
  SELECT id, 'driver'::participant_type AS type, name, phone, active, normalize_search_text(name) AS search_name
  FROM drivers
  UNION ALL
  SELECT id, 'customer'::participant_type, name, phone, true, search_name FROM customers
  UNION ALL
  SELECT id, 'staff'::participant_type, name, NULL::text, active, normalize_search_text(name) FROM staff_users;
