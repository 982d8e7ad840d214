import { holdsFiles, is, isToolEnabled, ME, memberKey, rowRules } from './rules';

// An uploader who rejoins as a citizen must not keep access to another citizen's file.
const IS_OWNER_OR_UPLOADER = `(owner_user_id = ${ME} AND ${is('member')} OR uploader_id = ${ME} AND ${is('staff')})`;
const STAFF_CAN_READ = `${is('staff')} AND visibility IS DISTINCT FROM 'private'`;
const IS_ITEM_TOOL_ENABLED = `
  CASE WHEN album_id IS NULL THEN ${isToolEnabled('archive')} ELSE ${isToolEnabled('gallery')} END`;

export const media = `
CREATE TABLE albums (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  service_id uuid NOT NULL REFERENCES services,
  title text NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('members', 'relatives')),
  version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (service_id, id)
);
CREATE INDEX ON albums (service_id, sequence);

-- A gallery item has an album. Without one it is an archive file: its owner's, or else the whole service's.
CREATE TABLE media_items (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  service_id uuid NOT NULL REFERENCES services,
  album_id uuid,
  owner_user_id uuid CHECK (owner_user_id IS NULL OR album_id IS NULL),
  uploader_id uuid NOT NULL,
  title text CHECK (title IS NOT NULL OR album_id IS NOT NULL),
  path text NOT NULL,
  kind text GENERATED ALWAYS AS (split_part(path, '/', 1)) STORED,
  -- Null inherits the album's visibility.
  visibility text CHECK (visibility IN ('private', 'members', 'relatives')),
  version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  CHECK (visibility IS NOT NULL OR album_id IS NOT NULL),
  CHECK (visibility <> 'private' OR owner_user_id IS NOT NULL),
  FOREIGN KEY (service_id, album_id) REFERENCES albums (service_id, id) ON DELETE CASCADE,
  ${memberKey('owner_user_id')},
  ${memberKey('uploader_id')}
);
CREATE INDEX ON media_items (album_id, sequence);
CREATE INDEX ON media_items (service_id, sequence) WHERE album_id IS NULL;
CREATE INDEX ON media_items (service_id, sequence) WHERE album_id IS NOT NULL;

${rowRules('albums', {
  read: `${is('member')} OR visibility = 'relatives' AND ${is('relative')}`,
  write: is('staff'),
})};
${rowRules('media_items', {
  // The subqueries run under the relative's own row rules: shared albums, and their current citizens.
  read: `owner_user_id IS NULL AND ${is('member')} OR ${IS_OWNER_OR_UPLOADER} OR ${STAFF_CAN_READ}
    OR ${is('relative')} AND coalesce(visibility, 'relatives') = 'relatives'
      AND (album_id IS NULL OR album_id IN (SELECT id FROM albums WHERE ${is('relative')}))
      AND (owner_user_id IS NULL OR (service_id, owner_user_id) IN (
        SELECT service_id, user_id FROM memberships WHERE role = 'citizen' AND ${is('relative')}))`,
  insert: `uploader_id = ${ME} AND (${is('staff')} OR owner_user_id = ${ME} AND ${is('citizen')})`,
  write: `owner_user_id IS NOT NULL AND ${IS_OWNER_OR_UPLOADER} OR ${STAFF_CAN_READ}`,
})};
${holdsFiles('media_items', ['path'], IS_ITEM_TOOL_ENABLED)};
`;
