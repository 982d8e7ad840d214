import type { Standing } from '../../caller';
import { isoText, jsonRows, preparedRead } from '../../database/preparedRead';
import { APPOINTMENT_ITEM, NOW, peopleAmong, SHIFT, showsOn, SPAN, TASK_ROW, tasksOn } from './fragments';
import { idsOf, whereTodayIs, withTool } from './scope';

const read = preparedRead(
  'my_day',
  {
    user: 'uuid',
    date: 'date',
    services: 'uuid[]',
    todayIn: 'uuid[]',
    meals: 'uuid[]',
    activities: 'uuid[]',
    booking: 'uuid[]',
    roster: 'uuid[]',
  },
  ({ user, date, services, todayIn, meals, activities, booking, roster }) => {
    // What meals, activities and bookings have in place of an appointment's last six columns.
    const joined = (table: string) =>
      `${user}, NULL, NULL, false, NULL, ${table}.service_id = ANY ((SELECT ids FROM away)::uuid[])`;
    const departments = `SELECT department_id FROM member_departments WHERE user_id = ${user} AND service_id = shifts.service_id`;
    const taskColumns = `${TASK_ROW}, instructions, cancel_reason AS "cancelReason", steps`;
    return `
      WITH away AS (
        SELECT ARRAY(
          SELECT DISTINCT service_id FROM away_periods
          WHERE citizen_id = ${user} AND service_id = ANY (${services}) AND ${date} BETWEEN from_date AND to_date) AS ids
      ), timeline AS (
        SELECT ${APPOINTMENT_ITEM} FROM appointments
        WHERE ${user} IN (owner_user_id, companion_user_id) AND service_id = ANY (${services})
          AND ${showsOn(date)} AND NOT hidden
        UNION ALL
        SELECT 'meal', m.id, m.service_id, name, picture, ${isoText('served_at')}, NULL, NULL, description, ${joined('m')}
        FROM meals m JOIN meal_signups s ON s.meal_id = m.id AND s.user_id = ${user}
        WHERE m.service_id = ANY (${meals}) AND date = ${date}
        UNION ALL
        SELECT 'activity', a.id, a.service_id, title, picture, ${SPAN}, place, description, ${joined('a')}
        FROM activities a JOIN activity_signups s ON s.activity_id = a.id AND s.user_id = ${user}
        WHERE a.service_id = ANY (${activities}) AND ${showsOn(date)}
        UNION ALL
        SELECT 'booking', b.id, b.service_id, name, picture, ${SPAN}, NULL, NULL, ${joined('b')}
        FROM bookings b JOIN resources r ON r.id = b.resource_id
        WHERE b.user_id = ${user} AND b.service_id = ANY (${booking}) AND status = 'active' AND ${showsOn(date)}
      ), here AS (
        SELECT ${SHIFT} FROM shifts
        WHERE service_id = ANY (${roster}) AND ${showsOn(date)} AND (
          staff_user_id = ${user} OR coalesce(department_id = ANY (nullif(ARRAY(${departments}), '{}')), true))
      )
      SELECT ${date} AS date, ${user} AS "userId", ${services} AS "serviceIds",
        ${jsonRows('SELECT * FROM timeline ORDER BY "startsAt", id')} AS timeline,
        ${jsonRows(`SELECT ${SPAN} FROM app.busy_times(${user}, ${date}, ${date}) WHERE ${user} <> app.me()`)} AS busy,
        ${jsonRows(`${tasksOn(taskColumns, `assignee_user_id = ${user} AND service_id = ANY (${services})`, date, todayIn)}
          ORDER BY date, "dueAt", title, id`)} AS tasks,
        ${jsonRows('SELECT * FROM here ORDER BY "startsAt", "staffUserId"')} AS shifts,
        ${jsonRows(`
          SELECT id, service_id AS "serviceId", citizen_id AS "citizenId", kind, item_type AS "itemType",
            item_id AS "itemId", reach, count, before, after, ${isoText('created_at')} AS "createdAt"
          FROM plan_changes
          WHERE citizen_id = ${user} AND service_id = ANY (${services}) AND seen_at IS NULL AND expires_at > ${NOW}
            AND service_id = ANY (CASE item_type
              WHEN 'meal' THEN ${meals} WHEN 'activity' THEN ${activities} WHEN 'booking' THEN ${booking}
              ELSE ${services} END)
          ORDER BY sequence`)} AS changes,
        (SELECT ids FROM away) AS "awayServiceIds",
        ${jsonRows(
          peopleAmong(`SELECT ${user} UNION ALL SELECT unnest(ARRAY["ownerUserId", "companionUserId"]) FROM timeline
            UNION ALL SELECT "staffUserId" FROM here`),
        )} AS people`;
  },
);

/** A person's day in these services as JSON text, under the caller's row rules. */
export function readMyDay(standings: Standing[], user: string, date: string): Promise<string> {
  return read({
    user,
    date,
    services: idsOf(standings),
    todayIn: whereTodayIs(standings, date),
    meals: withTool(standings, 'meals'),
    activities: withTool(standings, 'activities'),
    booking: withTool(standings, 'booking'),
    roster: withTool(standings, 'roster'),
  });
}
