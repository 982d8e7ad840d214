import { rowRules } from './rules';

export const createRequests = `
CREATE TABLE create_requests (
  -- The client-generated id of the created row.
  id uuid PRIMARY KEY,
  input_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

${rowRules('create_requests')};

-- Returns the input_hash of the first request with row_id, which may be this one.
CREATE FUNCTION app.record_create_request(row_id uuid, hash text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO create_requests VALUES (row_id, hash, app.now()) ON CONFLICT DO NOTHING;
  RETURN (SELECT input_hash FROM create_requests WHERE id = row_id);
END $$;
`;
