-- The files that a user can read: their own uploads and the files of records that they can read.
CREATE VIEW file_access AS
SELECT key AS file_key, uploader_user_id AS user_id FROM files
UNION ALL SELECT file_key, user_id FROM receipt_file_access
UNION ALL SELECT file_key, user_id FROM incident_file_access
UNION ALL SELECT file_key, user_id FROM message_file_access
UNION ALL SELECT file_key, user_id FROM document_file_access
UNION ALL SELECT file_key, user_id FROM inspection_file_access
UNION ALL SELECT file_key, user_id FROM addendum_file_access;
