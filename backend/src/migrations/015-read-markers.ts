import { is, ME, memberKey, rowRules } from './rules';

const OWN = `user_id = ${ME} AND ${is('anyone')}`;

export const readMarkers = `
CREATE TABLE read_markers (
  user_id uuid,
  target_type text CHECK (target_type IN ('group', 'news', 'gallery', 'archive')),
  -- The group's id for target_type 'group', otherwise the service's.
  target_id uuid,
  service_id uuid NOT NULL,
  -- The sequence of the newest item that has been read.
  read_through bigint NOT NULL,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, target_type, target_id),
  ${memberKey('user_id')}
);

${rowRules('read_markers', { read: OWN, write: OWN })};
`;
