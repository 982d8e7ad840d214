import { dateIn, mondayOf, type MyDay, type Preferences } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { QueryResult } from '../../../hooks/useApiQuery';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useOffline } from '../../../hooks/useOffline';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { makeStyles } from '../../../theme/makeStyles';
import { radius, space, TARGET } from '../../../theme/metrics';
import { formatDateHeading } from '../../../utils/dateLabels';
import { useCachedDay } from '../hooks/useCachedDay';
import { useOpenEntry } from '../hooks/useOpenEntry';
import { buildDayEntries } from '../model/dayEntries';
import { formatEntryTime } from '../model/entryText';
import { getEntrySpeech } from '../model/speechText';
import { EntryPicture } from './MarkedPicture';
import { WeekdaySwatch } from './WeekdaySwatch';

function DayContent({ day, tilesPerRow }: { day: MyDay; tilesPerRow: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openEntry = useOpenEntry(day.userId);
  // Overnight entries and carried-over tasks are listed once, under the date on which they start.
  const entries = buildDayEntries(day, useTimeZoneLookup())
    .filter(({ task, start, timeZone }) => (task?.date ?? dateIn(Number(start), timeZone)) === day.date)
    .sort((a, b) => (a.start ?? Number.MAX_SAFE_INTEGER) - (b.start ?? Number.MAX_SAFE_INTEGER));
  return (
    <View style={styles.tiles}>
      <View style={styles.status}>
        {day.awayServiceIds.length > 0 && (
          <Chip tone="sky" icon="bag-suitcase-outline" label={t('myDay.away')} />
        )}
        {entries.length === 0 && <Aside center>{t('dayWeek.empty')}</Aside>}
      </View>
      {entries.map((entry) => (
        <Touchable
          key={entry.id}
          label={getEntrySpeech(entry)}
          onPress={() => openEntry(entry, day.date)}
          style={[styles.tile, { width: `${100 / tilesPerRow}%` }]}
        >
          <EntryPicture entry={entry} />
          <Text
            variant="small"
            weight="bold"
            center
            struck={entry.cancelled}
            numberOfLines={3}
            style={styles.title}
          >
            {entry.title}
          </Text>
          <Text variant="caption" color="secondary" center>
            {formatEntryTime(entry)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface Props {
  weekQuery: QueryResult<unknown>;
  userId: string;
  date: string;
  palette: Preferences['weekdayColours'];
  tilesPerRow: number;
}

/** One day of the week view. Its heading opens that day. */
export function WeekDayCard({ weekQuery, userId, date, palette, tilesPerRow }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useLocalToday();
  const isToday = date === today;
  const isStacked = tilesPerRow > 1;
  // Where days are stacked, this week's past days would push today off the screen.
  const isCollapsed = isStacked && date < today && date >= mondayOf(today);
  const isLoading = !useOffline() && !weekQuery.error;
  const day = useCachedDay(weekQuery, userId, date).data;
  const longDate = formatDateHeading(date, 'long');
  return (
    <Card padded={false} label={longDate} style={[styles.card, isToday && styles.todayCard]}>
      <Touchable
        label={isToday ? t('controls.todayIs', { date: longDate }) : longDate}
        onPress={() => navigation.navigate('CitizenDay', { userId, date }, { pop: true })}
        style={[styles.heading, isStacked && styles.headingRow, isToday && styles.todayHeading]}
      >
        <Text weight="bold" color={isToday ? 'onPrimary' : 'text'} style={isStacked && styles.grow}>
          {formatDateHeading(date, isStacked ? 'weekday' : 'weekdayShort')}
        </Text>
        <Text variant="caption" color={isToday ? 'onPrimary' : 'secondary'} center>
          {isToday ? t('common.today') : formatDateHeading(date, 'dayMonth')}
        </Text>
        {isStacked && <Icon name="chevron-right" color={isToday ? 'onPrimary' : 'hint'} />}
      </Touchable>
      <WeekdaySwatch date={date} palette={palette} />
      {day && !isCollapsed && <DayContent day={day} tilesPerRow={tilesPerRow} />}
      {!day && !isCollapsed && <Aside center>{t(isLoading ? 'controls.loading' : 'offline.notSaved')}</Aside>}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: space.xs,
    padding: space.xs,
    paddingBottom: space.sm,
    borderWidth: 2,
    borderColor: colors.card,
  },
  todayCard: { borderColor: colors.accent },
  heading: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: radius.input },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingHorizontal: space.md,
  },
  grow: { flexGrow: 1 },
  todayHeading: { backgroundColor: colors.primary },
  status: { width: '100%', alignItems: 'center', gap: space.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { alignItems: 'center', paddingTop: space.md },
  title: { alignSelf: 'stretch', marginTop: space.xs, paddingHorizontal: 2 },
}));
