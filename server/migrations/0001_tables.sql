CREATE TYPE "public"."token_subject_type" AS ENUM('staff', 'driver', 'customer', 'website', 'tracker');--> statement-breakpoint
CREATE TYPE "public"."booking_event_type" AS ENUM('created', 'edited', 'assigned', 'unassigned', 'status', 'rescheduled', 'sms');--> statement-breakpoint
CREATE TYPE "public"."booking_kind" AS ENUM('delivery', 'collection');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('pending', 'assigned', 'in_transit', 'delivered', 'failed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."failed_reason" AS ENUM('customer_absent', 'wrong_address', 'refused', 'damaged', 'no_access', 'out_of_time', 'other');--> statement-breakpoint
CREATE TYPE "public"."job_type" AS ENUM('parcel', 'furniture', 'removal', 'pallet');--> statement-breakpoint
CREATE TYPE "public"."payment_type" AS ENUM('prepaid', 'cod', 'account');--> statement-breakpoint
CREATE TYPE "public"."participant_type" AS ENUM('driver', 'staff', 'customer');--> statement-breakpoint
CREATE TYPE "public"."day_plan_status" AS ENUM('running', 'ready', 'failed', 'applied');--> statement-breakpoint
CREATE TYPE "public"."employment_type" AS ENUM('full_time', 'part_time', 'casual', 'contractor');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."stop_kind" AS ENUM('pickup', 'dropoff');--> statement-breakpoint
CREATE TYPE "public"."sms_failure_reason" AS ENUM('not_mobile', 'not_configured', 'carrier_unavailable', 'rejected', 'unconfirmed');--> statement-breakpoint
CREATE TYPE "public"."sms_status" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('admin', 'dispatcher');--> statement-breakpoint
CREATE SEQUENCE "public"."booking_ref_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"name" text NOT NULL,
	"storage_name" text NOT NULL,
	"mime" text NOT NULL,
	"byte_count" integer NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"subject_type" "token_subject_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "access_tokens_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "biometric_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"public_key" text NOT NULL,
	"challenge" text,
	"challenge_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "booking_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"type" "booking_event_type" NOT NULL,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_search" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"delivery_date" date NOT NULL,
	"window_start" time NOT NULL,
	"ref" text NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ref" text DEFAULT 'RB-' || nextval('booking_ref_sequence') NOT NULL,
	"kind" "booking_kind" NOT NULL,
	"customer_id" uuid NOT NULL,
	"pickup_address" jsonb NOT NULL,
	"dropoff_address" jsonb NOT NULL,
	"use_warehouse" boolean DEFAULT false NOT NULL,
	"distance_km" double precision,
	"job_type" "job_type" NOT NULL,
	"items" jsonb NOT NULL,
	"total_volume_m3" double precision GENERATED ALWAYS AS (sum_item_property(items, 'volumeM3')) STORED NOT NULL,
	"total_weight_kg" double precision GENERATED ALWAYS AS (sum_item_property(items, 'weightKg')) STORED NOT NULL,
	"shipping_label" boolean DEFAULT false NOT NULL,
	"payment_type" "payment_type" NOT NULL,
	"cod_amount" integer,
	"amount" integer NOT NULL,
	"status" "booking_status" DEFAULT 'pending' NOT NULL,
	"failed_reason" "failed_reason",
	"failed_note" text,
	"driver_id" uuid,
	"vehicle_id" uuid,
	"delivery_date" date NOT NULL,
	"window_start" time NOT NULL,
	"window_end" time NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"feedback_rating" smallint,
	"notes" text,
	"contact_name" text,
	"contact_phone" text,
	"created_by" uuid,
	CONSTRAINT "bookings_ref_unique" UNIQUE("ref"),
	CONSTRAINT "bookings_window" CHECK ("bookings"."window_end" - "bookings"."window_start" >= interval '30 minutes'),
	CONSTRAINT "bookings_amounts" CHECK ("bookings"."amount" >= 0 and "bookings"."cod_amount" >= 0),
	CONSTRAINT "bookings_cod_amount" CHECK ("bookings"."payment_type" <> 'cod' or "bookings"."cod_amount" is not null),
	CONSTRAINT "bookings_failed_reason" CHECK ("bookings"."status" <> 'failed' or "bookings"."failed_reason" is not null),
	CONSTRAINT "bookings_delivered_at" CHECK ("bookings"."status" <> 'delivered' or "bookings"."delivered_at" is not null),
	CONSTRAINT "bookings_driver" CHECK ("bookings"."status" not in ('assigned', 'in_transit') or "bookings"."driver_id" is not null),
	CONSTRAINT "bookings_feedback_rating" CHECK ("bookings"."feedback_rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"participant_type" "participant_type" NOT NULL,
	"participant_id" uuid NOT NULL,
	"peer_id" uuid,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	CONSTRAINT "conversations_members_unique" UNIQUE NULLS NOT DISTINCT("participant_id","participant_type","peer_id"),
	CONSTRAINT "conversations_peer" CHECK (("conversations"."participant_type" = 'staff') = ("conversations"."peer_id" is not null)),
	CONSTRAINT "conversations_member_order" CHECK ("conversations"."participant_id" < "conversations"."peer_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"client_id" text NOT NULL,
	"sender_type" "participant_type" NOT NULL,
	"sender_id" uuid NOT NULL,
	"sender_name" text NOT NULL,
	"text" text,
	"attachment_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "messages_sequence_unique" UNIQUE("conversation_id","sequence"),
	CONSTRAINT "messages_client_id_unique" UNIQUE("conversation_id","sender_id","client_id"),
	CONSTRAINT "messages_content" CHECK (num_nonnulls("messages"."text", "messages"."attachment_id") > 0)
);
--> statement-breakpoint
CREATE TABLE "unread_counts" (
	"staff_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"participant_type" "participant_type" NOT NULL,
	"message_count" integer NOT NULL,
	CONSTRAINT "unread_counts_staff_id_conversation_id_pk" PRIMARY KEY("staff_id","conversation_id")
);
--> statement-breakpoint
CREATE TABLE "company" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"depot_address" jsonb NOT NULL,
	CONSTRAINT "company_single_row" CHECK ("company"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"email" text,
	"is_business" boolean DEFAULT false NOT NULL,
	"rate_card_id" uuid,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name || ' ' || coalesce(email, ''))) STORED NOT NULL,
	CONSTRAINT "customers_business_rate_card" CHECK (not "customers"."is_business" or "customers"."rate_card_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "day_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"date" date NOT NULL,
	"status" "day_plan_status" DEFAULT 'running' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"error_code" text,
	"preview" jsonb
);
--> statement-breakpoint
CREATE TABLE "driver_presence" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"last_seen" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"licence_no" text NOT NULL,
	"employment_type" "employment_type" NOT NULL,
	"encrypted_tfn" text,
	"abn" text,
	"bank_bsb" text NOT NULL,
	"encrypted_bank_account" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "late_announcements" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_eta_refreshes" (
	"route_id" uuid PRIMARY KEY NOT NULL,
	"route_updated_at" timestamp (3) with time zone NOT NULL,
	"position_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"platform" "device_platform" NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "street_numbers" (
	"street_id" integer NOT NULL,
	"label" text NOT NULL,
	"first_number" integer,
	"last_number" integer,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "street_words" (
	"word" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" integer PRIMARY KEY NOT NULL,
	"label" text NOT NULL,
	"locality" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"ranking_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"base_fee" integer NOT NULL,
	"per_km" integer NOT NULL,
	"per_item" integer NOT NULL,
	"min_charge" integer NOT NULL,
	CONSTRAINT "rate_cards_amounts" CHECK (least("rate_cards"."base_fee", "rate_cards"."per_km", "rate_cards"."per_item", "rate_cards"."min_charge") >= 0)
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"booking_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"delivery_date" date NOT NULL,
	"has_created" boolean NOT NULL,
	"has_edited" boolean NOT NULL,
	"has_assigned" boolean NOT NULL,
	"has_overridden" boolean NOT NULL,
	"sent_sms_count" integer NOT NULL,
	CONSTRAINT "staff_actions_booking_id_staff_id_pk" PRIMARY KEY("booking_id","staff_id")
);
--> statement-breakpoint
CREATE TABLE "route_stops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"booking_id" uuid,
	"kind" "stop_kind" NOT NULL,
	"address" jsonb NOT NULL,
	"window_start" time,
	"window_end" time,
	"travel_seconds" integer,
	"eta" timestamp (3) with time zone,
	"live_eta" timestamp (3) with time zone,
	CONSTRAINT "route_stops_booking_kind_unique" UNIQUE("booking_id","kind")
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"date" date NOT NULL,
	"start_time" time NOT NULL,
	"driver_id" uuid,
	"jockey_id" uuid,
	"vehicle_id" uuid,
	"depot_address" jsonb,
	"distance_km" double precision DEFAULT 0 NOT NULL,
	"polyline" text DEFAULT '' NOT NULL,
	"is_path_estimated" boolean DEFAULT false NOT NULL,
	"total_amount" bigint DEFAULT 0 NOT NULL,
	"avoid_tolls" boolean DEFAULT false NOT NULL,
	CONSTRAINT "routes_jockey" CHECK ("routes"."jockey_id" <> "routes"."driver_id")
);
--> statement-breakpoint
CREATE TABLE "sms_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sms_logs_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"batch_id" uuid NOT NULL,
	"route_id" uuid NOT NULL,
	"stop_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"to" text NOT NULL,
	"body" text NOT NULL,
	"status" "sms_status" NOT NULL,
	"failure_reason" "sms_failure_reason",
	"provider_id" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	CONSTRAINT "sms_logs_batch_stop_unique" UNIQUE("batch_id","stop_id"),
	CONSTRAINT "sms_logs_failure_reason" CHECK (("sms_logs"."status" = 'failed') = ("sms_logs"."failure_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "staff_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"password_hash" text NOT NULL,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "matched_trips" (
	"vehicle_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"points_hash" text NOT NULL,
	"legs" jsonb NOT NULL,
	CONSTRAINT "matched_trips_vehicle_id_started_at_pk" PRIMARY KEY("vehicle_id","started_at")
);
--> statement-breakpoint
CREATE TABLE "position_pings" (
	"vehicle_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"speed_kmh" real,
	CONSTRAINT "position_pings_vehicle_id_at_pk" PRIMARY KEY("vehicle_id","at")
);
--> statement-breakpoint
CREATE TABLE "road_legs" (
	"from_key" text NOT NULL,
	"to_key" text NOT NULL,
	"avoid_tolls" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"distance_metres" integer NOT NULL,
	"duration_seconds" integer NOT NULL,
	"polyline" text NOT NULL,
	CONSTRAINT "road_legs_from_key_avoid_tolls_to_key_pk" PRIMARY KEY("from_key","avoid_tolls","to_key")
);
--> statement-breakpoint
CREATE TABLE "travel_times" (
	"from_key" text NOT NULL,
	"to_key" text NOT NULL,
	"avoid_tolls" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"distance_metres" integer,
	"duration_seconds" integer,
	CONSTRAINT "travel_times_from_key_avoid_tolls_to_key_pk" PRIMARY KEY("from_key","avoid_tolls","to_key")
);
--> statement-breakpoint
CREATE TABLE "vehicle_ratings" (
	"vehicle_id" uuid PRIMARY KEY NOT NULL,
	"rating_sum" integer NOT NULL,
	"rating_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicle_states" (
	"vehicle_id" uuid PRIMARY KEY NOT NULL,
	"last_ping_at" timestamp (3) with time zone NOT NULL,
	"position_at" timestamp (3) with time zone,
	"lat" double precision,
	"lng" double precision,
	"speed_kmh" real,
	"battery_pct" smallint
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"rego" text NOT NULL,
	"capacity_m3" double precision NOT NULL,
	"max_weight_kg" double precision NOT NULL,
	"max_stops" integer NOT NULL,
	"schedule" jsonb NOT NULL,
	"driver_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "vehicles_driver_unique" UNIQUE("driver_id"),
	CONSTRAINT "vehicles_limits" CHECK (least("vehicles"."capacity_m3", "vehicles"."max_weight_kg", "vehicles"."max_stops") > 0)
);
--> statement-breakpoint
ALTER TABLE "biometric_keys" ADD CONSTRAINT "biometric_keys_staff_id_staff_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_events" ADD CONSTRAINT "booking_events_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_search" ADD CONSTRAINT "booking_search_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_created_by_staff_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_peer_id_staff_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_counts" ADD CONSTRAINT "unread_counts_staff_id_staff_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_counts" ADD CONSTRAINT "unread_counts_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_rate_card_id_rate_cards_id_fk" FOREIGN KEY ("rate_card_id") REFERENCES "public"."rate_cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_presence" ADD CONSTRAINT "driver_presence_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_announcements" ADD CONSTRAINT "late_announcements_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_eta_refreshes" ADD CONSTRAINT "live_eta_refreshes_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_staff_id_staff_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_access_tokens_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."access_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_stops" ADD CONSTRAINT "route_stops_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_stops" ADD CONSTRAINT "route_stops_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_jockey_id_drivers_id_fk" FOREIGN KEY ("jockey_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_logs" ADD CONSTRAINT "sms_logs_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_logs" ADD CONSTRAINT "sms_logs_created_by_staff_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."staff_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matched_trips" ADD CONSTRAINT "matched_trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_pings" ADD CONSTRAINT "position_pings_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicle_ratings" ADD CONSTRAINT "vehicle_ratings_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicle_states" ADD CONSTRAINT "vehicle_states_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_subject_index" ON "access_tokens" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "biometric_keys_staff_index" ON "biometric_keys" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "booking_events_booking_index" ON "booking_events" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "booking_search_order_index" ON "booking_search" USING btree ("delivery_date","window_start","ref");--> statement-breakpoint
CREATE INDEX "booking_search_ref_index" ON "booking_search" USING btree ("ref" text_pattern_ops,"delivery_date","window_start","booking_id");--> statement-breakpoint
CREATE INDEX "booking_search_text_index" ON "booking_search" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "bookings_day_index" ON "bookings" USING btree ("delivery_date","window_start","ref");--> statement-breakpoint
CREATE INDEX "bookings_day_status_index" ON "bookings" USING btree ("delivery_date","status","kind");--> statement-breakpoint
CREATE INDEX "bookings_customer_index" ON "bookings" USING btree ("customer_id","delivery_date");--> statement-breakpoint
CREATE INDEX "bookings_driver_index" ON "bookings" USING btree ("driver_id","delivery_date");--> statement-breakpoint
CREATE INDEX "bookings_vehicle_index" ON "bookings" USING btree ("vehicle_id","delivery_date");--> statement-breakpoint
CREATE INDEX "conversations_recency_index" ON "conversations" USING btree ("last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_type_index" ON "conversations" USING btree ("participant_type","last_message_at","id");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("conversation_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_attachment_index" ON "messages" USING btree ("attachment_id") WHERE "messages"."attachment_id" is not null;--> statement-breakpoint
CREATE INDEX "unread_counts_totals_index" ON "unread_counts" USING btree ("staff_id","participant_type","message_count");--> statement-breakpoint
CREATE INDEX "customers_name_order_index" ON "customers" USING btree (normalize_search_text("name"),"id");--> statement-breakpoint
CREATE INDEX "customers_rate_card_index" ON "customers" USING btree ("rate_card_id");--> statement-breakpoint
CREATE INDEX "customers_name_search_index" ON "customers" USING gin (normalize_search_text("name") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "customers_text_search_index" ON "customers" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "customers_phone_search_index" ON "customers" USING gin ("phone" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "device_tokens_session_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "street_numbers_street_index" ON "street_numbers" USING btree ("street_id");--> statement-breakpoint
CREATE INDEX "street_words_initial_index" ON "street_words" USING btree (left("word", 1),length("word"));--> statement-breakpoint
CREATE INDEX "streets_search_index" ON "streets" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "streets_position_index" ON "streets" USING gist (point("lng", "lat"));--> statement-breakpoint
CREATE INDEX "staff_actions_date_index" ON "staff_actions" USING btree ("delivery_date");--> statement-breakpoint
CREATE INDEX "route_stops_route_index" ON "route_stops" USING btree ("route_id","seq");--> statement-breakpoint
CREATE INDEX "routes_date_index" ON "routes" USING btree ("date");--> statement-breakpoint
CREATE INDEX "routes_driver_index" ON "routes" USING btree ("driver_id","date");--> statement-breakpoint
CREATE INDEX "sms_logs_route_index" ON "sms_logs" USING btree ("route_id");--> statement-breakpoint
CREATE INDEX "sms_logs_booking_index" ON "sms_logs" USING btree ("booking_id");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_users_email_unique" ON "staff_users" USING btree (lower("email"));--> statement-breakpoint
CREATE INDEX "road_legs_expiry_index" ON "road_legs" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "travel_times_expiry_index" ON "travel_times" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_rego_unique" ON "vehicles" USING btree ("rego") WHERE "vehicles"."active";