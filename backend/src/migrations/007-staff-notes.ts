import { DEPARTMENT_KEY, is, ME, memberKey, rowRules } from './rules';

export const staffNotes = `
CREATE TABLE support_notes (
  service_id uuid,
  citizen_id uuid,
  body text NOT NULL,
  version integer NOT NULL,
  updated_at timestamptz NOT NULL,
  updated_by_name text NOT NULL,
  PRIMARY KEY (service_id, citizen_id),
  ${memberKey('citizen_id')}
);

CREATE TABLE handover_notes (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL,
  department_id uuid,
  body text NOT NULL,
  author_id uuid NOT NULL,
  author_name text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (id, service_id),
  ${DEPARTMENT_KEY},
  ${memberKey('author_id')}
);
CREATE INDEX ON handover_notes (service_id, created_at);

CREATE TABLE handover_readers (
  note_id uuid,
  service_id uuid NOT NULL,
  user_id uuid,
  name text NOT NULL,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (note_id, user_id),
  FOREIGN KEY (note_id, service_id) REFERENCES handover_notes (id, service_id) ON DELETE CASCADE,
  ${memberKey('user_id')}
);

${rowRules('support_notes', { read: is('staff'), write: is('staff') })};
${rowRules('handover_notes', { read: is('staff'), write: `${is('staff')} AND author_id = ${ME}` })};
${rowRules('handover_readers', { read: is('staff'), insert: `${is('staff')} AND user_id = ${ME}` })};
`;
