import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, da, enGB, registerTranslation } from 'react-native-paper-dates';
import { Sheet } from '../Sheet';

registerTranslation('en', enGB);
registerTranslation('da', da);

interface Props {
  visible: boolean;
  onClose: () => void;
  /** `YYYY-MM-DD`, or empty to open on this month. */
  value: string;
  onPick: (date: string) => void;
  title?: string;
}

/** One tap on a day closes the sheet and picks that day. */
export function CalendarSheet({ visible, onClose, value, onPick, title }: Props) {
  const { t, i18n } = useTranslation();
  // The calendar deals in dates on the phone's own clock, as do parseISO and format.
  const pick = ({ date }: { date?: Date }) => {
    onClose();
    if (date) onPick(format(date, 'yyyy-MM-dd'));
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={title ?? t('controls.chooseDate')} padded={false}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={i18n.language}
          startWeekOnMonday
          date={value ? parseISO(value) : undefined}
          onChange={pick}
        />
      </View>
    </Sheet>
  );
}

// The calendar fills its parent, which needs room for a month of six weeks.
const styles = StyleSheet.create({ calendar: { height: 424 } });
