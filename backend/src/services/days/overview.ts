import { MISSED_DAYS } from '@dagsro/contract';
import type { Standing } from '../../caller';
import { jsonRows, preparedRead } from '../../database/preparedRead';
import { NOW, peopleAmong, SHIFT, showsOn, SPAN, TASK_ROW, tasksOn } from './fragments';
import { idsOf, whereTodayIs, withTool } from './scope';

const APPOINTMENT_COLUMNS = `
  id, service_id AS "serviceId", title, picture, ${SPAN}, place, owner_user_id AS "ownerUserId",
  companion_user_id AS "companionUserId", cancelled, away`;

const read = preparedRead(
  'task_overview',
  { date: 'date', services: 'uuid[]', todayIn: 'uuid[]', roster: 'uuid[]' },
  ({ date, services, todayIn, roster }) => {
    const ours = `service_id = ANY (${services})`;
    const [since, until] = ['(SELECT since FROM night)', '(SELECT until FROM night)'];
    return `
      WITH day_shifts AS (
        SELECT * FROM shifts WHERE service_id = ANY (${roster}) AND ${showsOn(date)}
      ), night AS (
        -- The caller's shift that is still running from the day before, and the one that runs into the next.
        SELECT min(starts_at) FILTER (WHERE date < ${date} AND ${NOW} BETWEEN starts_at AND ends_at) AS since,
          max(ends_at) FILTER (WHERE last_date > ${date}) AS until
        FROM day_shifts WHERE staff_user_id = (SELECT app.me())
      ), day_tasks AS (
        ${tasksOn(TASK_ROW, ours, date, todayIn)}
        UNION ALL
        SELECT ${TASK_ROW} FROM tasks
        WHERE ${until} IS NOT NULL AND ${ours} AND date = ${date} + 1 AND due_at <= ${until} AND NOT hidden
        UNION ALL
        SELECT ${TASK_ROW} FROM tasks
        WHERE ${since} IS NOT NULL AND service_id = ANY (${todayIn}) AND date = ${date} - 1 AND due_at >= ${since}
          AND status <> 'open' AND listed_until IS NULL AND NOT hidden
      ), day_appointments AS (
        SELECT ${APPOINTMENT_COLUMNS} FROM appointments WHERE ${ours} AND ${showsOn(date)} AND NOT hidden
        UNION ALL
        SELECT ${APPOINTMENT_COLUMNS} FROM appointments
        WHERE ${until} IS NOT NULL AND ${ours} AND date = ${date} + 1 AND starts_at < ${until} AND NOT hidden
      ), unseen AS (
        SELECT citizen_id AS "citizenId", count(*) FROM plan_changes
        WHERE ${ours} AND seen_at IS NULL AND expires_at > ${NOW} GROUP BY 1
      ), away AS (
        SELECT citizen_id AS "citizenId", service_id AS "serviceId", max(to_date) AS "to" FROM away_periods
        WHERE ${ours} AND ${date} BETWEEN from_date AND to_date GROUP BY 1, 2
      )
      SELECT ${date} AS date,
        ${jsonRows(`
          SELECT id, name, ${jsonRows('SELECT id, name FROM departments WHERE service_id = services.id')} AS departments
          FROM services WHERE id = ANY (${services})`)} AS services,
        ${jsonRows('TABLE day_tasks')} AS tasks,
        ${jsonRows('TABLE day_appointments')} AS appointments,
        ${jsonRows(`
          SELECT series_id AS "seriesId", service_id AS "serviceId",
            bool_or(citizen_id = assignee_user_id) IS TRUE AS own, count(*)
          FROM tasks
          WHERE ${ours} AND status = 'open' AND date <= (SELECT app.now()::date) AND carried_until <= ${NOW}
            AND carried_until > (SELECT app.now() - interval '${MISSED_DAYS} days')
          GROUP BY 1, 2`)} AS missed,
        ${jsonRows(`SELECT ${SHIFT} FROM day_shifts`)} AS shifts,
        ${jsonRows('TABLE unseen')} AS unseen,
        ${jsonRows('TABLE away')} AS away,
        ${jsonRows(
          peopleAmong(`
            SELECT unnest(ARRAY["assigneeUserId", "citizenId"]) FROM day_tasks
            UNION SELECT unnest(ARRAY["ownerUserId", "companionUserId"]) FROM day_appointments
            UNION SELECT "citizenId" FROM unseen UNION SELECT "citizenId" FROM away`),
        )} AS people`;
  },
);

/** The staff's view of a date in these services as JSON text, under the caller's row rules. */
export function readOverview(standings: Standing[], date: string): Promise<string> {
  return read({
    date,
    services: idsOf(standings),
    todayIn: whereTodayIs(standings, date),
    roster: withTool(standings, 'roster'),
  });
}
