CREATE VIEW inspection_file_access AS SELECT NULL::uuid AS file_key, NULL::uuid AS user_id WHERE false;
