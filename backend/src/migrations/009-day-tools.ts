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

const OFFERED = { read: is('member'), write: is('staff') };
const STAFF_OR_OWN = `${is('member')} AND (${is('staff')} OR user_id = ${ME})`;
const DEFINER_FUNCTION = 'LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS';

/** date and last_date are the local dates that show it. */
const SPAN = `
  date date NOT NULL,
  last_date date NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at)`;

const signups = (table: string, column: string, parent: string) => `
CREATE TABLE ${table} (
  ${column} uuid,
  service_id uuid NOT NULL,
  user_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (${column}, user_id),
  FOREIGN KEY (${column}, service_id) REFERENCES ${parent} (id, service_id) ON DELETE CASCADE,
  ${memberKey('user_id')}
);
${requireCurrentMember(table, 'user_id')};
  ${rowRules(table, { read: STAFF_OR_OWN, insert: STAFF_OR_OWN, remove: STAFF_OR_OWN })}`;

export const dayTools = `
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE meals (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL REFERENCES services,
  name text NOT NULL,
  picture text NOT NULL,
  description text,
  allergens text[] NOT NULL DEFAULT '{}',
  date date NOT NULL,
  served_at timestamptz NOT NULL,
  signup_deadline timestamptz NOT NULL,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, service_id)
);
CREATE INDEX ON meals (service_id, date);

CREATE TABLE activities (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL REFERENCES services,
  title text NOT NULL,
  picture text NOT NULL,
  description text,
  place text,
  ${SPAN},
  capacity integer CHECK (capacity >= 0),
  signup_deadline timestamptz,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, service_id)
);
CREATE INDEX ON activities (service_id, date);

${signups('meal_signups', 'meal_id', 'meals')};
${signups('activity_signups', 'activity_id', 'activities')};

CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL,
  department_id uuid,
  staff_user_id uuid NOT NULL,
  ${SPAN},
  version integer NOT NULL DEFAULT 1,
  ${DEPARTMENT_KEY},
  ${memberKey('staff_user_id')}
);
CREATE INDEX ON shifts (service_id, date);
${requireCurrentMember('shifts', 'staff_user_id', 'INSERT OR UPDATE OF staff_user_id')};

CREATE TABLE resources (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL REFERENCES services,
  name text NOT NULL,
  picture text NOT NULL,
  slot_minutes integer NOT NULL CHECK (slot_minutes > 0),
  open_from text NOT NULL,
  open_to text NOT NULL,
  max_per_user_per_week integer NOT NULL CHECK (max_per_user_per_week > 0),
  version integer NOT NULL DEFAULT 1,
  deleted_at timestamptz,
  UNIQUE (service_id, id)
);

CREATE TABLE bookings (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL,
  resource_id uuid NOT NULL,
  user_id uuid NOT NULL,
  ${SPAN},
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'cancelled')),
  FOREIGN KEY (service_id, resource_id) REFERENCES resources (service_id, id),
  ${memberKey('user_id')},
  -- Once a resource's slot length has changed, bookings can overlap without sharing a start.
  EXCLUDE USING gist (resource_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (status = 'active')
);
CREATE UNIQUE INDEX ON bookings (resource_id, starts_at) WHERE status = 'active';
CREATE INDEX ON bookings (user_id, date);
${requireCurrentMember('bookings', 'user_id')};

${rowRules('meals', OFFERED)};
${rowRules('activities', OFFERED)};
${rowRules('shifts', OFFERED)};
${rowRules('resources', OFFERED)};
${rowRules('bookings', { read: STAFF_OR_OWN, insert: STAFF_OR_OWN, update: STAFF_OR_OWN })};

-- Row rules hide other users' sign-ups and bookings from a citizen. These functions return only counts and
-- times, and only to citizens and staff of the service.
CREATE FUNCTION app.count_meal_signups(meal uuid, meal_date date) RETURNS integer ${DEFINER_FUNCTION} $$ BEGIN
  RETURN (
    SELECT count(*) FROM meal_signups s
    WHERE meal_id = meal AND ${is('member')} AND NOT EXISTS (
      SELECT FROM away_periods a
      WHERE (a.service_id, a.citizen_id) = (s.service_id, s.user_id) AND meal_date BETWEEN from_date AND to_date));
END $$;

CREATE FUNCTION app.count_activity_signups(activity uuid) RETURNS integer ${DEFINER_FUNCTION} $$ BEGIN
  RETURN (SELECT count(*) FROM activity_signups WHERE activity_id = activity AND ${is('member')});
END $$;

CREATE FUNCTION app.list_booked_times(resource uuid, time_range tstzrange)
RETURNS TABLE (starts_at timestamptz, ends_at timestamptz) ROWS 10 ${DEFINER_FUNCTION} $$ BEGIN
  RETURN QUERY
  SELECT b.starts_at, b.ends_at FROM bookings b
  WHERE resource_id = resource AND tstzrange(b.starts_at, b.ends_at) && time_range
    AND status = 'active' AND ${is('member')};
END $$;

${holdsFiles('meals', ['picture'], isToolEnabled('meals'))};
${holdsFiles('activities', ['picture'], isToolEnabled('activities'))};
${holdsFiles('resources', ['picture'], isToolEnabled('booking'))};
`;
