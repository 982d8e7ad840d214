import { rowRules } from './rules';

export const libraries = `
-- In the shape that rate-limiter-flexible asks for.
CREATE TABLE attempts (key text PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);

-- In the shape that @socket.io/postgres-adapter asks for.
CREATE TABLE socket_io_attachments (id bigserial PRIMARY KEY, created_at timestamptz DEFAULT now(), payload bytea);

${rowRules('attempts')};
${rowRules('socket_io_attachments')};

-- The restricted role has no rights in graphile-worker's schema.
CREATE FUNCTION app.add_job(name text, payload json, delay_ms float8, key text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
  PERFORM graphile_worker.add_job(name, payload, run_at => now() + delay_ms * interval '1 ms', job_key => key);
END $$;
`;
