-- The official medicine lists. They belong to no user.
CREATE TABLE catalog (
  country    text NOT NULL,
  code       text NOT NULL,
  name       text NOT NULL,
  substance  text NOT NULL,
  strength   text NOT NULL,
  form       text NOT NULL,
  pack_units integer,
  words      tsvector NOT NULL,
  PRIMARY KEY (country, code)
);
CREATE INDEX ON catalog USING gin (words) WITH (fastupdate = off);
