import { useMe } from '../../contexts/me';
import { useDayRole } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/routes';
import { OverviewScreen } from '../overview/OverviewScreen';
import { DayScreen } from './DayScreen';

export function MyDayScreen({ route }: RouteProps<'MyDay'>) {
  const { user } = useMe();
  if (useDayRole() === 'staff') return <OverviewScreen selectedDate={route.params?.date} />;
  return <DayScreen userId={user.id} date={route.params?.date} />;
}
