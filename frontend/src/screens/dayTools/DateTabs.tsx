import { addDays, datesFrom, WEEK_PAGE_DAYS } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { WeekStrip } from '../../components/WeekStrip';
import { useMe } from '../../contexts/me';
import { space } from '../../theme/metrics';
import { capitalised, dateText } from '../../utils/dateText';
import type { DateSelection } from './useDateSelection';

/** The selected date as a heading, buttons that move it by a week, and a tab for each date of its page. */
export function DateTabs({ today, date, firstDate, selectDate }: DateSelection) {
  const { t, i18n } = useTranslation();
  const { weekdayColours } = useMe().preferences;
  return (
    <View style={styles.tabs}>
      <View style={styles.headingRow}>
        <Text role="heading" aria-level={2} variant="subheading" style={styles.heading}>
          {capitalised(dateText(date, 'long', i18n.language))}
        </Text>
        <IconButton
          icon="chevron-double-left"
          color="primary"
          label={t('dayTools.previousWeek')}
          onPress={() => selectDate(addDays(date, -WEEK_PAGE_DAYS))}
        />
        <IconButton
          icon="chevron-double-right"
          color="primary"
          label={t('dayTools.nextWeek')}
          onPress={() => selectDate(addDays(date, WEEK_PAGE_DAYS))}
        />
      </View>
      <WeekStrip
        dates={datesFrom(firstDate, WEEK_PAGE_DAYS)}
        selected={date}
        today={today}
        palette={weekdayColours}
        onSelect={selectDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: space.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
