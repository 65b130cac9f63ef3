import { queryRows, sql } from '../../db/queries.js';
import { buildDaytimeLandlords } from '../landlords/daytimeLandlords.js';

const REMINDER_LEAD_DAYS = 3;

/** Records the reminders that are due and not yet sent, and returns them with each balance. */
export function claimDueReminders(transaction, { currentTime }) {
  return queryRows(
    transaction,
    sql`
      WITH daytime_landlords AS MATERIALIZED (${buildDaytimeLandlords(currentTime)}),
      -- MATERIALIZED keeps the planner from summing a ledger before these cheaper conditions.
      candidates AS MATERIALIZED (
        SELECT lease_tenants.user_id, lease_tenants.lease_id, next_due.due_date
        FROM leases
        JOIN daytime_landlords ON daytime_landlords.id = leases.landlord_id
        JOIN lease_tenants ON lease_tenants.lease_id = leases.id AND removed_at IS NULL
        CROSS JOIN get_next_due_date(leases, today) AS next_due
        WHERE next_due.due_date - today <= ${REMINDER_LEAD_DAYS} AND NOT EXISTS (
          SELECT FROM due_reminders
          WHERE (user_id, lease_id, due_date) = (lease_tenants.user_id, leases.id, next_due.due_date)
        )
      ),
      claimed AS (
        INSERT INTO due_reminders (user_id, lease_id, due_date)
        SELECT user_id, lease_id, due_date FROM candidates, get_balance(lease_id)
        WHERE balance_cents > 0
        -- Concurrent runs insert in the same order, so they cannot deadlock.
        ORDER BY user_id, lease_id
        ON CONFLICT DO NOTHING
        RETURNING user_id, lease_id, due_date
      )
      SELECT user_id, lease_id, due_date, balance_cents FROM claimed, get_balance(lease_id)`,
  );
}
