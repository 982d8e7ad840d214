import { is, ME, memberKey, rowRules } from './rules';

const IS_LISTED = `user_id = ${ME} AND ${is('anyone')} AND (tool IS NULL OR app.is_tool_enabled(service_id, tool))`;

export const notifications = `
CREATE TABLE preferences (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Only what has been set. The rest follows the defaults.
  chosen jsonb NOT NULL
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  service_id uuid NOT NULL,
  user_id uuid NOT NULL,
  kind text NOT NULL,
  tool text,
  params jsonb NOT NULL,
  target_id uuid,
  -- A notification replaces an unread one with the same key.
  key text,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  ${memberKey('user_id')}
);
CREATE INDEX ON notifications (user_id, sequence);
CREATE INDEX ON notifications (user_id, key) WHERE read_at IS NULL;

CREATE TABLE device_tokens (
  sign_in_id uuid PRIMARY KEY REFERENCES sign_ins ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  token text NOT NULL,
  platform text NOT NULL
);

${rowRules('preferences', { read: 'app.looks_after(user_id)', write: 'app.looks_after(user_id)' })};
${rowRules('notifications', { read: IS_LISTED, update: IS_LISTED })};
${rowRules('device_tokens', { read: `user_id = ${ME}`, write: `user_id = ${ME}` })};
`;
