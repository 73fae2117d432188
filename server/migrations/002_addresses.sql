-- Up Migration

-- An import replaces this schema with a copy that has the same columns and indexes.
CREATE SCHEMA address;

-- Businesses, streets and localities.
CREATE TABLE address.places (
  kind text NOT NULL,
  line1 text NOT NULL,
  line2 text NOT NULL,
  town text NOT NULL,
  -- Empty for a street or a locality.
  postcode text COLLATE "C" NOT NULL,
  -- The postcodes known to lie on a street, separated by commas.
  street_postcodes text NOT NULL,
  -- Normalised words for ranking, separated by spaces.
  name_words text NOT NULL,
  town_words text NOT NULL,
  -- Every prefix of every word. GIN intersects exact terms by skipping, whereas a prefix query
  -- such as road:* reads all of that word's rows.
  terms tsvector NOT NULL
);
CREATE INDEX ON address.places USING gin (terms);
CREATE INDEX ON address.places (postcode, kind);

CREATE TABLE address.postcodes (
  postcode text COLLATE "C" NOT NULL,
  street text NOT NULL,
  locality text NOT NULL,
  town text NOT NULL
);
CREATE UNIQUE INDEX ON address.postcodes (postcode, street);

-- The town of each postcode sector (GU17 9), district (GU17) and area (GU).
CREATE TABLE address.towns (
  prefix text COLLATE "C" NOT NULL,
  town text NOT NULL
);
CREATE UNIQUE INDEX ON address.towns (prefix);

-- The dictionary for spelling correction.
CREATE TABLE address.terms (
  term text NOT NULL,
  place_count integer NOT NULL,
  spelling_keys text[] COLLATE "C" NOT NULL
);
CREATE INDEX ON address.terms USING gin (spelling_keys);
