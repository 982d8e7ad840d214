import { holdsFiles, ME, rowRules } from './rules';

export const files = `
CREATE TABLE files (
  path text PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  content_type text NOT NULL,
  size integer NOT NULL,
  width integer,
  height integer,
  -- Until a row has held it, its uploader can read it.
  attached boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

-- Kept by the triggers below. Each table that holds files adds its own read rule.
CREATE TABLE attachments (
  holder text,
  holder_id uuid,
  path text REFERENCES files,
  PRIMARY KEY (holder_id, holder, path)
);
CREATE INDEX ON attachments (path);

${rowRules('attachments')};
${rowRules('files', {
  read: `uploader_id = ${ME} AND NOT attached OR (SELECT true FROM attachments WHERE path = files.path LIMIT 1)`,
})};

-- The files that a row names. A bundled picture's key has no slash, and a deleted row holds nothing.
CREATE FUNCTION app.files_in(item jsonb, places text[]) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
  SELECT DISTINCT value #>> '{}' FROM unnest(places) place, jsonb_path_query(item, place::jsonpath) value
  WHERE value #>> '{}' LIKE '%/%' AND item ->> 'deleted_at' IS NULL
$$;

-- Runs under the writer's row rules.
CREATE FUNCTION app.check_files() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE added text;
BEGIN
  FOR added IN
    SELECT * FROM app.files_in(to_jsonb(NEW), TG_ARGV) EXCEPT SELECT * FROM app.files_in(to_jsonb(OLD), TG_ARGV)
  LOOP
    IF NOT EXISTS (SELECT FROM public.files WHERE path = added) THEN
      RAISE 'The writer cannot read this file' USING ERRCODE = 'DG001', DETAIL = added;
    END IF;
  END LOOP;
  RETURN NEW;
END $$;

CREATE FUNCTION app.attach_files() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  held text[] := ARRAY(SELECT * FROM app.files_in(to_jsonb(NEW), TG_ARGV));
  dropped text;
BEGIN
  IF held <> '{}' THEN
    INSERT INTO attachments SELECT TG_TABLE_NAME, NEW.id, unnest(held) ON CONFLICT DO NOTHING;
    UPDATE files SET attached = true WHERE path = ANY (held) AND NOT attached;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    FOR dropped IN
      DELETE FROM attachments WHERE (holder_id, holder) = (OLD.id, TG_TABLE_NAME) AND path <> ALL (held)
      RETURNING path
    LOOP
      PERFORM app.add_job('removeFileIfUnused', json_build_object('path', dropped), 0, 'remove:' || dropped);
    END LOOP;
  END IF;
  RETURN NULL;
END $$;

${holdsFiles('users', ['photo_path'], 'true')};
`;
