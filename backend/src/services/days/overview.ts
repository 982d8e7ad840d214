import { MISSED_DAYS } from '@dagsro/contract';
import type { Standing } from '../../caller';
import { jsonRows, preparedRead } from '../../database/preparedRead';
import { NOW, peopleAmong, SHIFT, showsOn, SPAN, TASK_ROW, tasksOn } from './fragments';
import { idsOf, whereTodayIs, withTool } from './scope';

const APPOINTMENT_COLUMNS = `
  id, service_id AS "serviceId", title, picture, ${SPAN}, place, owner_user_id AS "ownerUserId",
  companion_user_id AS "companionUserId", cancelled, away`;

const NIGHT_START = '(SELECT since FROM night)';
const NIGHT_END = '(SELECT until FROM night)';

/** `night` bounds the caller's shift that is still running from the day before, or that runs into the next. */
const buildShiftCtes = (services: string, date: string) => `
  day_shifts AS (
    SELECT * FROM shifts WHERE service_id = ANY (${services}) AND ${showsOn(date)}
  ), night AS (
    SELECT min(starts_at) FILTER (WHERE date < ${date} AND ${NOW} BETWEEN starts_at AND ends_at) AS since,
      max(ends_at) FILTER (WHERE last_date > ${date}) AS until
    FROM day_shifts WHERE staff_user_id = (SELECT app.me()))`;

const buildAppointmentCte = (services: string, date: string) => `
  day_appointments AS (
    SELECT ${APPOINTMENT_COLUMNS} FROM appointments
    WHERE service_id = ANY (${services}) AND NOT hidden AND ${showsOn(date)}
    UNION ALL
    SELECT ${APPOINTMENT_COLUMNS} FROM appointments
    WHERE service_id = ANY (${services}) AND NOT hidden
      AND ${NIGHT_END} IS NOT NULL AND date = ${date} + 1 AND starts_at < ${NIGHT_END})`;

const APPOINTMENT_USER_IDS = 'SELECT unnest(ARRAY["ownerUserId", "companionUserId"]) FROM day_appointments';

const queryAppointments = preparedRead(
  'overview_appointments',
  { date: 'date', services: 'uuid[]', roster: 'uuid[]' },
  ({ date, services, roster }) => `
    WITH ${buildShiftCtes(roster, date)}, ${buildAppointmentCte(services, date)}
    SELECT ${jsonRows('TABLE day_appointments')} AS items, ${jsonRows(peopleAmong(APPOINTMENT_USER_IDS))} AS people`,
);

const queryOverview = preparedRead(
  'task_overview',
  { date: 'date', services: 'uuid[]', appointmentServices: 'uuid[]', todayIn: 'uuid[]', roster: 'uuid[]' },
  ({ date, services, appointmentServices, todayIn, roster }) => {
    const ours = `service_id = ANY (${services})`;
    return `
      WITH ${buildShiftCtes(roster, date)}, day_tasks AS (
        ${tasksOn(TASK_ROW, ours, date, todayIn)}
        UNION ALL
        SELECT ${TASK_ROW} FROM tasks
        WHERE ${NIGHT_END} IS NOT NULL AND ${ours} AND date = ${date} + 1 AND due_at <= ${NIGHT_END} AND NOT hidden
        UNION ALL
        SELECT ${TASK_ROW} FROM tasks
        WHERE ${NIGHT_START} IS NOT NULL AND service_id = ANY (${todayIn}) AND date = ${date} - 1 AND due_at >= ${NIGHT_START}
          AND status <> 'open' AND listed_until IS NULL AND NOT hidden
      ), ${buildAppointmentCte(appointmentServices, date)}, unseen AS (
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
          SELECT series_id AS "seriesId", count(*) FROM tasks
          WHERE ${ours} AND status = 'open' AND date <= (SELECT app.now()::date) AND carried_until <= ${NOW}
            AND carried_until > (SELECT app.now() - interval '${MISSED_DAYS} days')
          GROUP BY 1`)} AS missed,
        ${jsonRows(`SELECT ${SHIFT} FROM day_shifts`)} AS shifts,
        ${jsonRows('TABLE unseen')} AS unseen,
        ${jsonRows('TABLE away')} AS away,
        ${jsonRows(
          peopleAmong(`
            SELECT unnest(ARRAY["assigneeUserId", "citizenId"]) FROM day_tasks
            UNION ${APPOINTMENT_USER_IDS}
            UNION SELECT "citizenId" FROM unseen UNION SELECT "citizenId" FROM away`),
        )} AS people`;
  },
);

/** The staff's view of a date in these services as JSON text, under the caller's row rules. */
export function readOverview(
  standings: Standing[],
  date: string,
  withAppointments: boolean,
): Promise<string> {
  return queryOverview({
    date,
    services: idsOf(standings),
    appointmentServices: withAppointments ? idsOf(standings) : [],
    todayIn: whereTodayIs(standings, date),
    roster: withTool(standings, 'roster'),
  });
}

export function readOverviewAppointments(standings: Standing[], date: string): Promise<string> {
  return queryAppointments({ date, services: idsOf(standings), roster: withTool(standings, 'roster') });
}
