-- Like the indexes of the money tables, this one lets a user's list read no table page.
DROP INDEX notifications_user_id_created_at_sequence_number_idx;
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, sequence_number)
INCLUDE (id, lease_id, target_id, read_at, kind, target_type, details);

ALTER TABLE notifications SET (autovacuum_vacuum_insert_scale_factor = 0.01);
