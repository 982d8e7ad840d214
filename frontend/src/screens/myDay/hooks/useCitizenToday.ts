import type { MyDay } from '@dagsro/contract';
import { useMe } from '../../../contexts/me';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useDayRole } from '../../../hooks/useServices';
import { useDayQuery } from './useDayQuery';

/** The signed-in citizen's current day. Undefined while it loads, and for other roles. */
export function useCitizenToday(): MyDay | undefined {
  const { user } = useMe();
  const isCitizen = useDayRole() === 'citizen';
  const day = useDayQuery(user.id, useLocalToday(), { enabled: isCitizen }).data;
  return isCitizen ? day : undefined;
}
