import { is, ME, memberKey, rowRules } from './rules';

// An invitation holds an email address, which only admins and the sender may read.
const ADMIN_OR_SENDER = `${is('admin')} OR (${is('staff')} AND role = 'relative' AND invited_by = ${ME})`;

export const invitations = `
CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  service_id uuid NOT NULL REFERENCES services,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('citizen', 'staff', 'relative')),
  is_admin boolean NOT NULL DEFAULT false CHECK (role = 'staff' OR NOT is_admin),
  citizen_id uuid CHECK ((role = 'relative') = (citizen_id IS NOT NULL)),
  -- Null when the operator invited the first admin.
  invited_by uuid,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'revoked')),
  expires_at timestamptz NOT NULL,
  ${memberKey('citizen_id')},
  ${memberKey('invited_by')}
);
CREATE INDEX ON invitations (service_id, sequence);

CREATE TABLE one_time_codes (
  code_hash text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('invitation', 'join', 'passwordReset', 'signIn')),
  -- The address that the code was mailed to.
  email text NOT NULL,
  service_id uuid REFERENCES services,
  invitation_id uuid REFERENCES invitations ON DELETE CASCADE,
  -- The account of a password reset, or the citizen that any other code concerns.
  user_id uuid REFERENCES users,
  issued_by uuid,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'used', 'revoked')),
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  ${memberKey('user_id')},
  ${memberKey('issued_by')}
);
CREATE INDEX ON one_time_codes (email);
CREATE INDEX ON one_time_codes (invitation_id);
CREATE INDEX ON one_time_codes (service_id) WHERE status = 'active';

CREATE INDEX ON sign_in_scopes (service_id, paired_by);

${rowRules('invitations', { read: ADMIN_OR_SENDER, insert: ADMIN_OR_SENDER, update: ADMIN_OR_SENDER })};
${rowRules('one_time_codes')};
`;
