CREATE TABLE files (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  landlord_id uuid NOT NULL REFERENCES landlords,
  -- NULL for a file that the landlord uploaded or the server generated.
  uploader_user_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  content_type text NOT NULL
    CHECK (content_type IN ('image/jpeg', 'image/png', 'application/pdf', 'text/csv')),
  byte_count integer,
  sha256 text,
  page_count integer,
  width integer,
  height integer,
  -- False until a record refers to the file.
  is_attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON files (uploader_user_id);
CREATE INDEX ON files (created_at) WHERE NOT is_attached;

-- The fields of a file as API responses embed them.
CREATE VIEW file_summaries AS
SELECT
  key AS file_key,
  json_build_object(
    'fileKey', key, 'name', name, 'contentType', content_type, 'byteCount', byte_count,
    'pageCount', page_count, 'width', width, 'height', height
  ) AS summary
FROM files;

ALTER TABLE landlords ADD COLUMN logo_file_key uuid UNIQUE REFERENCES files;
