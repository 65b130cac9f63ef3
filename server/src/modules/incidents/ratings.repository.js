import { filterBy, queryRow, sql } from '../../db/queries.js';

/** The ratings of a row named `incidents`: those of `userId`, or all of them for a landlord. */
export function buildIncidentRatings({ userId }) {
  return sql`ARRAY(
    SELECT json_build_object(
      'userId', user_id, 'score', score, 'comment', comment, 'ratedAt', format_iso_time(rated_at)
    )
    FROM incident_ratings
    WHERE incident_id = incidents.id ${filterBy(sql`user_id`, userId)}
    ORDER BY rated_at
  )`;
}

/** Returns false when the user's rating already had this `score` and `comment`. */
export async function upsertRating(db, { incidentId, userId, score, comment, ratedAt }) {
  const row = await queryRow(
    db,
    sql`
      INSERT INTO incident_ratings AS rating (incident_id, user_id, score, comment, rated_at)
      VALUES (${incidentId}, ${userId}, ${score}, ${comment}, ${ratedAt})
      ON CONFLICT (incident_id, user_id) DO UPDATE
      SET score = excluded.score, comment = excluded.comment, rated_at = excluded.rated_at
      WHERE (rating.score, rating.comment) IS DISTINCT FROM (excluded.score, excluded.comment)
      RETURNING incident_id`,
  );
  return row !== null;
}
