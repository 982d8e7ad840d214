import { is, ME, memberKey, rowRules } from './rules';

export const calls = `
CREATE TABLE call_sessions (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL,
  -- The Socket.IO room of the two sockets in the call.
  room_name text NOT NULL UNIQUE,
  caller_id uuid NOT NULL,
  callee_id uuid NOT NULL CHECK (callee_id <> caller_id),
  -- The two devices. They have no foreign key, since a call's row outlives a sign-in.
  caller_sign_in_id uuid NOT NULL,
  callee_sign_in_id uuid,
  caller_heartbeat_at timestamptz NOT NULL,
  callee_heartbeat_at timestamptz,
  status text NOT NULL CHECK (status IN ('ringing', 'active', 'ended', 'missed', 'declined')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz CHECK ((ended_at IS NULL) = (status IN ('ringing', 'active'))),
  ${memberKey('caller_id')},
  ${memberKey('callee_id')}
);
CREATE INDEX ON call_sessions (ended_at);

${rowRules('call_sessions', { read: `${is('member')} AND ${ME} IN (caller_id, callee_id)` })};
`;
