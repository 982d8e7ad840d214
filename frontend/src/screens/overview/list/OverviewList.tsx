import type { TaskOverview } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import type { QueryResult } from '../../../hooks/useApiQuery';
import { useTaskTicks } from '../../../hooks/useTaskTicks';
import { QueryFallback } from '../../../layouts/QueryFallback';
import { useScrollProps } from '../../../layouts/useScrollProps';
import { useAppDispatch } from '../../../store';
import { overviewViewChanged } from '../../../store/overviewView';
import { AddPlanButton } from '../../planning/AddPlanButton';
import { ListHeader } from '../header/ListHeader';
import { isStaffTask } from '../model/filters';
import type { Row } from '../model/rows';
import { useOverviewView } from '../useOverviewView';
import { AwayList } from './AwayList';
import { OverviewEmptyState } from './OverviewEmptyState';
import { OverviewRow } from './OverviewRow';
import { SelectionBar } from './SelectionBar';
import { useOverviewRows } from './useOverviewRows';
import { useTaskSelection } from './useTaskSelection';

/** In viewport heights. Fewer mounted rows make each update cheaper than with the default of 21. */
const WINDOW_SIZE = 7;

interface Props {
  date: string;
  query: QueryResult<TaskOverview>;
  /** Null while the search field is closed. */
  search: string | null;
  highlightedTaskId?: string;
  onOpenTask: (taskId: string) => void;
  onCloseSearch: () => void;
}

export function OverviewList({ date, query, search, highlightedTaskId, onOpenTask, onCloseSearch }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const overview = query.data;
  const { grouping } = useOverviewView();
  const { setStatus } = useTaskTicks();
  const { selectedIds, toggleTask, toggleMode, endSelection } = useTaskSelection();
  const { rows, allEntries, counts, isFiltering, toggleRow, resetPlacements } = useOverviewRows(
    overview,
    useDeferredValue(search?.trim() ?? ''),
  );

  // Ticked rows collapse when the user returns to the tab or refreshes, never while they work down the list.
  useEffect(
    () => navigation.getParent()?.addListener('focus', resetPlacements),
    [navigation, resetPlacements],
  );
  const scrollProps = useScrollProps(
    { ...query, refetch: () => query.refetch().then(resetPlacements) },
    true,
  );

  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => (
      <OverviewRow
        row={item}
        date={date}
        hideCitizenName={grouping === 'citizen'}
        isHighlighted={item.id === highlightedTaskId}
        isSelected={selectedIds?.includes(item.id)}
        onToggle={toggleRow}
        onSetStatus={setStatus}
        onOpen={onOpenTask}
        onSelect={toggleTask}
      />
    ),
    [date, grouping, highlightedTaskId, selectedIds, toggleRow, setStatus, onOpenTask, toggleTask],
  );

  function clearFilters(): void {
    dispatch(overviewViewChanged({ countFilter: null, departmentIds: [] }));
    onCloseSearch();
  }

  return (
    <View style={styles.container}>
      <FlatList
        {...scrollProps}
        testID="overview"
        data={rows}
        renderItem={renderRow}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <ListHeader
            date={date}
            overview={overview}
            counts={counts}
            isSearching={search !== null}
            onToggleSelection={toggleMode}
          />
        }
        ListEmptyComponent={
          overview ? (
            <OverviewEmptyState
              date={date}
              isFiltering={isFiltering && allEntries.length > 0}
              hasCitizenPlans={allEntries.length > 0}
              onClearFilters={clearFilters}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={
          overview && search === null ? (
            <AwayList away={overview.away} people={overview.people} services={overview.services} />
          ) : null
        }
      />
      {selectedIds ? (
        <SelectionBar
          tasks={allEntries.filter(isStaffTask).filter(({ id }) => selectedIds.includes(id))}
          onClose={endSelection}
        />
      ) : (
        <AddPlanButton date={date} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
