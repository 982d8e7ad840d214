import { ChangeCard } from './components/ChangeCard';
import { NowAndNextCard } from './components/NowAndNextCard';
import { useCitizenToday } from './hooks/useCitizenToday';
import { affectsDate } from './model/planChanges';

/** Now and Next on a citizen's Home, below the unseen changes that can have altered it. */
export function HomeNowAndNext() {
  const day = useCitizenToday();
  if (!day) return null;
  return (
    <>
      <ChangeCard
        changes={day.changes.filter((change) => affectsDate(change, day.date))}
        people={day.people}
      />
      {day.timeline.length + day.tasks.length > 0 && <NowAndNextCard day={day} />}
    </>
  );
}
