-- Requests run as this role, which sees only the rows of the user that become_user() names.
-- Roles belong to the cluster, so another database may have made it already.
DO $$ BEGIN
  IF to_regrole('diary_user') IS NULL THEN CREATE ROLE diary_user NOLOGIN; END IF;
  IF NOT (SELECT rolsuper FROM pg_roles WHERE rolname = current_user) THEN GRANT diary_user TO CURRENT_USER; END IF;
END $$;

-- Lasts until the end of the transaction.
CREATE FUNCTION become_user(user_id uuid) RETURNS text LANGUAGE sql
RETURN set_config('diary.user_id', user_id::text, true) || set_config('role', 'diary_user', true);

CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('diary.user_id', true), '')::uuid;

CREATE PROCEDURE own_rows_only(name regclass) LANGUAGE plpgsql AS $$ BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', name);
  EXECUTE format('CREATE POLICY own_rows ON %s USING (user_id = (SELECT current_user_id()))', name);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO diary_user', name);
END $$;

CREATE TABLE accounts (
  user_id         uuid PRIMARY KEY,
  email           text NOT NULL UNIQUE,
  password_hash   text NOT NULL,
  consent_version integer NOT NULL,
  consent_at      timestamptz NOT NULL DEFAULT now(),
  created_at      timestamptz NOT NULL DEFAULT now()
);
CALL own_rows_only('accounts');

CREATE TABLE sign_ins (
  user_id               uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id                    uuid NOT NULL DEFAULT gen_random_uuid(),
  device                text NOT NULL,
  access_hash           text NOT NULL UNIQUE,
  refresh_hash          text NOT NULL,
  -- Stays valid until the new tokens are first used, so that a lost reply signs no one out.
  previous_refresh_hash text,
  refreshed_at          timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);
CALL own_rows_only('sign_ins');

CREATE TABLE password_resets (
  user_id    uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CALL own_rows_only('password_resets');

-- Counts tries across all instances. Keys are hashes, and no request's role can read them.
CREATE TABLE throttles (
  key       text PRIMARY KEY,
  tries     integer NOT NULL,
  resets_at timestamptz NOT NULL
);
CREATE INDEX ON throttles (resets_at);
