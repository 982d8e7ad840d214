// The SQL that My day and the task overview share.
import { isoText } from '../../database/preparedRead';

export const NOW = '(SELECT app.now())';

/** A span lasts a day at most, so one that shows on a date began then or the day before. */
export const showsOn = (date: string) => `date BETWEEN ${date} - 1 AND ${date} AND last_date >= ${date}`;

/** The tasks among `whose` that stand on a date's list. `todayIn` are the services where that date is today. */
export const tasksOn = (columns: string, whose: string, date: string, todayIn: string) => `
  SELECT ${columns} FROM tasks WHERE ${whose} AND date = ${date} AND NOT hidden
  UNION ALL
  SELECT ${columns} FROM tasks
  WHERE ${whose} AND service_id = ANY (${todayIn}) AND date < ${date} AND carried_until > ${NOW}`;

export const TASK_ROW = `
  id, service_id AS "serviceId", department_id AS "departmentId", assignee_user_id AS "assigneeUserId",
  citizen_id AS "citizenId", series_id AS "seriesId", title, picture, date, ${isoText('due_at')} AS "dueAt",
  ${isoText('missed_at')} AS "missedAt", status, skip_reason AS "skipReason", ${isoText('done_at')} AS "doneAt",
  done_by_name AS "doneByName", important, away, step_count AS "stepCount", steps_done AS "stepsDone"`;

export const SPAN = `${isoText('starts_at')} AS "startsAt", ${isoText('ends_at')} AS "endsAt"`;

export const APPOINTMENT_ITEM = `
  'appointment' AS type, id, service_id AS "serviceId", title, picture, ${SPAN}, place, note,
  owner_user_id AS "ownerUserId", companion_user_id AS "companionUserId", series_id AS "seriesId",
  cancelled, cancel_reason AS "cancelReason", away`;

export const SHIFT = `
  service_id AS "serviceId", department_id AS "departmentId", staff_user_id AS "staffUserId", ${SPAN}`;

export const peopleAmong = (ids: string) =>
  `SELECT id, display_name AS "displayName", photo_path AS "photoPath" FROM users WHERE id = ANY (ARRAY(${ids}))`;
