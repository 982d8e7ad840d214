import type { MyDay } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TOOL_ICONS } from '../../components/toolIcons';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useNow } from '../../hooks/useNow';
import { useTimeZoneLookup } from '../../hooks/useServices';
import { QueryScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { TextScaleProvider } from '../../theme/ThemeProvider';
import { formatDateHeading } from '../../utils/dateLabels';
import { ChangeCard } from './components/ChangeCard';
import { CountdownRing } from './components/CountdownRing';
import { EntryActionsButton } from './components/EntryActionsButton';
import { EntryFocus } from './components/EntryFocus';
import { StaffNote } from './components/StaffNote';
import { TaskFocus } from './components/TaskFocus';
import { useDayOwner } from './hooks/useDayOwner';
import { useDayQuery } from './hooks/useDayQuery';
import { buildDayEntries, getOwnerName, isTaskEntry, type DayEntry } from './model/dayEntries';
import { buildSchedule, isRunning } from './model/schedule';

/** Opens the tool that manages a meal, an activity or a booking. */
function ToolButton({ entry: { id, type, serviceId }, date }: { entry: DayEntry; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderButton = (tool: 'meals' | 'activities' | 'booking', onPress: () => void) => (
    <Button kind="tonal" {...TOOL_ICONS[tool]} label={t(`tool.${tool}`)} onPress={onPress} />
  );
  if (!serviceId) return null;
  if (type === 'meal')
    return renderButton('meals', () => navigation.navigate('MealPlan', { serviceId, date }));
  if (type === 'activity') return renderButton('activities', () => navigation.navigate('Activity', { id }));
  if (type === 'booking') return renderButton('booking', () => navigation.navigate('Booking', { serviceId }));
  return null;
}

function EntryDetails({ day, entries, entry }: { day: MyDay; entries: DayEntry[]; entry: DayEntry }) {
  const navigation = useNavigation();
  const now = useNow();
  if (isTaskEntry(entry)) return <TaskFocus entry={entry} onContinue={navigation.goBack} />;

  const slot = buildSchedule(entries).find(
    (candidate) => candidate.entry === entry && isRunning(candidate, now),
  );
  return (
    <>
      <EntryFocus
        entry={entry}
        countdown={slot && <CountdownRing size="large" interval={slot} now={now} />}
      />
      <StaffNote entry={entry} />
      <ToolButton entry={entry} date={day.date} />
    </>
  );
}

export function DayItemScreen({ route }: RouteProps<'DayItem'>) {
  const { userId, date, id } = route.params;
  const { t } = useTranslation();
  const getTimeZone = useTimeZoneLookup();
  const { isSelf, preferences, textScale } = useDayOwner(userId);
  const closeScreen = useCloseScreen();
  const query = useDayQuery(userId, date);
  const entries = query.data ? buildDayEntries(query.data, getTimeZone) : [];
  const entry = entries.find((candidate) => candidate.id === id);
  // A cached day can predate the entry, so it is reported as missing only after the fetch.
  const isLoading = !entry && query.isFetching;

  return (
    <TextScaleProvider textScale={textScale}>
      <QueryScreen
        query={isLoading ? { ...query, data: undefined } : query}
        skeleton="cards"
        title={formatDateHeading(date, 'long')}
        subtitle={isSelf ? undefined : getOwnerName(query.data)}
        actions={entry && <EntryActionsButton entry={entry} onDeleted={closeScreen} />}
      >
        {(day) => (
          <>
            <ChangeCard
              changes={day.changes.filter(({ itemId }) => itemId === id)}
              people={day.people}
              palette={preferences.weekdayColours}
            />
            {entry ? (
              <EntryDetails day={day} entries={entries} entry={entry} />
            ) : (
              <EmptyState
                icon="calendar-remove-outline"
                title={t('myDay.itemMissing')}
                hint={t('myDay.itemMissingHint')}
              />
            )}
          </>
        )}
      </QueryScreen>
    </TextScaleProvider>
  );
}
