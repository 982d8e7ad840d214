import type { MyDay } from '@dagsro/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import type { QueryResult } from '../../../hooks/useApiQuery';
import { useNow } from '../../../hooks/useNow';
import { QueryFallback } from '../../../layouts/QueryFallback';
import { useScrollProps } from '../../../layouts/useScrollProps';
import { space } from '../../../theme/metrics';
import type { DayOwner } from '../hooks/useDayOwner';
import type { DayEntry } from '../model/dayEntries';
import { buildDayRows } from '../model/dayRows';
import { DayListRow } from './DayListRow';
import { NowAndNextCard } from './NowAndNextCard';
import { StaffOnShift } from './StaffOnShift';

interface Props {
  query: QueryResult<MyDay>;
  entries: DayEntry[];
  owner: DayOwner;
  isToday: boolean;
  header: ReactNode;
}

/** Now and Next, the staff on shift, the timeline and the tasks. */
export function WholeDayList({ query, entries, owner, isToday, header }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const day = query.data;
  return (
    <FlatList
      {...useScrollProps(query, owner.canPlan)}
      data={buildDayRows(entries, now, isToday)}
      renderItem={({ item }) => (
        <View style={styles.section}>
          {day && <DayListRow row={item} day={day} now={now} isToday={isToday} owner={owner} />}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.section}>
          {header}
          {day && isToday && entries.length > 0 && <NowAndNextCard day={day} />}
          {day && <StaffOnShift day={day} />}
        </View>
      }
      ListEmptyComponent={
        day ? (
          <EmptyState
            icon="calendar-blank-outline"
            title={t(isToday ? 'myDay.emptyToday' : 'myDay.emptyDay')}
            hint={t(owner.canPlan ? 'myDay.emptyStaffHint' : 'myDay.emptyHint')}
          />
        ) : (
          <QueryFallback query={query} skeleton="cards" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, paddingBottom: space.md } });
