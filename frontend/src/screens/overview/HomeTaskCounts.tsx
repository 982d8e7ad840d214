import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/SectionHeading';
import { useMe } from '../../contexts/me';
import { useLocalToday } from '../../hooks/useLocalToday';
import { useAppDispatch } from '../../store';
import { overviewViewChanged, type CountFilter } from '../../store/overviewView';
import { CountTiles } from './header/CountTiles';
import { buildEntries } from './model/entries';
import { countTasks, filterEntries } from './model/filters';
import { useFullOverviewQuery } from './overviewQueries';
import { useClock } from './useClock';
import { useOverviewView } from './useOverviewView';

/** Today's counts on a staff member's Home. A tile opens the overview with its filter. */
export function HomeTaskCounts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useMe().user.id;
  const clock = useClock();
  const { departmentIds } = useOverviewView();
  // Home stays mounted behind the overview, where a tick must render first.
  // The full query also persists the day's appointments, which the overview needs to open offline.
  const overview = useDeferredValue(useFullOverviewQuery(useLocalToday()).data);
  const counts = useMemo(
    () => overview && countTasks(filterEntries(buildEntries(overview, clock), { departmentIds }), userId),
    [overview, clock, departmentIds, userId],
  );

  function openOverview(countFilter: CountFilter): void {
    dispatch(overviewViewChanged({ countFilter }));
    navigation.navigate('MyDayTab', { screen: 'MyDay', params: { date: undefined }, pop: true });
  }

  return (
    <>
      <SectionHeading
        title={t('overview.homeTitle')}
        trailing={
          departmentIds.length > 0 ? t('overview.departmentCount', { count: departmentIds.length }) : ''
        }
      />
      <CountTiles counts={counts} onPress={openOverview} />
    </>
  );
}
