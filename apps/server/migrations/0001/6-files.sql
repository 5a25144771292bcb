-- The storage itself says which files exist. A row here says: look at this file again, and remove it if its
-- record is gone. It is written before the bytes can be left behind, so a crash at any point leaves a row.
-- There is no foreign key, since an upload's row has to outlast its account.
CREATE TABLE file_checks (
  user_id        uuid NOT NULL,
  id             uuid NOT NULL DEFAULT gen_random_uuid(),
  file_id        uuid NOT NULL,
  due_at         timestamptz NOT NULL DEFAULT now(),
  -- Of an upload under way, so that uploads side by side cannot pass the limit together.
  incoming_bytes integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, id)
);
CALL own_rows_only('file_checks');

CREATE FUNCTION check_deleted_file() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  INSERT INTO file_checks (user_id, file_id) VALUES (NEW.user_id, NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER check_deleted_file AFTER INSERT ON deletions FOR EACH ROW
WHEN (NEW.kind IN ('document', 'medicinePhoto')) EXECUTE FUNCTION check_deleted_file();

CREATE VIEW file_records WITH (security_invoker) AS
  SELECT user_id, id, mime, size_bytes, sha256 FROM document_records
  UNION ALL
  SELECT user_id, id, mime, size_bytes, sha256 FROM medicine_photo_records;
GRANT SELECT ON file_records TO diary_user;

-- One row, by which an instance knows that it has the same file key as all others.
CREATE TABLE file_key (
  only_row    boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  fingerprint text NOT NULL
);
