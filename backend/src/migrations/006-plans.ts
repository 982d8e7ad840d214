import {
  DEPARTMENT_KEY,
  holdsFiles,
  is,
  isToolEnabled,
  ME,
  memberKey,
  requireCurrentMember,
  rowRules,
} from './rules';

/** What appointments and tasks share as occurrences of a series. */
const PLANNED = `
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL REFERENCES services,
  title text NOT NULL,
  picture text NOT NULL,
  date date NOT NULL,
  series_id uuid,
  planned_date date,
  -- The fields that were edited on this occurrence alone, which an edit of its series leaves be.
  own_fields text[] NOT NULL DEFAULT '{}',
  away boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  -- A deleted row stays, so that neither its series nor a retried create makes it again.
  deleted_at timestamptz,
  UNIQUE (id, service_id),
  UNIQUE (series_id, planned_date),
  FOREIGN KEY (service_id, series_id) REFERENCES series (service_id, id)`;

const TASK_HIDDEN = `deleted_at IS NOT NULL OR away AND series_id IS NOT NULL AND status = 'open'`;
const STAFF_OR = (citizen: string) =>
  `${is('member')} AND (${is('staff')} OR ${citizen} = ${ME} AND deleted_at IS NULL)`;

/** Every endpoint that returns plan changes requires My day, so appointments and tasks need no check. */
const IS_ITEM_TOOL_ENABLED = `CASE item_type
  WHEN 'meal' THEN ${isToolEnabled('meals')}
  WHEN 'activity' THEN ${isToolEnabled('activities')}
  WHEN 'booking' THEN ${isToolEnabled('booking')}
  ELSE true END`;

export const plans = `
-- A rule in local time, counted from start_date. An edit of "this and following" first makes all the earlier
-- occurrences and then changes the rule, so one row serves a series for life.
CREATE TABLE series (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL REFERENCES services,
  item_type text NOT NULL CHECK (item_type IN ('appointment', 'task')),
  freq text NOT NULL CHECK (freq IN ('daily', 'weekly', 'monthly')),
  interval integer NOT NULL CHECK (interval > 0),
  weekdays text[],
  start_date date NOT NULL,
  until date,
  template jsonb NOT NULL,
  -- Who it is for or about, and who goes along or does it.
  subject_id uuid GENERATED ALWAYS AS (coalesce(template ->> 'ownerUserId', template ->> 'citizenId')::uuid) STORED,
  helper_id uuid GENERATED ALWAYS AS
    (coalesce(template ->> 'companionUserId', template ->> 'assigneeUserId')::uuid) STORED,
  UNIQUE (service_id, id)
);
CREATE INDEX ON series (subject_id);
CREATE INDEX ON series (helper_id);

CREATE TABLE appointments (
  ${PLANNED},
  owner_user_id uuid NOT NULL,
  companion_user_id uuid,
  start_time text NOT NULL,
  end_time text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  -- The last date that shows it: its own, or the next if it passes midnight.
  last_date date NOT NULL,
  place text,
  note text,
  cancelled boolean NOT NULL DEFAULT false,
  cancel_reason text,
  hidden boolean GENERATED ALWAYS AS (deleted_at IS NOT NULL OR away AND series_id IS NOT NULL) STORED,
  ${memberKey('owner_user_id')},
  ${memberKey('companion_user_id')}
);
CREATE INDEX ON appointments (owner_user_id, date);
CREATE INDEX ON appointments (companion_user_id, date) WHERE companion_user_id IS NOT NULL;
CREATE INDEX ON appointments (service_id, date);

CREATE TABLE appointment_staff_notes (
  appointment_id uuid PRIMARY KEY,
  service_id uuid NOT NULL,
  body text NOT NULL,
  FOREIGN KEY (appointment_id, service_id) REFERENCES appointments (id, service_id)
);

CREATE TABLE tasks (
  ${PLANNED},
  department_id uuid,
  assignee_user_id uuid,
  citizen_id uuid,
  due_time text,
  due_at timestamptz,
  missed_at timestamptz,
  instructions text,
  important boolean NOT NULL DEFAULT false,
  steps jsonb NOT NULL DEFAULT '[]',
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done', 'skipped', 'cancelled')),
  skip_reason text,
  cancel_reason text,
  done_at timestamptz CHECK ((done_at IS NULL) = (status = 'open')),
  done_by uuid,
  done_by_name text,
  -- An overdue task that is closed on a later day stays on that day's list until this midnight.
  listed_until timestamptz,
  step_count integer GENERATED ALWAYS AS (jsonb_array_length(steps)) STORED,
  steps_done integer GENERATED ALWAYS AS
    (jsonb_array_length(jsonb_path_query_array(steps, '$[*] ? (@.done == true)'))) STORED,
  hidden boolean GENERATED ALWAYS AS (${TASK_HIDDEN}) STORED,
  -- For how long it is carried over from its own date to today's list.
  carried_until timestamptz GENERATED ALWAYS AS (CASE
    WHEN ${TASK_HIDDEN} THEN NULL
    WHEN status = 'open' THEN coalesce(missed_at, 'infinity')
    ELSE listed_until END) STORED,
  ${DEPARTMENT_KEY},
  ${memberKey('assignee_user_id')},
  ${memberKey('citizen_id')},
  ${memberKey('done_by')}
);
CREATE INDEX ON tasks (service_id, date);
CREATE INDEX ON tasks (assignee_user_id, date);
CREATE INDEX ON tasks (service_id, date, carried_until) WHERE carried_until IS NOT NULL;
CREATE INDEX ON tasks (assignee_user_id, date, carried_until) WHERE carried_until IS NOT NULL;

CREATE TABLE task_events (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  service_id uuid NOT NULL,
  task_id uuid NOT NULL,
  kind text NOT NULL,
  detail jsonb NOT NULL,
  actor_id uuid,
  -- The name stays when its bearer leaves.
  actor_name text,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (task_id, service_id) REFERENCES tasks (id, service_id),
  ${memberKey('actor_id')}
);
CREATE INDEX ON task_events (task_id);
CREATE INDEX ON task_events (service_id, created_at);

CREATE FUNCTION app.refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  RAISE insufficient_privilege USING MESSAGE = 'History cannot be rewritten';
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON task_events
  EXECUTE FUNCTION app.refuse_rewrite();

CREATE TABLE plan_changes (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  service_id uuid NOT NULL,
  citizen_id uuid NOT NULL,
  -- The item, series or copied day that the notice is about.
  key uuid NOT NULL,
  reach text NOT NULL,
  -- Each item's state before and after. The columns below sum them up.
  items jsonb NOT NULL,
  kind text NOT NULL,
  item_type text NOT NULL,
  item_id uuid NOT NULL,
  count integer NOT NULL,
  before jsonb,
  after jsonb,
  created_at timestamptz NOT NULL,
  -- When the last day that it speaks of is over.
  expires_at timestamptz NOT NULL,
  seen_at timestamptz,
  told_by uuid,
  ${memberKey('citizen_id')},
  ${memberKey('told_by')}
);
CREATE UNIQUE INDEX ON plan_changes (citizen_id, service_id, key) WHERE seen_at IS NULL;
CREATE INDEX ON plan_changes (service_id, expires_at) WHERE seen_at IS NULL;
CREATE INDEX ON plan_changes (service_id, created_at);

${rowRules('series', { read: is('staff'), insert: is('staff'), update: is('staff') })};
${rowRules('appointments', { read: STAFF_OR('owner_user_id'), insert: is('staff'), update: is('staff') })};
${rowRules('appointment_staff_notes', { read: is('staff'), write: is('staff') })};
${rowRules('tasks', {
  read: STAFF_OR('citizen_id = assignee_user_id AND assignee_user_id'),
  insert: is('staff'),
  update: STAFF_OR('citizen_id = assignee_user_id AND assignee_user_id'),
})};
${rowRules('task_events', {
  read: is('staff'),
  insert: `actor_id = ${ME} AND EXISTS (SELECT FROM tasks WHERE id = task_id)`,
})};
${rowRules('plan_changes', {
  read: `${is('member')} AND (${is('staff')} OR citizen_id = ${ME}) AND ${IS_ITEM_TOOL_ENABLED}`,
  write: is('staff'),
  update: `${is('member')} AND (${is('staff')} OR citizen_id = ${ME})`,
})};

${requireCurrentMember('tasks', 'assignee_user_id', 'UPDATE OF assignee_user_id')};

${holdsFiles('series', ['template.picture', 'template.steps[*].picture'], isToolEnabled('myDay'))};
${holdsFiles('plan_changes', ['items[*].before.picture', 'items[*].after.picture'], isToolEnabled('myDay'))};
${holdsFiles('appointments', ['picture'], isToolEnabled('myDay'))};
${holdsFiles('tasks', ['picture', 'steps[*].picture'], isToolEnabled('myDay'))};
`;
