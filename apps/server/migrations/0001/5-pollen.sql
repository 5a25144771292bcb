-- The first three tables name no user, and no request's role can read them.

-- A job runs on the instance that moves its slot forward.
CREATE TABLE job_slots (
  job  text PRIMARY KEY,
  slot bigint NOT NULL
);

CREATE TABLE pollen_days (
  region text NOT NULL,
  date   text NOT NULL,
  day    jsonb NOT NULL,
  PRIMARY KEY (region, date)
);

CREATE TABLE pollen_cache (
  spot       text NOT NULL,
  today      text NOT NULL,
  days       jsonb NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (spot, today)
);

CREATE TABLE push_tokens (
  user_id    uuid NOT NULL,
  sign_in_id uuid NOT NULL,
  token      text NOT NULL UNIQUE,
  time_zone  text NOT NULL,
  language   text NOT NULL,
  -- For each person, the last day on which each allergen was high.
  last_high  jsonb NOT NULL DEFAULT '{}',
  -- Of the last push, until its receipt has been read.
  ticket     text,
  PRIMARY KEY (user_id, sign_in_id),
  FOREIGN KEY (user_id, sign_in_id) REFERENCES sign_ins ON DELETE CASCADE
);
CALL own_rows_only('push_tokens');
