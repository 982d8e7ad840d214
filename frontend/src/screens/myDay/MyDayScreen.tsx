import { useMe } from '../../contexts/me';
import type { RouteProps } from '../../navigation/routes';
import { DayScreen } from './DayScreen';

export function MyDayScreen({ route }: RouteProps<'MyDay'>) {
  const { user } = useMe();
  return <DayScreen userId={user.id} date={route.params?.date} />;
}
