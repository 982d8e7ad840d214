import { addDays, api, datesFrom, mondayOf } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { WeekPager } from '../../components/WeekPager';
import { useApiQuery } from '../../hooks/useApiQuery';
import { QueryScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { getTotalTextScale, space } from '../../theme/metrics';
import { TextScaleProvider } from '../../theme/ThemeProvider';
import { formatDateHeading } from '../../utils/dateLabels';
import { WeekDayCard } from './components/WeekDayCard';
import { useCachedDay } from './hooks/useCachedDay';
import { useDayOwner } from './hooks/useDayOwner';
import { useSelectedDate } from './hooks/useSelectedDate';
import { getOwnerName } from './model/dayEntries';

/** The width of one picture with its title, at normal text size. */
const TILE_WIDTH = 100;

/** Monday to Sunday: seven columns where they fit, otherwise one day below the other. */
export function DayWeekScreen({ route }: RouteProps<'DayWeek'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const { isSelf, preferences, textScale } = useDayOwner(userId);
  const { today, date, selectDate } = useSelectedDate(route.params.date);
  const monday = mondayOf(date);
  const dates = datesFrom(monday, 7);
  const weekQuery = useApiQuery(api.myDay.week, { userId, from: monday });
  // The persisted week starts today, so offline a calendar week is only partly available.
  const query = useCachedDay(weekQuery, userId, dates.includes(today) ? today : monday);

  const { width, fontScale } = useWindowDimensions();
  const tileWidth = TILE_WIDTH * getTotalTextScale(textScale, fontScale);
  const tileCapacity = Math.max(1, Math.floor((width - 2 * space.lg) / tileWidth));
  const hasColumns = tileCapacity >= dates.length;

  return (
    <TextScaleProvider textScale={textScale}>
      <QueryScreen
        wide
        query={query}
        skeleton="cards"
        title={t('dayWeek.number', { number: formatDateHeading(monday, 'weekNumber') })}
        subtitle={isSelf ? undefined : getOwnerName(query.data)}
        pinned={
          <WeekPager date={date} onChange={selectDate}>
            <Text weight="semibold" center maxScale={1.25}>
              {`${formatDateHeading(monday, 'dayMonth')} – ${formatDateHeading(addDays(monday, 6), 'dayMonth')}`}
            </Text>
          </WeekPager>
        }
      >
        {() => (
          <View style={hasColumns ? styles.columns : styles.rows}>
            {dates.map((cardDate) => (
              <View key={cardDate} style={hasColumns && styles.column}>
                <WeekDayCard
                  weekQuery={weekQuery}
                  userId={userId}
                  date={cardDate}
                  palette={preferences.weekdayColours}
                  tilesPerRow={hasColumns ? 1 : tileCapacity}
                />
              </View>
            ))}
          </View>
        )}
      </QueryScreen>
    </TextScaleProvider>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  columns: { flexDirection: 'row', gap: space.xs },
  column: { flex: 1 },
});
