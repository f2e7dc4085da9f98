-- updated_at is the version for optimistic locking, so every update advances it by at least 1 ms.
CREATE FUNCTION advance_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
  RETURN NEW;
END $$;

-- Publishes one socket event per statement. Arguments: the event type, and the column that holds the id.
-- Above 100 ids, which is what fits a NOTIFY payload with room to spare, ids is null.
CREATE FUNCTION publish_changed_ids() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ids uuid[];
BEGIN
  EXECUTE format('SELECT array(SELECT DISTINCT %I FROM changed_rows LIMIT 101)', TG_ARGV[1]) INTO ids;
  IF cardinality(ids) > 0 THEN
    PERFORM pg_notify('runboard_events', json_build_object(
      'audiences', json_build_array('staff'),
      'event', json_build_object('type', TG_ARGV[0], 'ids', CASE WHEN cardinality(ids) <= 100 THEN ids END)
    )::text);
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION publish_token_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('runboard_token_revocations', 'null');
  RETURN NULL;
END $$;

CREATE FUNCTION revoke_subject_tokens() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM access_tokens WHERE subject_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER publish_revocation AFTER DELETE ON access_tokens FOR EACH ROW EXECUTE FUNCTION publish_token_revocation();

CREATE TRIGGER revoke_tokens AFTER UPDATE OF active ON staff_users
  FOR EACH ROW WHEN (NOT NEW.active) EXECUTE FUNCTION revoke_subject_tokens();
CREATE TRIGGER revoke_tokens AFTER UPDATE OF active ON drivers
  FOR EACH ROW WHEN (NOT NEW.active) EXECUTE FUNCTION revoke_subject_tokens();
CREATE TRIGGER revoke_tokens AFTER UPDATE OF active ON vehicles
  FOR EACH ROW WHEN (NOT NEW.active) EXECUTE FUNCTION revoke_subject_tokens();

CREATE TRIGGER advance_updated_at BEFORE UPDATE ON staff_users FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON rate_cards FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON customers FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON drivers FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON vehicles FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON bookings FOR EACH ROW EXECUTE FUNCTION advance_updated_at();
CREATE TRIGGER advance_updated_at BEFORE UPDATE ON routes FOR EACH ROW EXECUTE FUNCTION advance_updated_at();

CREATE TRIGGER publish_insert AFTER INSERT ON bookings REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('booking.changed', 'id');
CREATE TRIGGER publish_update AFTER UPDATE ON bookings REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('booking.changed', 'id');
CREATE TRIGGER publish_delete AFTER DELETE ON bookings REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('booking.changed', 'id');

CREATE TRIGGER publish_insert AFTER INSERT ON routes REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('route.changed', 'id');
CREATE TRIGGER publish_update AFTER UPDATE ON routes REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('route.changed', 'id');
CREATE TRIGGER publish_delete AFTER DELETE ON routes REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('route.changed', 'id');

CREATE TRIGGER publish_insert AFTER INSERT ON route_stops REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('route.changed', 'route_id');
CREATE TRIGGER publish_update AFTER UPDATE ON route_stops REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('route.changed', 'route_id');
CREATE TRIGGER publish_delete AFTER DELETE ON route_stops REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION publish_changed_ids('route.changed', 'route_id');
