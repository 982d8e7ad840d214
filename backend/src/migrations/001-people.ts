import { is, ME, memberKey, NOW, rowRules } from './rules';

export const people = `
CREATE SCHEMA app;

-- What app.act_as has noted for this transaction. All are null for nobody.
CREATE FUNCTION app.me() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.me', true), '')::uuid;
CREATE FUNCTION app.now() RETURNS timestamptz LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.now', true), '')::timestamptz;
CREATE FUNCTION app.services(standing text) RETURNS uuid[] LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.' || standing, true), '')::uuid[];

CREATE TABLE services (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  municipality text NOT NULL,
  time_zone text NOT NULL,
  language text NOT NULL,
  enabled_tools text[] NOT NULL,
  planned_until date NOT NULL DEFAULT '2000-01-01',
  -- Identifies the current set of member names, whose sort order each server process caches.
  names_revision uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE FUNCTION app.is_tool_enabled(service uuid, tool text) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM public.services WHERE id = service AND tool = ANY (enabled_tools));
END $$;

CREATE TABLE departments (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL REFERENCES services,
  name text NOT NULL,
  UNIQUE (service_id, id)
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  display_name text NOT NULL,
  photo_path text,
  about text,
  version integer NOT NULL DEFAULT 1
);

-- An ended membership stays, since the service's history points at it.
CREATE TABLE memberships (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL REFERENCES services,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('citizen', 'staff', 'relative')),
  is_admin boolean NOT NULL DEFAULT false CHECK (role = 'staff' OR NOT is_admin),
  job_title text,
  ends_at timestamptz,
  -- True once the consequences of ends_at have been applied to tasks, sign-ups and links.
  is_offboarded boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  UNIQUE (service_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (ends_at) WHERE ends_at IS NOT NULL AND NOT is_offboarded;

-- TG_ARGV[0] names the member's column. The share lock orders this write with a concurrent offboarding, which
-- therefore either sees the new row or causes this error.
CREATE FUNCTION app.require_current_member() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE member_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF (SELECT is_offboarded FROM memberships WHERE (service_id, user_id) = (NEW.service_id, member_id) FOR SHARE) THEN
    RAISE foreign_key_violation USING MESSAGE = TG_ARGV[0] || ' names a member who has left the service';
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION app.renew_names_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
  IF TG_TABLE_NAME = 'memberships' THEN
    UPDATE services SET names_revision = DEFAULT WHERE id = NEW.service_id;
  ELSE
    UPDATE services SET names_revision = DEFAULT
    WHERE id IN (SELECT service_id FROM memberships WHERE user_id = NEW.id);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER renew_names_revision AFTER INSERT ON memberships
  FOR EACH ROW EXECUTE FUNCTION app.renew_names_revision();
CREATE TRIGGER renew_names_revision AFTER UPDATE OF display_name ON users
  FOR EACH ROW EXECUTE FUNCTION app.renew_names_revision();

CREATE TABLE member_departments (
  service_id uuid,
  user_id uuid,
  department_id uuid,
  PRIMARY KEY (service_id, user_id, department_id),
  ${memberKey('user_id')},
  FOREIGN KEY (service_id, department_id) REFERENCES departments (service_id, id) ON DELETE CASCADE
);

CREATE TABLE relative_links (
  service_id uuid,
  relative_id uuid,
  citizen_id uuid,
  PRIMARY KEY (service_id, relative_id, citizen_id),
  ${memberKey('relative_id')},
  ${memberKey('citizen_id')}
);

CREATE TABLE staff_assignments (
  service_id uuid,
  citizen_id uuid,
  staff_id uuid,
  PRIMARY KEY (service_id, citizen_id, staff_id),
  ${memberKey('citizen_id')},
  ${memberKey('staff_id')}
);

${rowRules('services', { read: is('anyone', 'id'), update: is('admin', 'id') })};
${rowRules('departments', { read: is('anyone'), write: is('admin') })};
${rowRules('relative_links', {
  read: `${is('anyone')} AND (${is('staff')} OR ${ME} IN (relative_id, citizen_id))`,
})};
${rowRules('memberships', {
  read: `${is('anyone')} AND (ends_at IS NULL OR ends_at > ${NOW}) AND (
    role = 'staff' OR user_id = ${ME} OR ${is('staff')} OR (role = 'citizen' AND ${is('citizen')})
    OR (service_id, user_id) IN (
      SELECT service_id, CASE relative_id WHEN ${ME} THEN citizen_id ELSE relative_id END FROM relative_links))`,
})};
${rowRules('member_departments', {
  read: `${is('anyone')} AND (${is('staff')} OR user_id = ${ME})`,
  write: is('admin'),
})};
${rowRules('staff_assignments', { read: is('staff'), write: is('admin') })};

-- Oneself, or a citizen of a service where one is staff.
CREATE FUNCTION app.looks_after(person uuid) RETURNS boolean LANGUAGE sql STABLE
  RETURN person = app.me() OR EXISTS (
    SELECT FROM memberships WHERE user_id = person AND role = 'citizen' AND ${is('staff')});

${rowRules('users', {
  read: `id = ${ME} OR EXISTS (SELECT FROM memberships WHERE user_id = users.id)`,
  update: 'app.looks_after(id)',
})};
`;
