CREATE FUNCTION update_vehicle_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    UPDATE vehicle_ratings
    SET rating_sum = rating_sum - removed.sum, rating_count = rating_count - removed.count
    FROM (
      SELECT vehicle_id, sum(feedback_rating), count(*) FROM old_rows
      WHERE feedback_rating IS NOT NULL GROUP BY vehicle_id
    ) AS removed
    WHERE vehicle_ratings.vehicle_id = removed.vehicle_id;
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO vehicle_ratings AS totals (vehicle_id, rating_sum, rating_count)
    SELECT vehicle_id, sum(feedback_rating), count(*) FROM new_rows
    WHERE feedback_rating IS NOT NULL AND vehicle_id IS NOT NULL GROUP BY vehicle_id
    ON CONFLICT (vehicle_id) DO UPDATE
    SET rating_sum = totals.rating_sum + excluded.rating_sum, rating_count = totals.rating_count + excluded.rating_count;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER add_ratings AFTER INSERT ON bookings REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_vehicle_ratings();
CREATE TRIGGER replace_ratings AFTER UPDATE ON bookings REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_vehicle_ratings();
CREATE TRIGGER remove_ratings AFTER DELETE ON bookings REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_vehicle_ratings();

CREATE TRIGGER publish_insert AFTER INSERT ON vehicles REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('vehicle.changed', 'id');
CREATE TRIGGER publish_update AFTER UPDATE ON vehicles REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('vehicle.changed', 'id');

-- The great-circle speed between two positions, where to_at is after from_at.
CREATE FUNCTION get_speed_kmh(
  from_at timestamptz, from_lat double precision, from_lng double precision,
  to_at timestamptz, to_lat double precision, to_lng double precision
) RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371 * asin(least(1, sqrt(
  sind((to_lat - from_lat) / 2) ^ 2 + cosd(from_lat) * cosd(to_lat) * sind((to_lng - from_lng) / 2) ^ 2
))) / (date_part('epoch', to_at - from_at) / 3600);

-- Authenticates and stores a ping in one round trip. Returns false if tracker_token_hash is unknown.
-- ping_at is null for a discarded ping, and ping_lat and ping_lng are null for a heartbeat.
CREATE FUNCTION record_ping(
  tracker_token_hash text, ping_at timestamptz, ping_lat double precision, ping_lng double precision,
  ping_speed_kmh real, ping_battery_pct smallint, max_speed_kmh real
) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  tracked_vehicle_id uuid;
  state vehicle_states;
BEGIN
  SELECT subject_id INTO tracked_vehicle_id FROM access_tokens
  WHERE token_hash = tracker_token_hash AND subject_type = 'tracker';
  IF tracked_vehicle_id IS NULL OR ping_at IS NULL THEN
    RETURN tracked_vehicle_id IS NOT NULL;
  END IF;

  INSERT INTO vehicle_states (vehicle_id, last_ping_at) VALUES (tracked_vehicle_id, ping_at) ON CONFLICT DO NOTHING;
  SELECT * INTO state FROM vehicle_states WHERE vehicle_id = tracked_vehicle_id FOR UPDATE;

  IF ping_at >= state.last_ping_at THEN
    state.last_ping_at := ping_at;
    state.battery_pct := coalesce(ping_battery_pct, state.battery_pct);
  END IF;

  INSERT INTO position_pings (vehicle_id, at, lat, lng, speed_kmh)
  SELECT tracked_vehicle_id, ping_at, ping_lat, ping_lng, ping_speed_kmh WHERE ping_lat IS NOT NULL
  ON CONFLICT DO NOTHING;

  IF FOUND AND (CASE
    WHEN state.position_at IS NULL THEN true
    WHEN ping_at <= state.position_at THEN false
    WHEN get_speed_kmh(state.position_at, state.lat, state.lng, ping_at, ping_lat, ping_lng) <= max_speed_kmh THEN true
    -- A jump is accepted once two consecutive pings agree, because the stored position can be the wrong one.
    ELSE (
      SELECT get_speed_kmh(at, lat, lng, ping_at, ping_lat, ping_lng) <= max_speed_kmh FROM position_pings
      WHERE vehicle_id = tracked_vehicle_id AND at < ping_at ORDER BY at DESC LIMIT 1
    )
  END) THEN
    state.position_at := ping_at;
    state.lat := ping_lat;
    state.lng := ping_lng;
    state.speed_kmh := ping_speed_kmh;
  END IF;

  UPDATE vehicle_states
  SET (last_ping_at, battery_pct, position_at, lat, lng, speed_kmh)
    = (state.last_ping_at, state.battery_pct, state.position_at, state.lat, state.lng, state.speed_kmh)
  WHERE vehicle_id = tracked_vehicle_id;
  RETURN true;
END $$;
