import type { RouteProps } from '../../navigation/routes';
import { DayScreen } from './DayScreen';

export function CitizenDayScreen({ route }: RouteProps<'CitizenDay'>) {
  return <DayScreen {...route.params} />;
}
