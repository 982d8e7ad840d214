import { datesFrom, mondayOf } from '@dagsro/contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { CalendarSheet } from '../../../components/inputs/CalendarSheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { WeekStrip } from '../../../components/WeekStrip';
import { useMe } from '../../../contexts/me';
import { useLocalToday } from '../../../hooks/useLocalToday';
import type { Routes } from '../../../navigation/routes';
import { space } from '../../../theme/metrics';
import { formatDateHeading } from '../../../utils/dateLabels';

export const DatePicker = memo(function DatePicker({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<Routes, 'MyDay'>>();
  const { weekdayColours } = useMe().preferences;
  const today = useLocalToday();
  const [isCalendarOpen, setCalendarOpen] = useState(false);
  // Today is stored as undefined, so that the screen follows the date at midnight.
  const selectDate = (newDate: string) =>
    navigation.setParams({ date: newDate === today ? undefined : newDate });
  useEffect(() => {
    if (date === today) navigation.setParams({ date: undefined });
  }, [date, today, navigation]);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.strip}>
          <WeekStrip
            dates={datesFrom(mondayOf(date), 7)}
            selected={date}
            today={today}
            palette={weekdayColours}
            onSelect={selectDate}
          />
        </View>
        <IconButton
          icon="calendar-month-outline"
          color="primary"
          label={t('controls.chooseDate')}
          onPress={() => setCalendarOpen(true)}
        />
      </View>
      {date !== today && (
        <SectionHeading
          title={formatDateHeading(date, 'long')}
          trailing={
            <Button kind="tonal" size="small" label={t('common.today')} onPress={() => selectDate(today)} />
          }
        />
      )}
      <CalendarSheet
        visible={isCalendarOpen}
        value={date}
        onPick={selectDate}
        onClose={() => setCalendarOpen(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  strip: { flex: 1 },
});
