ALTER TABLE landlords
  -- { iban, bic, beneficiaryName }
  ADD COLUMN bank_account jsonb,
  -- Outlives bank_account, so that removing an IBAN and setting another counts as a change.
  ADD COLUMN last_iban text,
  ADD COLUMN iban_changed_at timestamptz;

CREATE SEQUENCE payment_reference_numbers START 100001;

ALTER TABLE leases
  ADD COLUMN payment_reference text NOT NULL DEFAULT 'PAL-' || nextval('payment_reference_numbers');
