CREATE INDEX ON events (lease_id, sequence_number) WHERE lease_id IS NOT NULL;

-- An event of one lease belongs to that lease's current residence.
UPDATE events SET residence_id = leases.residence_id
FROM leases
WHERE leases.id = events.lease_id AND events.residence_id <> leases.residence_id;
