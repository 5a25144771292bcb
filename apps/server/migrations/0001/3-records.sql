-- Generated from the record registry by "npm run generate". Do not edit.
-- "extra" holds, as JSON, the fields that no column can: a newer app's, and text with a NUL or half an emoji.
-- Rows of up to a page stay uncompressed: packing a curve costs more than all else that is done with it.

CREATE TABLE person_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "name" text,
  "birth_date" text,
  "height_cm" bigint,
  "added_at" bigint,
  "symptoms_only" boolean,
  "best_reviewed_at" bigint,
  "pollen_place" json,
  "allergens" json,
  "pollen_alerts" boolean,
  "questions" text,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON person_records (user_id, position) WHERE position > 0;
CALL own_rows_only('person_records');

CREATE TABLE personal_best_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "value" double precision,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON personal_best_records (user_id, position) WHERE position > 0;
CALL own_rows_only('personal_best_records');

CREATE TABLE zone_limits_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "green" bigint,
  "yellow" bigint,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON zone_limits_records (user_id, position) WHERE position > 0;
CALL own_rows_only('zone_limits_records');

CREATE TABLE reading_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "note" text,
  "type" text,
  "value" double precision,
  "blows" json,
  "reliever" text,
  "source" text,
  "device_name" text,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON reading_records (user_id, position) WHERE position > 0;
CALL own_rows_only('reading_records');

CREATE TABLE curve_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "reading_id" uuid,
  "interval" double precision,
  "samples" json,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON curve_records (user_id, position) WHERE position > 0;
CALL own_rows_only('curve_records');

CREATE TABLE low_reading_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "note" text,
  "type" text,
  "value" double precision,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON low_reading_records (user_id, position) WHERE position > 0;
CALL own_rows_only('low_reading_records');

CREATE TABLE symptoms_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "note" text,
  "cough" double precision,
  "wheeze" double precision,
  "breathless" double precision,
  "night_waking" double precision,
  "activity_limited" boolean,
  "too_breathless" boolean,
  "triggers" json,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON symptoms_records (user_id, position) WHERE position > 0;
CALL own_rows_only('symptoms_records');

CREATE TABLE attack_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "note" text,
  "type" text,
  "days" bigint,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON attack_records (user_id, position) WHERE position > 0;
CALL own_rows_only('attack_records');

CREATE TABLE action_plan_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "green" text,
  "yellow" text,
  "red" text,
  "contacts" json,
  "replaces" json,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON action_plan_records (user_id, position) WHERE position > 0;
CALL own_rows_only('action_plan_records');

CREATE TABLE medicine_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "name" text,
  "strength" text,
  "substance" text,
  "form" text,
  "codes" json,
  "low_stock_days" bigint,
  "low_stock_units" bigint,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON medicine_records (user_id, position) WHERE position > 0;
CALL own_rows_only('medicine_records');

CREATE TABLE schedule_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "medicine_id" uuid,
  "slots" json,
  "weekdays" json,
  "every_days" bigint,
  "start" text,
  "end" text,
  "steps" json,
  "as_needed" double precision,
  "reliever" boolean,
  "stopped" boolean,
  "replaces" json,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON schedule_records (user_id, position) WHERE position > 0;
CALL own_rows_only('schedule_records');

CREATE TABLE stock_change_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "note" text,
  "medicine_id" uuid,
  "change" text,
  "units" double precision,
  "expiry" text,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON stock_change_records (user_id, position) WHERE position > 0;
CALL own_rows_only('stock_change_records');

CREATE TABLE medicine_reminder_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "medicine_id" uuid,
  "enabled" boolean,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON medicine_reminder_records (user_id, position) WHERE position > 0;
CALL own_rows_only('medicine_reminder_records');

CREATE TABLE medicine_photo_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "medicine_id" uuid,
  "mime" text,
  "size_bytes" bigint,
  "sha256" text,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON medicine_photo_records (user_id, position) WHERE position > 0;
CALL own_rows_only('medicine_photo_records');

CREATE TABLE measure_reminder_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "reading_type" text,
  "time" text,
  "days" json,
  "enabled" boolean,
  "since" bigint,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON measure_reminder_records (user_id, position) WHERE position > 0;
CALL own_rows_only('measure_reminder_records');

CREATE TABLE dose_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "note" text,
  "medicine_id" uuid,
  "purpose" text,
  "status" text,
  "amount" double precision,
  "due_date" text,
  "due_time" text,
  "slot_id" uuid,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON dose_records (user_id, position) WHERE position > 0;
CALL own_rows_only('dose_records');

CREATE TABLE pollen_day_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "source" text,
  "tree" bigint,
  "grass" bigint,
  "weed" bigint,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON pollen_day_records (user_id, position) WHERE position > 0;
CALL own_rows_only('pollen_day_records');

CREATE TABLE document_records (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  position bigint NOT NULL,
  person_id uuid NOT NULL,
  version text COLLATE "C" NOT NULL,
  "at" bigint,
  "offset" bigint,
  "precision" text,
  "category" text,
  "title" text,
  "mime" text,
  "size_bytes" bigint,
  "sha256" text,
  extra text,
  PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON document_records (user_id, position) WHERE position > 0;
CALL own_rows_only('document_records');

-- For records that are all new. Returns the new head, or null and stores nothing if one of them is not.
CREATE FUNCTION insert_records(me uuid, upserts jsonb, head bigint) RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE added bigint;
BEGIN
  IF upserts ? 'person' THEN
    INSERT INTO person_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."name", (r)."birth_date", (r)."height_cm", (r)."added_at", (r)."symptoms_only", (r)."best_reviewed_at", (r)."pollen_place", (r)."allergens", (r)."pollen_alerts", (r)."questions", (r).extra FROM (
        SELECT literal::person_records, n
        FROM string_to_table(upserts ->> 'person', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'personalBest' THEN
    INSERT INTO personal_best_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."value", (r).extra FROM (
        SELECT literal::personal_best_records, n
        FROM string_to_table(upserts ->> 'personalBest', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'zoneLimits' THEN
    INSERT INTO zone_limits_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."green", (r)."yellow", (r).extra FROM (
        SELECT literal::zone_limits_records, n
        FROM string_to_table(upserts ->> 'zoneLimits', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'reading' THEN
    INSERT INTO reading_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."value", (r)."blows", (r)."reliever", (r)."source", (r)."device_name", (r).extra FROM (
        SELECT literal::reading_records, n
        FROM string_to_table(upserts ->> 'reading', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'curve' THEN
    INSERT INTO curve_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."reading_id", (r)."interval", (r)."samples", (r).extra FROM (
        SELECT literal::curve_records, n
        FROM string_to_table(upserts ->> 'curve', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'lowReading' THEN
    INSERT INTO low_reading_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."value", (r).extra FROM (
        SELECT literal::low_reading_records, n
        FROM string_to_table(upserts ->> 'lowReading', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'symptoms' THEN
    INSERT INTO symptoms_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."cough", (r)."wheeze", (r)."breathless", (r)."night_waking", (r)."activity_limited", (r)."too_breathless", (r)."triggers", (r).extra FROM (
        SELECT literal::symptoms_records, n
        FROM string_to_table(upserts ->> 'symptoms', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'attack' THEN
    INSERT INTO attack_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."days", (r).extra FROM (
        SELECT literal::attack_records, n
        FROM string_to_table(upserts ->> 'attack', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'actionPlan' THEN
    INSERT INTO action_plan_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."green", (r)."yellow", (r)."red", (r)."contacts", (r)."replaces", (r).extra FROM (
        SELECT literal::action_plan_records, n
        FROM string_to_table(upserts ->> 'actionPlan', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'medicine' THEN
    INSERT INTO medicine_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."name", (r)."strength", (r)."substance", (r)."form", (r)."codes", (r)."low_stock_days", (r)."low_stock_units", (r).extra FROM (
        SELECT literal::medicine_records, n
        FROM string_to_table(upserts ->> 'medicine', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'schedule' THEN
    INSERT INTO schedule_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."medicine_id", (r)."slots", (r)."weekdays", (r)."every_days", (r)."start", (r)."end", (r)."steps", (r)."as_needed", (r)."reliever", (r)."stopped", (r)."replaces", (r).extra FROM (
        SELECT literal::schedule_records, n
        FROM string_to_table(upserts ->> 'schedule', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'stockChange' THEN
    INSERT INTO stock_change_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."medicine_id", (r)."change", (r)."units", (r)."expiry", (r).extra FROM (
        SELECT literal::stock_change_records, n
        FROM string_to_table(upserts ->> 'stockChange', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'medicineReminder' THEN
    INSERT INTO medicine_reminder_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."medicine_id", (r)."enabled", (r).extra FROM (
        SELECT literal::medicine_reminder_records, n
        FROM string_to_table(upserts ->> 'medicineReminder', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'medicinePhoto' THEN
    INSERT INTO medicine_photo_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."medicine_id", (r)."mime", (r)."size_bytes", (r)."sha256", (r).extra FROM (
        SELECT literal::medicine_photo_records, n
        FROM string_to_table(upserts ->> 'medicinePhoto', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'measureReminder' THEN
    INSERT INTO measure_reminder_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."reading_type", (r)."time", (r)."days", (r)."enabled", (r)."since", (r).extra FROM (
        SELECT literal::measure_reminder_records, n
        FROM string_to_table(upserts ->> 'measureReminder', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'dose' THEN
    INSERT INTO dose_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."medicine_id", (r)."purpose", (r)."status", (r)."amount", (r)."due_date", (r)."due_time", (r)."slot_id", (r).extra FROM (
        SELECT literal::dose_records, n
        FROM string_to_table(upserts ->> 'dose', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'pollenDay' THEN
    INSERT INTO pollen_day_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."source", (r)."tree", (r)."grass", (r)."weed", (r).extra FROM (
        SELECT literal::pollen_day_records, n
        FROM string_to_table(upserts ->> 'pollenDay', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  IF upserts ? 'document' THEN
    INSERT INTO document_records SELECT me, (r).id, head + n, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."category", (r)."title", (r)."mime", (r)."size_bytes", (r)."sha256", (r).extra FROM (
        SELECT literal::document_records, n
        FROM string_to_table(upserts ->> 'document', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
  END IF;
  RETURN head;
EXCEPTION WHEN unique_violation THEN RETURN NULL;
END $$;

-- Keeps the greater version of each record, and returns the new head.
CREATE FUNCTION upsert_records(me uuid, upserts jsonb, head bigint) RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
  IF upserts ? 'person' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM person_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::person_records, n
        FROM string_to_table(upserts ->> 'person', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO person_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."name", (r)."birth_date", (r)."height_cm", (r)."added_at", (r)."symptoms_only", (r)."best_reviewed_at", (r)."pollen_place", (r)."allergens", (r)."pollen_alerts", (r)."questions", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO person_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."name", (r)."birth_date", (r)."height_cm", (r)."added_at", (r)."symptoms_only", (r)."best_reviewed_at", (r)."pollen_place", (r)."allergens", (r)."pollen_alerts", (r)."questions", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "name", "birth_date", "height_cm", "added_at", "symptoms_only", "best_reviewed_at", "pollen_place", "allergens", "pollen_alerts", "questions", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."name", excluded."birth_date", excluded."height_cm", excluded."added_at", excluded."symptoms_only", excluded."best_reviewed_at", excluded."pollen_place", excluded."allergens", excluded."pollen_alerts", excluded."questions", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'personalBest' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM personal_best_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::personal_best_records, n
        FROM string_to_table(upserts ->> 'personalBest', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO personal_best_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."value", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO personal_best_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."value", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "value", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."value", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'zoneLimits' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM zone_limits_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::zone_limits_records, n
        FROM string_to_table(upserts ->> 'zoneLimits', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO zone_limits_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."green", (r)."yellow", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO zone_limits_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."green", (r)."yellow", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "green", "yellow", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."green", excluded."yellow", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'reading' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM reading_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::reading_records, n
        FROM string_to_table(upserts ->> 'reading', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO reading_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."value", (r)."blows", (r)."reliever", (r)."source", (r)."device_name", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO reading_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."value", (r)."blows", (r)."reliever", (r)."source", (r)."device_name", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "note", "type", "value", "blows", "reliever", "source", "device_name", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."note", excluded."type", excluded."value", excluded."blows", excluded."reliever", excluded."source", excluded."device_name", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'curve' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM curve_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::curve_records, n
        FROM string_to_table(upserts ->> 'curve', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO curve_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."reading_id", (r)."interval", (r)."samples", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO curve_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."reading_id", (r)."interval", (r)."samples", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "reading_id", "interval", "samples", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."reading_id", excluded."interval", excluded."samples", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'lowReading' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM low_reading_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::low_reading_records, n
        FROM string_to_table(upserts ->> 'lowReading', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO low_reading_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."value", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO low_reading_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."value", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "note", "type", "value", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."note", excluded."type", excluded."value", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'symptoms' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM symptoms_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::symptoms_records, n
        FROM string_to_table(upserts ->> 'symptoms', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO symptoms_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."cough", (r)."wheeze", (r)."breathless", (r)."night_waking", (r)."activity_limited", (r)."too_breathless", (r)."triggers", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO symptoms_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."cough", (r)."wheeze", (r)."breathless", (r)."night_waking", (r)."activity_limited", (r)."too_breathless", (r)."triggers", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "note", "cough", "wheeze", "breathless", "night_waking", "activity_limited", "too_breathless", "triggers", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."note", excluded."cough", excluded."wheeze", excluded."breathless", excluded."night_waking", excluded."activity_limited", excluded."too_breathless", excluded."triggers", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'attack' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM attack_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::attack_records, n
        FROM string_to_table(upserts ->> 'attack', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO attack_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."days", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO attack_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."type", (r)."days", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "note", "type", "days", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."note", excluded."type", excluded."days", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'actionPlan' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM action_plan_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::action_plan_records, n
        FROM string_to_table(upserts ->> 'actionPlan', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO action_plan_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."green", (r)."yellow", (r)."red", (r)."contacts", (r)."replaces", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO action_plan_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."green", (r)."yellow", (r)."red", (r)."contacts", (r)."replaces", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "green", "yellow", "red", "contacts", "replaces", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."green", excluded."yellow", excluded."red", excluded."contacts", excluded."replaces", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'medicine' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM medicine_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::medicine_records, n
        FROM string_to_table(upserts ->> 'medicine', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO medicine_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."name", (r)."strength", (r)."substance", (r)."form", (r)."codes", (r)."low_stock_days", (r)."low_stock_units", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO medicine_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."name", (r)."strength", (r)."substance", (r)."form", (r)."codes", (r)."low_stock_days", (r)."low_stock_units", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "name", "strength", "substance", "form", "codes", "low_stock_days", "low_stock_units", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."name", excluded."strength", excluded."substance", excluded."form", excluded."codes", excluded."low_stock_days", excluded."low_stock_units", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'schedule' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM schedule_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::schedule_records, n
        FROM string_to_table(upserts ->> 'schedule', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO schedule_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."medicine_id", (r)."slots", (r)."weekdays", (r)."every_days", (r)."start", (r)."end", (r)."steps", (r)."as_needed", (r)."reliever", (r)."stopped", (r)."replaces", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO schedule_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."medicine_id", (r)."slots", (r)."weekdays", (r)."every_days", (r)."start", (r)."end", (r)."steps", (r)."as_needed", (r)."reliever", (r)."stopped", (r)."replaces", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "medicine_id", "slots", "weekdays", "every_days", "start", "end", "steps", "as_needed", "reliever", "stopped", "replaces", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."medicine_id", excluded."slots", excluded."weekdays", excluded."every_days", excluded."start", excluded."end", excluded."steps", excluded."as_needed", excluded."reliever", excluded."stopped", excluded."replaces", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'stockChange' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM stock_change_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::stock_change_records, n
        FROM string_to_table(upserts ->> 'stockChange', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO stock_change_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."medicine_id", (r)."change", (r)."units", (r)."expiry", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO stock_change_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."medicine_id", (r)."change", (r)."units", (r)."expiry", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "note", "medicine_id", "change", "units", "expiry", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."note", excluded."medicine_id", excluded."change", excluded."units", excluded."expiry", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'medicineReminder' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM medicine_reminder_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::medicine_reminder_records, n
        FROM string_to_table(upserts ->> 'medicineReminder', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO medicine_reminder_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."medicine_id", (r)."enabled", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO medicine_reminder_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."medicine_id", (r)."enabled", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "medicine_id", "enabled", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."medicine_id", excluded."enabled", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'medicinePhoto' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM medicine_photo_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::medicine_photo_records, n
        FROM string_to_table(upserts ->> 'medicinePhoto', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO medicine_photo_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."medicine_id", (r)."mime", (r)."size_bytes", (r)."sha256", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO medicine_photo_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."medicine_id", (r)."mime", (r)."size_bytes", (r)."sha256", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "medicine_id", "mime", "size_bytes", "sha256", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."medicine_id", excluded."mime", excluded."size_bytes", excluded."sha256", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'measureReminder' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM measure_reminder_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::measure_reminder_records, n
        FROM string_to_table(upserts ->> 'measureReminder', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO measure_reminder_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."reading_type", (r)."time", (r)."days", (r)."enabled", (r)."since", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO measure_reminder_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."reading_type", (r)."time", (r)."days", (r)."enabled", (r)."since", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "reading_type", "time", "days", "enabled", "since", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."reading_type", excluded."time", excluded."days", excluded."enabled", excluded."since", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'dose' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM dose_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::dose_records, n
        FROM string_to_table(upserts ->> 'dose', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO dose_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."medicine_id", (r)."purpose", (r)."status", (r)."amount", (r)."due_date", (r)."due_time", (r)."slot_id", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO dose_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."note", (r)."medicine_id", (r)."purpose", (r)."status", (r)."amount", (r)."due_date", (r)."due_time", (r)."slot_id", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "note", "medicine_id", "purpose", "status", "amount", "due_date", "due_time", "slot_id", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."note", excluded."medicine_id", excluded."purpose", excluded."status", excluded."amount", excluded."due_date", excluded."due_time", excluded."slot_id", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'pollenDay' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM pollen_day_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::pollen_day_records, n
        FROM string_to_table(upserts ->> 'pollenDay', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO pollen_day_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."source", (r)."tree", (r)."grass", (r)."weed", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO pollen_day_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."source", (r)."tree", (r)."grass", (r)."weed", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "source", "tree", "grass", "weed", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."source", excluded."tree", excluded."grass", excluded."weed", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  IF upserts ? 'document' THEN
    WITH pushed AS MATERIALIZED (
      SELECT r, head + n AS position, (SELECT version FROM document_records WHERE (user_id, id) = (me, (r).id)) AS held
      FROM (
        SELECT literal::document_records, n
        FROM string_to_table(upserts ->> 'document', chr(30)) WITH ORDINALITY AS literals(literal, n) OFFSET 0
      ) AS parsed(r, n)
    ), added AS (
      INSERT INTO document_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."category", (r)."title", (r)."mime", (r)."size_bytes", (r)."sha256", (r).extra FROM pushed WHERE held IS NULL
    ), changed AS (
      INSERT INTO document_records SELECT me, (r).id, position, (r).person_id, (r).version, (r)."at", (r)."offset", (r)."precision", (r)."category", (r)."title", (r)."mime", (r)."size_bytes", (r)."sha256", (r).extra FROM pushed WHERE (r).version > held
      ON CONFLICT (user_id, id) DO UPDATE SET (position, person_id, version, "at", "offset", "precision", "category", "title", "mime", "size_bytes", "sha256", extra) = (excluded.position, excluded.person_id, excluded.version, excluded."at", excluded."offset", excluded."precision", excluded."category", excluded."title", excluded."mime", excluded."size_bytes", excluded."sha256", excluded.extra)
    ) SELECT coalesce(max(position), head) INTO head FROM pushed WHERE held IS NULL OR (r).version > held;
  END IF;
  RETURN head;
END $$;

-- Removes what has just been deleted, and what is or belongs to anything ever deleted. Only the deletion
-- of a person or of a table's parent looks at more of that table than the rows just pushed.
CREATE FUNCTION apply_deletions(me uuid, upserts jsonb, pushed_start bigint, pushed_end bigint, head bigint)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE doomed uuid[]; kinds text[]; sweep_from bigint; added bigint;
BEGIN
  SELECT array_agg(id), array_agg(kind) INTO doomed, kinds FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found;
  IF doomed IS NOT NULL THEN DELETE FROM person_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'person' THEN
    WITH gone AS (
      DELETE FROM person_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM person_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'person', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'person'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM personal_best_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'personalBest' THEN
    WITH gone AS (
      DELETE FROM personal_best_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM personal_best_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'personalBest', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'personalBest'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM zone_limits_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'zoneLimits' THEN
    WITH gone AS (
      DELETE FROM zone_limits_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM zone_limits_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'zoneLimits', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'zoneLimits'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM reading_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'reading' THEN
    WITH gone AS (
      DELETE FROM reading_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM reading_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'reading', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'reading'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM curve_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'reading'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'curve' THEN
    WITH gone AS (
      DELETE FROM curve_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM curve_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found."reading_id") OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) OR "reading_id" IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'curve', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'curve'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM low_reading_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'lowReading' THEN
    WITH gone AS (
      DELETE FROM low_reading_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM low_reading_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'lowReading', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'lowReading'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM symptoms_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'symptoms' THEN
    WITH gone AS (
      DELETE FROM symptoms_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM symptoms_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'symptoms', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'symptoms'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM attack_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'attack' THEN
    WITH gone AS (
      DELETE FROM attack_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM attack_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'attack', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'attack'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM action_plan_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'actionPlan' THEN
    WITH gone AS (
      DELETE FROM action_plan_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM action_plan_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'actionPlan', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'actionPlan'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM medicine_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'medicine' THEN
    WITH gone AS (
      DELETE FROM medicine_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM medicine_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'medicine', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'medicine'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM schedule_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'medicine'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'schedule' THEN
    WITH gone AS (
      DELETE FROM schedule_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM schedule_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found."medicine_id") OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) OR "medicine_id" IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'schedule', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'schedule'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM stock_change_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'medicine'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'stockChange' THEN
    WITH gone AS (
      DELETE FROM stock_change_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM stock_change_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found."medicine_id") OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) OR "medicine_id" IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'stockChange', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'stockChange'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM medicine_reminder_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'medicine'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'medicineReminder' THEN
    WITH gone AS (
      DELETE FROM medicine_reminder_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM medicine_reminder_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found."medicine_id") OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) OR "medicine_id" IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'medicineReminder', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'medicineReminder'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM medicine_photo_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'medicine'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'medicinePhoto' THEN
    WITH gone AS (
      DELETE FROM medicine_photo_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM medicine_photo_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found."medicine_id") OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) OR "medicine_id" IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'medicinePhoto', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'medicinePhoto'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM measure_reminder_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'measureReminder' THEN
    WITH gone AS (
      DELETE FROM measure_reminder_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM measure_reminder_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'measureReminder', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'measureReminder'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM dose_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'medicine'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'dose' THEN
    WITH gone AS (
      DELETE FROM dose_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM dose_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found."medicine_id") OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) OR "medicine_id" IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'dose', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'dose'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM pollen_day_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'pollenDay' THEN
    WITH gone AS (
      DELETE FROM pollen_day_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM pollen_day_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'pollenDay', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'pollenDay'::text; END IF;
  END IF;
  IF doomed IS NOT NULL THEN DELETE FROM document_records WHERE user_id = me AND id = ANY (doomed); END IF;
  sweep_from := CASE WHEN kinds && ARRAY['person', 'person'] THEN 0 ELSE pushed_start END;
  IF sweep_from = 0 OR upserts ? 'document' THEN
    WITH gone AS (
      DELETE FROM document_records WHERE user_id = me AND id = ANY (ARRAY(
        SELECT id FROM (SELECT * FROM document_records WHERE user_id = me AND position > 0 AND position > sweep_from AND position <= pushed_end ORDER BY position) AS found
        WHERE CASE WHEN position > pushed_start
          THEN EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.id) OFFSET 0) OR EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, found.person_id) OFFSET 0)
          ELSE person_id IN (SELECT id FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > pushed_end AND position <= head ORDER BY position) AS found) END))
      RETURNING id, person_id, version
    ) INSERT INTO deletions SELECT me, id, 'document', person_id, version, head + row_number() OVER () FROM gone
      WHERE NOT EXISTS (SELECT FROM deletions WHERE (user_id, id) = (me, gone.id) OFFSET 0);
    GET DIAGNOSTICS added = ROW_COUNT;
    head := head + added;
    IF added > 0 THEN kinds := kinds || 'document'::text; END IF;
  END IF;
  RETURN head;
END $$;

-- Envelopes as JSON text, with commas between them.
CREATE FUNCTION changes_between(me uuid, seen bigint, records_end bigint, deletions_end bigint)
RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT coalesce(string_agg(envelope, ','), '') FROM (
    SELECT concat('{"kind":"person', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"name":' || to_json("name")::text, '"birthDate":' || to_json("birth_date")::text, '"heightCm":' || "height_cm"::text, '"addedAt":' || "added_at"::text, '"symptomsOnly":' || "symptoms_only"::text, '"bestReviewedAt":' || "best_reviewed_at"::text, '"pollenPlace":' || "pollen_place"::text, '"allergens":' || "allergens"::text, '"pollenAlerts":' || "pollen_alerts"::text, '"questions":' || to_json("questions")::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM person_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"personalBest', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"value":' || "value"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM personal_best_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"zoneLimits', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"green":' || "green"::text, '"yellow":' || "yellow"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM zone_limits_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"reading', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"note":' || to_json("note")::text, '"type":"' || "type"::text || '"', '"value":' || "value"::text, '"blows":' || "blows"::text, '"reliever":"' || "reliever"::text || '"', '"source":"' || "source"::text || '"', '"deviceName":' || to_json("device_name")::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM reading_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"curve', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"readingId":"' || "reading_id"::text || '"', '"interval":' || "interval"::text, '"samples":' || "samples"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM curve_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"lowReading', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"note":' || to_json("note")::text, '"type":"' || "type"::text || '"', '"value":' || "value"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM low_reading_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"symptoms', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"note":' || to_json("note")::text, '"cough":' || "cough"::text, '"wheeze":' || "wheeze"::text, '"breathless":' || "breathless"::text, '"nightWaking":' || "night_waking"::text, '"activityLimited":' || "activity_limited"::text, '"tooBreathless":' || "too_breathless"::text, '"triggers":' || "triggers"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM symptoms_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"attack', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"note":' || to_json("note")::text, '"type":"' || "type"::text || '"', '"days":' || "days"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM attack_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"actionPlan', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"green":' || to_json("green")::text, '"yellow":' || to_json("yellow")::text, '"red":' || to_json("red")::text, '"contacts":' || "contacts"::text, '"replaces":' || "replaces"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM action_plan_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"medicine', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"name":' || to_json("name")::text, '"strength":' || to_json("strength")::text, '"substance":' || to_json("substance")::text, '"form":"' || "form"::text || '"', '"codes":' || "codes"::text, '"lowStockDays":' || "low_stock_days"::text, '"lowStockUnits":' || "low_stock_units"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM medicine_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"schedule', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"medicineId":"' || "medicine_id"::text || '"', '"slots":' || "slots"::text, '"weekdays":' || "weekdays"::text, '"everyDays":' || "every_days"::text, '"start":' || to_json("start")::text, '"end":' || to_json("end")::text, '"steps":' || "steps"::text, '"asNeeded":' || "as_needed"::text, '"reliever":' || "reliever"::text, '"stopped":' || "stopped"::text, '"replaces":' || "replaces"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM schedule_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"stockChange', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"note":' || to_json("note")::text, '"medicineId":"' || "medicine_id"::text || '"', '"change":"' || "change"::text || '"', '"units":' || "units"::text, '"expiry":' || to_json("expiry")::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM stock_change_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"medicineReminder', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"medicineId":"' || "medicine_id"::text || '"', '"enabled":' || "enabled"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM medicine_reminder_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"medicinePhoto', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"medicineId":"' || "medicine_id"::text || '"', '"mime":"' || "mime"::text || '"', '"sizeBytes":' || "size_bytes"::text, '"sha256":' || to_json("sha256")::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM medicine_photo_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"measureReminder', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"readingType":"' || "reading_type"::text || '"', '"time":' || to_json("time")::text, '"days":' || "days"::text, '"enabled":' || "enabled"::text, '"since":' || "since"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM measure_reminder_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"dose', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"note":' || to_json("note")::text, '"medicineId":"' || "medicine_id"::text || '"', '"purpose":"' || "purpose"::text || '"', '"status":"' || "status"::text || '"', '"amount":' || "amount"::text, '"dueDate":' || to_json("due_date")::text, '"dueTime":' || to_json("due_time")::text, '"slotId":"' || "slot_id"::text || '"', substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM dose_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"pollenDay', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"source":"' || "source"::text || '"', '"tree":' || "tree"::text, '"grass":' || "grass"::text, '"weed":' || "weed"::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM pollen_day_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"document', '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":{',
       concat_ws(',', '"at":' || "at"::text, '"offset":' || "offset"::text, '"precision":"' || "precision"::text || '"', '"category":"' || "category"::text || '"', '"title":' || to_json("title")::text, '"mime":"' || "mime"::text || '"', '"sizeBytes":' || "size_bytes"::text, '"sha256":' || to_json("sha256")::text, substr(left(extra, -1), 2)), '}}')
     FROM (SELECT * FROM document_records WHERE user_id = me AND position > 0 AND position > seen AND position <= records_end ORDER BY position) AS found
    UNION ALL
    SELECT concat('{"kind":"', kind, '","id":"', id, '","personId":"', person_id, '","version":"', version, '","body":null}')
     FROM (SELECT * FROM deletions WHERE user_id = me AND position > 0 AND position > seen AND position <= deletions_end ORDER BY position) AS found
  ) AS changes(envelope));
END $$;

CREATE FUNCTION record_bytes(me uuid) RETURNS bigint LANGUAGE sql STABLE RETURN
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM person_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM personal_best_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM zone_limits_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM reading_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM curve_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM low_reading_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM symptoms_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM attack_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM action_plan_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM medicine_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM schedule_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM stock_change_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM medicine_reminder_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM medicine_photo_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM measure_reminder_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM dose_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM pollen_day_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM document_records AS held WHERE user_id = me) +
  (SELECT coalesce(sum(pg_column_size(held.*)), 0) FROM deletions AS held WHERE user_id = me);

CREATE PROCEDURE delete_records(me uuid) LANGUAGE sql BEGIN ATOMIC
  DELETE FROM person_records WHERE user_id = me;
  DELETE FROM personal_best_records WHERE user_id = me;
  DELETE FROM zone_limits_records WHERE user_id = me;
  DELETE FROM reading_records WHERE user_id = me;
  DELETE FROM curve_records WHERE user_id = me;
  DELETE FROM low_reading_records WHERE user_id = me;
  DELETE FROM symptoms_records WHERE user_id = me;
  DELETE FROM attack_records WHERE user_id = me;
  DELETE FROM action_plan_records WHERE user_id = me;
  DELETE FROM medicine_records WHERE user_id = me;
  DELETE FROM schedule_records WHERE user_id = me;
  DELETE FROM stock_change_records WHERE user_id = me;
  DELETE FROM medicine_reminder_records WHERE user_id = me;
  DELETE FROM medicine_photo_records WHERE user_id = me;
  DELETE FROM measure_reminder_records WHERE user_id = me;
  DELETE FROM dose_records WHERE user_id = me;
  DELETE FROM pollen_day_records WHERE user_id = me;
  DELETE FROM document_records WHERE user_id = me;
  DELETE FROM deletions WHERE user_id = me;
END;
