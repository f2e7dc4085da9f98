-- Holds every column that a report aggregates, in a fifth of the table's size.
CREATE INDEX bookings_report_index ON bookings (delivery_date) INCLUDE (
  status, kind, job_type, payment_type, amount, total_volume_m3, window_start, window_end,
  driver_id, vehicle_id, delivered_at, cod_amount, failed_reason, feedback_rating
);

CREATE FUNCTION record_staff_actions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO staff_actions AS actions
    (booking_id, staff_id, delivery_date, has_created, has_edited, has_assigned, has_overridden, sent_sms_count)
  SELECT booking_id, actor_id,
    (SELECT delivery_date FROM bookings WHERE id = booking_id FOR SHARE),
    bool_or(type = 'created'),
    bool_or(type = 'edited'),
    bool_or(type = 'assigned'),
    bool_or(detail @> '{"overrideCapacity": true}'),
    count(*) FILTER (WHERE detail ->> 'smsStatus' = 'sent')
  FROM inserted_events
  WHERE type IN ('created', 'edited', 'assigned', 'sms') AND actor_id IN (SELECT id FROM staff_users)
  GROUP BY booking_id, actor_id
  ORDER BY delivery_date
  ON CONFLICT (booking_id, staff_id) DO UPDATE SET
    has_created = actions.has_created OR excluded.has_created,
    has_edited = actions.has_edited OR excluded.has_edited,
    has_assigned = actions.has_assigned OR excluded.has_assigned,
    has_overridden = actions.has_overridden OR excluded.has_overridden,
    sent_sms_count = actions.sent_sms_count + excluded.sent_sms_count;
  RETURN NULL;
END $$;

CREATE FUNCTION move_staff_actions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE staff_actions SET delivery_date = NEW.delivery_date WHERE booking_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER record_staff_actions AFTER INSERT ON booking_events REFERENCING NEW TABLE AS inserted_events
  FOR EACH STATEMENT EXECUTE FUNCTION record_staff_actions();

CREATE TRIGGER move_staff_actions AFTER UPDATE OF delivery_date ON bookings
  FOR EACH ROW WHEN (OLD.delivery_date <> NEW.delivery_date) EXECUTE FUNCTION move_staff_actions();
