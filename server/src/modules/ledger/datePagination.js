import { empty } from 'sql-template-tag';
import { sql } from '../../db/queries.js';

/**
 * Like `paginateNewestFirst`, for records that can be backdated. `relation` names a table or a
 * CTE with the columns `date` and `sequence_number`. The cursor is a `sequence_number`.
 */
export function paginateByDate(relation, { cursor, limit }) {
  const cursorCondition = sql`
    AND (date, sequence_number) < (
      SELECT date, sequence_number FROM ${relation} WHERE sequence_number = ${cursor}
    )`;
  return sql`
    ${cursor ? cursorCondition : empty}
    ORDER BY date DESC, sequence_number DESC
    LIMIT ${limit + 1}`;
}
