-- The primary key limits due_soon to one notification per user, lease and due date.
CREATE TABLE due_reminders (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  lease_id uuid NOT NULL REFERENCES leases,
  due_date date NOT NULL,
  PRIMARY KEY (user_id, lease_id, due_date)
);
