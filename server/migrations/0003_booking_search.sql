-- Normalised text in which one space replaces each run of punctuation, LIKE's wildcards included.
CREATE FUNCTION to_search_words(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN trim(regexp_replace(normalize_search_text(value), '[[:space:][:punct:]]+', ' ', 'g'));

-- The rows of booking_search. The warehouse address is left out, because it would match most bookings.
-- A phone number appears in international and in national form.
CREATE VIEW booking_search_source AS
SELECT booking.id AS booking_id, booking.customer_id, booking.delivery_date, booking.window_start, booking.ref,
  ' ' || to_search_words(concat_ws(' ',
    booking.ref,
    customer.name,
    booking.contact_name,
    CASE WHEN booking.kind = 'collection' OR NOT booking.use_warehouse THEN booking.pickup_address ->> 'text' END,
    CASE WHEN booking.kind = 'delivery' OR NOT booking.use_warehouse THEN booking.dropoff_address ->> 'text' END,
    customer.phone, replace(customer.phone, '+61', '0'),
    booking.contact_phone, replace(booking.contact_phone, '+61', '0')
  )) || ' ' AS search_text
FROM bookings AS booking
JOIN customers AS customer ON customer.id = booking.customer_id;

CREATE FUNCTION refresh_booking_search(booking_ids uuid[]) RETURNS void LANGUAGE sql AS $$
  INSERT INTO booking_search (booking_id, delivery_date, window_start, ref, search_text)
  SELECT booking_id, delivery_date, window_start, ref, search_text
  FROM booking_search_source
  WHERE booking_id = ANY (booking_ids)
  ORDER BY delivery_date
  ON CONFLICT (booking_id) DO UPDATE
  SET (delivery_date, window_start, ref, search_text) =
    (excluded.delivery_date, excluded.window_start, excluded.ref, excluded.search_text);
$$;

CREATE FUNCTION index_inserted_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_booking_search(array(SELECT id FROM inserted_rows));
  RETURN NULL;
END $$;

CREATE FUNCTION index_updated_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_booking_search(array_agg(id)) FROM (
    SELECT id, ref, kind, customer_id, pickup_address, dropoff_address, use_warehouse,
      delivery_date, window_start, contact_name, contact_phone FROM new_rows
    EXCEPT
    SELECT id, ref, kind, customer_id, pickup_address, dropoff_address, use_warehouse,
      delivery_date, window_start, contact_name, contact_phone FROM old_rows
  ) AS changed_rows
  HAVING count(*) > 0;
  RETURN NULL;
END $$;

CREATE FUNCTION index_customer_bookings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_booking_search(array(SELECT id FROM bookings WHERE customer_id = NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER index_insert AFTER INSERT ON bookings REFERENCING NEW TABLE AS inserted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION index_inserted_bookings();

CREATE TRIGGER index_update AFTER UPDATE ON bookings REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION index_updated_bookings();

CREATE TRIGGER index_bookings AFTER UPDATE ON customers
  FOR EACH ROW WHEN ((OLD.name, OLD.phone) IS DISTINCT FROM (NEW.name, NEW.phone))
  EXECUTE FUNCTION index_customer_bookings();
