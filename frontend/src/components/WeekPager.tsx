import { addDays } from '@dagsro/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';

interface Props {
  date: string;
  /** Called with the same weekday of the previous or the next week. */
  onChange: (date: string) => void;
  children: ReactNode;
}

export function WeekPager({ date, onChange, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('controls.previousWeek')}
        onPress={() => onChange(addDays(date, -7))}
      />
      <View style={styles.center}>{children}</View>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('controls.nextWeek')}
        onPress={() => onChange(addDays(date, 7))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, alignItems: 'center' },
});
