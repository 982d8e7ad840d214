import type { TaskOverview } from '@dagsro/contract';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../../store';
import { overviewViewChanged, type CountFilter } from '../../../store/overviewView';
import { space } from '../../../theme/metrics';
import { sumCounts } from '../../../utils/collections';
import type { TaskCounts } from '../model/filters';
import { useOverviewView } from '../useOverviewView';
import { CountTiles } from './CountTiles';
import { DatePicker } from './DatePicker';
import { OwnTimeline } from './OwnTimeline';
import { UnseenNotice } from './UnseenNotice';
import { ViewControls } from './ViewControls';

interface Props {
  date: string;
  overview: TaskOverview | undefined;
  counts: TaskCounts;
  /** Hides everything except the filters, so that the results fit above the keyboard. */
  isSearching: boolean;
  onToggleSelection: () => void;
}

export function ListHeader({ date, overview, counts, isSearching, onToggleSelection }: Props) {
  const dispatch = useAppDispatch();
  const activeFilter = useOverviewView().countFilter;

  function toggleFilter(countFilter: CountFilter): void {
    dispatch(overviewViewChanged({ countFilter: countFilter === activeFilter ? null : countFilter }));
  }

  return (
    <View style={styles.header}>
      {!isSearching && <DatePicker date={date} />}
      {!isSearching && <OwnTimeline date={date} />}
      {overview && (
        <>
          <CountTiles counts={counts} activeFilter={activeFilter} onPress={toggleFilter} />
          {!isSearching && <UnseenNotice unseen={overview.unseen} people={overview.people} />}
          <ViewControls
            hasTasks={overview.tasks.length > 0}
            missedCount={sumCounts(overview.missed)}
            onToggleSelection={onToggleSelection}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingBottom: space.xs } });
