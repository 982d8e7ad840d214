import { DAY_LAYOUTS, type Preferences } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTimeZoneLookup } from '../../hooks/useServices';
import { Screen } from '../../layouts/Screen';
import { QueryScreen } from '../../layouts/ScrollScreen';
import { TextScaleProvider } from '../../theme/ThemeProvider';
import { formatDateHeading } from '../../utils/dateLabels';
import { AddPlanButton } from '../planning/AddPlanButton';
import { AwayNotices } from './components/AwayNotices';
import { ChangeCard } from './components/ChangeCard';
import { CitizenMenuButton } from './components/CitizenMenuButton';
import { DateSelector } from './components/DateSelector';
import { OneAtATime } from './components/OneAtATime';
import { SpeakDayButton } from './components/SpeakDayButton';
import { StaffOnShift } from './components/StaffOnShift';
import { WeekdaySwatch } from './components/WeekdaySwatch';
import { WholeDayList } from './components/WholeDayList';
import { useDayOwner } from './hooks/useDayOwner';
import { useDayQuery } from './hooks/useDayQuery';
import { useSelectedDate } from './hooks/useSelectedDate';
import { buildDayEntries, getOwnerName } from './model/dayEntries';

/** A user's day in that user's own layout. The `oneAtATime` layout always shows today. */
export function DayScreen({ userId, date: dateParam }: { userId: string; date?: string }) {
  const { t } = useTranslation();
  const getTimeZone = useTimeZoneLookup();
  const owner = useDayOwner(userId);
  const { dayLayout, weekdayColours } = owner.preferences;
  const { today, date: selectedDate, selectDate } = useSelectedDate(dateParam);
  const [layoutOverride, setLayoutOverride] = useState<Preferences['dayLayout'] | null>(
    owner.canPlan && selectedDate !== today ? 'wholeDay' : null,
  );
  const layout = dayLayout === 'oneAtATime' ? (layoutOverride ?? dayLayout) : dayLayout;
  const date = layout === 'oneAtATime' ? today : selectedDate;

  const dayQuery = useDayQuery(userId, date);
  const day = owner.isLoading ? undefined : dayQuery.data;
  const query = { ...dayQuery, data: day };
  const entries = day ? buildDayEntries(day, getTimeZone) : [];
  // Today's copy keeps the name in the header while another date loads.
  const ownerName = getOwnerName(useDayQuery(userId, today).data ?? day);

  const screenProps = {
    query,
    title: (owner.isSelf ? undefined : ownerName) ?? t('tabs.myDay'),
    subtitle: formatDateHeading(date, 'long'),
    actions: day && (
      <>
        {layout === 'wholeDay' ? (
          <SpeakDayButton day={day} entries={entries} />
        ) : (
          <WeekdaySwatch shape="circle" date={date} palette={weekdayColours} />
        )}
        {!owner.isSelf && <CitizenMenuButton day={day} />}
      </>
    ),
    pinned: owner.canPlan && dayLayout === 'oneAtATime' && (
      <TextScaleProvider textScale={1}>
        <SegmentedControl
          label={t('myDay.view')}
          options={DAY_LAYOUTS.map((value) => ({ value, label: t(`dayPreferences.layouts.${value}`) }))}
          value={layout}
          onChange={setLayoutOverride}
        />
      </TextScaleProvider>
    ),
  };
  const notices = day && (
    <>
      <ChangeCard changes={day.changes} people={day.people} palette={weekdayColours} />
      <AwayNotices day={day} />
    </>
  );

  return (
    <TextScaleProvider textScale={owner.textScale}>
      {layout === 'oneAtATime' ? (
        <QueryScreen {...screenProps} skeleton="cards">
          {(loadedDay) => (
            <>
              {notices}
              <OneAtATime day={loadedDay} entries={entries} />
              <StaffOnShift day={loadedDay} />
            </>
          )}
        </QueryScreen>
      ) : (
        <Screen
          {...screenProps}
          floating={
            owner.canPlan && <AddPlanButton date={date} citizenId={owner.isSelf ? undefined : userId} />
          }
        >
          <WholeDayList
            query={query}
            entries={entries}
            owner={owner}
            isToday={date === today}
            header={
              <>
                <DateSelector
                  userId={userId}
                  date={date}
                  today={today}
                  palette={weekdayColours}
                  onSelect={selectDate}
                />
                {notices}
              </>
            }
          />
        </Screen>
      )}
    </TextScaleProvider>
  );
}
