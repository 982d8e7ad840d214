import { datesFrom, mondayOf, type Preferences } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { WeekPager } from '../../../components/WeekPager';
import { WeekStrip } from '../../../components/WeekStrip';
import { space } from '../../../theme/metrics';
import { dateText } from '../../../utils/dateText';

interface Props {
  userId: string;
  date: string;
  today: string;
  palette: Preferences['weekdayColours'];
  onSelect: (date: string) => void;
}

export function DateSelector({ userId, date, today, palette, onSelect }: Props) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const number = dateText(date, 'weekNumber', i18n.language);
  return (
    <>
      <View style={styles.week}>
        <WeekStrip
          dates={datesFrom(mondayOf(date), 7)}
          selected={date}
          today={today}
          palette={palette}
          onSelect={onSelect}
        />
        <WeekPager date={date} onChange={onSelect}>
          <Button
            kind="text"
            size="small"
            icon="calendar-week"
            label={t('dayWeek.number', { number })}
            accessibilityLabel={t('dayWeek.open', { number })}
            onPress={() => navigation.navigate('DayWeek', { userId, date }, { pop: true })}
          />
        </WeekPager>
      </View>
      {date !== today && (
        <Button
          kind="tonal"
          icon="calendar-today"
          label={t('myDay.backToToday')}
          onPress={() => onSelect(today)}
        />
      )}
    </>
  );
}

// The pager's touch targets already provide the space below it.
const styles = StyleSheet.create({ week: { marginBottom: -space.md } });
