import { is, ME, memberKey, rowRules } from './rules';

const markAway = (table: string, citizen: string) => `
CREATE FUNCTION app.mark_${table}_away() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  NEW.away := app.is_away(NEW.service_id, NEW.${citizen}, NEW.date);
  RETURN NEW;
END $$;
CREATE TRIGGER mark_away BEFORE INSERT OR UPDATE OF date, ${citizen} ON ${table}
  FOR EACH ROW EXECUTE FUNCTION app.mark_${table}_away()`;

const markAgain = (table: string, citizen: string) => `
  UPDATE public.${table} SET away = NOT away
  WHERE (service_id, ${citizen}) = (period.service_id, period.citizen_id)
    AND date BETWEEN least(OLD.from_date, NEW.from_date) AND greatest(OLD.to_date, NEW.to_date)
    AND away <> app.is_away(service_id, ${citizen}, date)`;

export const awayAndBusy = `
CREATE TABLE away_periods (
  id uuid PRIMARY KEY,
  service_id uuid NOT NULL,
  citizen_id uuid NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL CHECK (to_date >= from_date),
  version integer NOT NULL DEFAULT 1,
  ${memberKey('citizen_id')}
);
CREATE INDEX ON away_periods (citizen_id, to_date);
CREATE INDEX ON away_periods (service_id, to_date);

${rowRules('away_periods', {
  read: `${is('member')} AND (${is('staff')} OR citizen_id = ${ME})`,
  write: is('staff'),
})};

CREATE FUNCTION app.is_away(service uuid, citizen uuid, day date) RETURNS boolean LANGUAGE plpgsql STABLE AS $$ BEGIN
  RETURN EXISTS (
    SELECT FROM public.away_periods
    WHERE (service_id, citizen_id) = (service, citizen) AND day BETWEEN from_date AND to_date);
END $$;

-- Appointments and tasks carry an away mark, so that no read has to work it out.
${markAway('appointments', 'owner_user_id')};
${markAway('tasks', 'citizen_id')};

CREATE FUNCTION app.mark_period() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE period public.away_periods := coalesce(NEW, OLD);
BEGIN
  ${markAgain('appointments', 'owner_user_id')};
  ${markAgain('tasks', 'citizen_id')};
  RETURN NULL;
END $$;
CREATE TRIGGER mark_period AFTER INSERT OR UPDATE OR DELETE ON away_periods
  FOR EACH ROW EXECUTE FUNCTION app.mark_period();

-- All that staff learn of the appointments that the municipality's other services have made for their citizen.
CREATE FUNCTION app.busy_times(citizen uuid, first_day date, last_day date)
RETURNS TABLE (starts_at timestamptz, ends_at timestamptz)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$ BEGIN
  RETURN QUERY
  WITH theirs AS (
    SELECT s.id, lower(s.municipality) AS municipality, ${is('staff', 's.id')} AS mine
    FROM app.memberships_at(app.now()) m JOIN services s ON s.id = m.service_id
    WHERE m.user_id = citizen AND m.role = 'citizen' AND 'myDay' = ANY (s.enabled_tools))
  SELECT a.starts_at, a.ends_at FROM appointments a JOIN theirs ON theirs.id = a.service_id
  WHERE a.owner_user_id = citizen AND a.date BETWEEN first_day - 1 AND last_day AND a.last_date >= first_day
    AND NOT (a.hidden OR a.cancelled OR theirs.mine)
    AND theirs.municipality IN (SELECT municipality FROM theirs WHERE mine)
  ORDER BY 1;
END $$;
`;
