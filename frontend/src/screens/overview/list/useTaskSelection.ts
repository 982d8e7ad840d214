import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { toggleValue } from '../../../utils/collections';

/** The ids of the selected tasks, or null outside selection mode. Android's back button ends the mode. */
export function useTaskSelection() {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;
  const toggleTask = useCallback((id: string) => setSelectedIds((ids) => toggleValue(ids ?? [], id)), []);
  const toggleMode = useCallback(() => setSelectedIds((ids) => (ids ? null : [])), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, endSelection]),
  );

  return { selectedIds, toggleTask, toggleMode, endSelection };
}
