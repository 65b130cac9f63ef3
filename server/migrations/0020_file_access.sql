-- The files that a user can read: their own uploads and the files of records that they can read.
CREATE VIEW file_access AS
SELECT key AS file_key, uploader_user_id AS user_id FROM files
UNION ALL SELECT file_key, user_id FROM receipt_file_access
UNION ALL SELECT file_key, user_id FROM incident_file_access
UNION ALL SELECT file_key, user_id FROM message_file_access
UNION ALL SELECT file_key, user_id FROM document_file_access
UNION ALL SELECT file_key, user_id FROM inspection_file_access
UNION ALL SELECT file_key, user_id FROM addendum_file_access;

-- Every use of a file, so that replacing or deleting one record keeps the files of the others.
CREATE VIEW file_references AS
SELECT file_key FROM documents
UNION ALL SELECT signed_file_key FROM documents
UNION ALL SELECT image_key FROM signatures
UNION ALL SELECT file_key FROM inspection_photos
UNION ALL SELECT file_key FROM addendum_photos
UNION ALL SELECT logo_file_key FROM landlords
UNION ALL SELECT file_key FROM receipts
UNION ALL SELECT logo_file_key FROM receipts
UNION ALL SELECT file_key FROM incident_photos
UNION ALL SELECT file_key FROM message_attachments;
