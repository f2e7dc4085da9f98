-- Everyone who can take part in a conversation.
CREATE VIEW chat_participants AS
  SELECT id, 'driver'::participant_type AS type, name, phone, active FROM drivers
  UNION ALL
  SELECT id, 'customer'::participant_type, name, phone, true FROM customers
  UNION ALL
  SELECT id, 'staff'::participant_type, name, NULL::text, active FROM staff_users;

CREATE FUNCTION publish_booking_failure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('runboard_events', json_build_object(
    'audiences', json_build_array('staff'),
    'event', json_build_object(
      'type', 'booking.failed',
      'bookingId', NEW.id,
      'ref', NEW.ref,
      'customerName', (SELECT left(name, 120) FROM customers WHERE id = NEW.customer_id),
      'failedReason', NEW.failed_reason,
      'actorId', (
        SELECT actor_id FROM booking_events
        WHERE booking_id = NEW.id AND type = 'status' AND detail ->> 'status' = 'failed'
        ORDER BY id DESC LIMIT 1
      )
    )
  )::text);
  RETURN NULL;
END $$;

-- Deferred until commit, when the timeline event that names the actor exists.
CREATE CONSTRAINT TRIGGER publish_failure AFTER UPDATE OF status ON bookings
  DEFERRABLE INITIALLY DEFERRED
  FOR EACH ROW WHEN (NEW.status = 'failed' AND OLD.status <> 'failed')
  EXECUTE FUNCTION publish_booking_failure();
