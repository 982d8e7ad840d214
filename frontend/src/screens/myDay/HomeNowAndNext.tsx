import { useMe } from '../../contexts/me';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useDayRole } from '../../hooks/useServices';
import { ChangeCard } from './components/ChangeCard';
import { NowAndNextCard } from './components/NowAndNextCard';
import { useDayQuery } from './hooks/useDayQuery';
import { affectsDate } from './model/planChanges';

/** Now and Next on a citizen's Home, below the unseen changes that can have altered it. */
export function HomeNowAndNext() {
  const { user } = useMe();
  const today = useLocalToday();
  const isCitizen = useDayRole() === 'citizen';
  const day = useDayQuery(user.id, today, { enabled: isCitizen }).data;
  if (!isCitizen || !day) return null;
  return (
    <>
      <ChangeCard changes={day.changes.filter((change) => affectsDate(change, today))} people={day.people} />
      {day.timeline.length + day.tasks.length > 0 && <NowAndNextCard day={day} />}
    </>
  );
}
