import { datesFrom, WEEK_PAGE_DAYS } from '@dagsro/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { WeekPager } from '../../components/WeekPager';
import { WeekStrip } from '../../components/WeekStrip';
import { useMe } from '../../contexts/me';
import { space } from '../../theme/metrics';
import { formatDateHeading } from '../../utils/dateLabels';
import type { DateSelection } from './useDateSelection';

/** Seven date tabs above the selected date, with buttons that move the selection by a week. */
export function DateTabs({ today, date, firstDate, selectDate }: DateSelection) {
  const { weekdayColours } = useMe().preferences;
  return (
    <View style={styles.tabs}>
      <WeekStrip
        dates={datesFrom(firstDate, WEEK_PAGE_DAYS)}
        selected={date}
        today={today}
        palette={weekdayColours}
        onSelect={selectDate}
      />
      <WeekPager date={date} onChange={selectDate}>
        <Text role="heading" aria-level={2} weight="semibold" center>
          {formatDateHeading(date, 'long')}
        </Text>
      </WeekPager>
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { marginBottom: -space.sm } });
