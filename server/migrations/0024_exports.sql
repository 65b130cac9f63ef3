ALTER TABLE files
  DROP CONSTRAINT files_content_type_check,
  ADD CHECK (content_type IN ('image/jpeg', 'image/png', 'application/pdf', 'text/csv'));

-- Distinguishes the files generated for a user from that user's uploads.
CREATE TABLE exports (
  file_key uuid PRIMARY KEY REFERENCES files ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
