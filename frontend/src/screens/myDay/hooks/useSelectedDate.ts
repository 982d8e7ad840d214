import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLocalToday } from '../../../hooks/useLocalToday';
import type { MyDayRoutes } from '../routes';

/** Stores the selected date in the route's `date` param, and resets it to today when a new day begins. */
export function useSelectedDate(dateParam: string | undefined) {
  const navigation = useNavigation<NavigationProp<MyDayRoutes, 'MyDay'>>();
  const today = useLocalToday();
  const previousToday = useRef(today);
  useEffect(() => {
    if (previousToday.current !== today) navigation.setParams({ date: undefined });
    previousToday.current = today;
  }, [navigation, today]);
  return { today, date: dateParam ?? today, selectDate: (date: string) => navigation.setParams({ date }) };
}
