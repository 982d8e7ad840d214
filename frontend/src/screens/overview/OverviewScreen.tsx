import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchInput } from '../../components/inputs/SearchInput';
import { useCramped } from '../../hooks/useCramped';
import { useLocalToday } from '../../hooks/useLocalToday';
import { Screen } from '../../layouts/Screen';
import { TaskDetailPane } from './detail/TaskDetailPane';
import { HeaderActions } from './header/HeaderActions';
import { OverviewSubtitle } from './header/OverviewSubtitle';
import { OverviewList } from './list/OverviewList';
import { useFullOverviewQuery } from './overviewQueries';

const TWO_PANE_MIN_WIDTH = 740;

/** The staff's My day tab. `selectedDate` defaults to today. */
export function OverviewScreen({ selectedDate }: { selectedDate?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useLocalToday();
  const date = selectedDate ?? today;
  const query = useFullOverviewQuery(date);
  const hasDetailPane = !useCramped(TWO_PANE_MIN_WIDTH);
  const [detailTaskId, setDetailTaskId] = useState<string>();
  const [search, setSearch] = useState<string | null>(null);

  const toggleSearch = useCallback(() => setSearch((current) => (current === null ? '' : null)), []);
  const openTask = useCallback(
    (id: string) => (hasDetailPane ? setDetailTaskId(id) : navigation.navigate('TaskDetail', { id })),
    [hasDetailPane, navigation],
  );

  return (
    <Screen
      title={t('tabs.myDay')}
      subtitle={<OverviewSubtitle shifts={query.data?.shifts} />}
      actions={<HeaderActions date={date} isSearching={search !== null} onToggleSearch={toggleSearch} />}
      pinned={
        search !== null && (
          <SearchInput autoFocus label={t('overview.searchLabel')} value={search} onChange={setSearch} />
        )
      }
      query={query}
      wide={hasDetailPane}
    >
      <View style={styles.panes}>
        <OverviewList
          date={date}
          query={query}
          search={search}
          highlightedTaskId={hasDetailPane ? detailTaskId : undefined}
          onOpenTask={openTask}
          onCloseSearch={() => setSearch(null)}
        />
        {hasDetailPane && <TaskDetailPane taskId={detailTaskId} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
