import { holdsFiles, is, isToolEnabled, ME, memberKey, rowRules } from './rules';

const TRIGGER_FUNCTION =
  'RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp';
const IS_MODERATOR = `kind = 'community' AND ${is('staff')}`;
const IN_READABLE_GROUP = 'group_id IN (SELECT id FROM groups)';
const IS_GROUP_TOOL_ENABLED = `(
  SELECT CASE kind WHEN 'community' THEN ${isToolEnabled('groups')} ELSE ${isToolEnabled('relativesGroups')} END
  FROM groups WHERE groups.id = group_id)`;

export const groups = `
CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  service_id uuid NOT NULL REFERENCES services,
  kind text NOT NULL CHECK (kind IN ('community', 'relatives')),
  -- A relatives group takes its citizen's current display name.
  name text CHECK ((kind = 'community') = (name IS NOT NULL)),
  citizen_id uuid CHECK ((kind = 'relatives') = (citizen_id IS NOT NULL)),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (id, service_id),
  UNIQUE (service_id, citizen_id),
  ${memberKey('citizen_id')}
);

CREATE TABLE group_members (
  group_id uuid,
  user_id uuid,
  service_id uuid NOT NULL,
  PRIMARY KEY (group_id, user_id),
  FOREIGN KEY (group_id, service_id) REFERENCES groups (id, service_id) ON DELETE CASCADE,
  ${memberKey('user_id')}
);
CREATE INDEX ON group_members (user_id, service_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL,
  group_id uuid NOT NULL,
  sequence integer NOT NULL,
  change_sequence integer NOT NULL,
  sender_id uuid NOT NULL,
  sender_name text NOT NULL,
  body text NOT NULL,
  media_path text,
  created_at timestamptz NOT NULL,
  -- A deleted message keeps its row, so that a late retry cannot recreate it.
  deleted_at timestamptz CHECK (deleted_at IS NULL OR body = '' AND media_path IS NULL),
  UNIQUE (group_id, sequence),
  UNIQUE (group_id, change_sequence),
  FOREIGN KEY (group_id, service_id) REFERENCES groups (id, service_id) ON DELETE CASCADE,
  ${memberKey('sender_id')}
);

-- Mirrors relative_links or staff_assignments in group_members. TG_ARGV[0] names the member's column.
CREATE FUNCTION app.sync_relatives_group() ${TRIGGER_FUNCTION} AS $$ BEGIN
  IF TG_OP <> 'INSERT' THEN
    DELETE FROM group_members member USING groups g
    WHERE (g.service_id, g.citizen_id) = (OLD.service_id, OLD.citizen_id)
      AND (member.group_id, member.user_id) = (g.id, (to_jsonb(OLD) ->> TG_ARGV[0])::uuid);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO group_members (group_id, user_id, service_id)
    SELECT id, (to_jsonb(NEW) ->> TG_ARGV[0])::uuid, service_id FROM groups
    WHERE (service_id, citizen_id) = (NEW.service_id, NEW.citizen_id)
    ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER sync_relatives_group AFTER INSERT OR UPDATE OR DELETE ON relative_links
  FOR EACH ROW EXECUTE FUNCTION app.sync_relatives_group('relative_id');
CREATE TRIGGER sync_relatives_group AFTER INSERT OR UPDATE OR DELETE ON staff_assignments
  FOR EACH ROW EXECUTE FUNCTION app.sync_relatives_group('staff_id');

-- Leaving or changing role removes a member from every community group. Each citizen is in a relatives group.
CREATE FUNCTION app.reset_group_memberships() ${TRIGGER_FUNCTION} AS $$ BEGIN
  DELETE FROM group_members member USING groups g
  WHERE (member.service_id, member.user_id) = (NEW.service_id, NEW.user_id)
    AND g.id = member.group_id AND (g.kind = 'community' OR g.citizen_id = NEW.user_id);
  IF NEW.role = 'citizen' AND NOT NEW.is_offboarded THEN
    INSERT INTO groups (service_id, kind, citizen_id) VALUES (NEW.service_id, 'relatives', NEW.user_id)
    ON CONFLICT DO NOTHING;
    INSERT INTO group_members (group_id, user_id, service_id)
    SELECT id, citizen_id, service_id FROM groups WHERE (service_id, citizen_id) = (NEW.service_id, NEW.user_id);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER reset_groups_on_insert AFTER INSERT ON memberships
  FOR EACH ROW EXECUTE FUNCTION app.reset_group_memberships();
CREATE TRIGGER reset_groups_on_update AFTER UPDATE ON memberships
  FOR EACH ROW WHEN ((OLD.role, OLD.is_offboarded) <> (NEW.role, NEW.is_offboarded))
  EXECUTE FUNCTION app.reset_group_memberships();

CREATE FUNCTION app.delete_group_notifications() ${TRIGGER_FUNCTION} AS $$
BEGIN
  DELETE FROM notifications WHERE (user_id, kind, target_id) = (OLD.user_id, 'message', OLD.group_id);
  RETURN NULL;
END $$;

CREATE TRIGGER delete_group_notifications AFTER DELETE ON group_members
  FOR EACH ROW EXECUTE FUNCTION app.delete_group_notifications();

-- The groups that the caller is a member of. A relatives group closes when its citizen's membership ends.
CREATE FUNCTION app.member_group_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
  RETURN ARRAY(
    SELECT g.id FROM group_members member JOIN groups g ON g.id = member.group_id
    WHERE member.user_id = ${ME} AND ${is('anyone', 'member.service_id')} AND (g.kind = 'community' OR (
      SELECT true FROM app.memberships_at(app.now()) citizen
      WHERE (citizen.service_id, citizen.user_id, citizen.role) = (g.service_id, g.citizen_id, 'citizen'))));
END $$;

${rowRules('groups', {
  // The first condition is implied by the others. It lets an index narrow the rows to the caller's services.
  read: `${is('anyone')} AND (${IS_MODERATOR} OR id = ANY ((SELECT app.member_group_ids())::uuid[]))`,
  write: IS_MODERATOR,
})};
${rowRules('group_members', {
  read: IN_READABLE_GROUP,
  write: `group_id IN (SELECT id FROM groups WHERE ${IS_MODERATOR})`,
})};
${rowRules('messages', {
  read: IN_READABLE_GROUP,
  insert: `${IN_READABLE_GROUP} AND sender_id = ${ME}`,
  update: `${IN_READABLE_GROUP} AND (sender_id = ${ME} OR ${is('staff')})`,
})};
${holdsFiles('messages', ['media_path'], IS_GROUP_TOOL_ENABLED)};
`;
