import type { Standing } from '../../caller';
import { select } from '../../database/work';
import { idsOf, withTool } from './scope';

interface Span {
  date: string;
  lastDate: string;
  startsAt: Date;
  endsAt: Date;
}

interface Engagement {
  userId: string;
  title: string | null;
  startsAt: Date;
  endsAt: Date;
}

const IN_RANGE = 'date BETWEEN $from::date - 1 AND $to';

/** What the people already have during the spans, which are in order. `except` is an appointment or a series. */
export async function findClashes(
  standings: Standing[],
  userIds: string[],
  spans: Span[],
  except: string | null,
) {
  const engagements = await select<Engagement>(
    `SELECT person AS "userId", title, starts_at AS "startsAt", ends_at AS "endsAt"
     FROM unnest($userIds::uuid[]) person, LATERAL (
       SELECT title, starts_at, ends_at FROM appointments
       WHERE person IN (owner_user_id, companion_user_id) AND service_id = ANY ($services) AND ${IN_RANGE}
         AND NOT (hidden OR cancelled) AND coalesce(series_id, id) IS DISTINCT FROM $except
       UNION
       SELECT title, starts_at, ends_at FROM activities a JOIN activity_signups s ON s.activity_id = a.id
       WHERE s.user_id = person AND a.service_id = ANY ($activities) AND ${IN_RANGE}
       UNION
       SELECT name, starts_at, ends_at FROM bookings b JOIN resources r ON r.id = b.resource_id
       WHERE b.user_id = person AND b.service_id = ANY ($booking) AND status = 'active' AND ${IN_RANGE}
       UNION
       SELECT NULL, starts_at, ends_at FROM app.busy_times(person, $from, $to)) engagement
     ORDER BY starts_at`,
    {
      userIds,
      except,
      from: spans[0]?.date ?? null,
      to: spans.at(-1)?.lastDate ?? null,
      services: idsOf(standings),
      activities: withTool(standings, 'activities'),
      booking: withTool(standings, 'booking'),
    },
  );
  return engagements.filter(({ startsAt, endsAt }) =>
    spans.some((span) => span.startsAt < endsAt && startsAt < span.endsAt),
  );
}
