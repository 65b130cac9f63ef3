-- Distinguishes the files generated for a user from that user's uploads.
CREATE TABLE exports (
  file_key uuid PRIMARY KEY REFERENCES files ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
