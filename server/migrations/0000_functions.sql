CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Lower case, without accents or apostrophes. Naming the dictionary makes the result immutable, and so indexable.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN replace(lower(public.unaccent('public.unaccent'::regdictionary, value)), '''', '');

-- A LIKE pattern that matches normalised text containing value. Wildcards in value are literal.
CREATE FUNCTION to_search_pattern(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN '%' || regexp_replace(regexp_replace(normalize_search_text(value), '\s+', ' ', 'g'), '[\\%_]', '\\\&', 'g') || '%';

-- Sums a per-unit property, such as weightKg, over a booking's items.
CREATE FUNCTION sum_item_property(items jsonb, property text) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN (
  SELECT coalesce(sum((item ->> 'qty')::numeric * (item ->> property)::numeric), 0)
  FROM jsonb_array_elements(items) AS item
);
