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

/** Seven date tabs above the selected date, with buttons that move the selection by a week. */
export function DateTabs({ today, date, firstDate, selectDate }: DateSelection) {
  const { t, i18n } = useTranslation();
  const { weekdayColours } = useMe().preferences;
  return (
    <View>
      <WeekStrip
        dates={datesFrom(firstDate, WEEK_PAGE_DAYS)}
        selected={date}
        today={today}
        palette={weekdayColours}
        onSelect={selectDate}
      />
      <View style={styles.headingRow}>
        <IconButton
          icon="chevron-double-left"
          color="primary"
          label={t('dayTools.previousWeek')}
          onPress={() => selectDate(addDays(date, -WEEK_PAGE_DAYS))}
        />
        <Text role="heading" aria-level={2} weight="semibold" center style={styles.heading}>
          {capitalised(dateText(date, 'long', i18n.language))}
        </Text>
        <IconButton
          icon="chevron-double-right"
          color="primary"
          label={t('dayTools.nextWeek')}
          onPress={() => selectDate(addDays(date, WEEK_PAGE_DAYS))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headingRow: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.sm },
  heading: { flex: 1 },
});
