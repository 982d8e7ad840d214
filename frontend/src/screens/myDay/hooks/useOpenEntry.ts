import { useNavigation } from '@react-navigation/native';
import type { DayEntry } from '../model/dayEntries';

/** Returns a function that opens an entry of `date`. */
export function useOpenEntry(userId: string) {
  const navigation = useNavigation();
  return ({ id }: DayEntry, date: string) => navigation.navigate('DayItem', { userId, date, id });
}
