import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { DateTabs } from '../dayTools/DateTabs';
import { useDateSelection } from '../dayTools/useDateSelection';
import { useWeekQuery } from '../dayTools/useWeekQuery';
import { buildRosterRows } from './rosterRows';
import { ShiftCard } from './ShiftCard';

export function RosterScreen({ route }: RouteProps<'Roster'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { serviceId, serviceName, timeZone, role } = useMembership(route.params.serviceId);
  const selection = useDateSelection(timeZone);
  const query = useWeekQuery(api.shifts.list, serviceId, selection);
  const { date, today } = selection;
  const isStaff = role === 'staff';
  return (
    <ListScreen
      title={t('tool.roster')}
      subtitle={serviceName}
      header={<DateTabs {...selection} />}
      query={query}
      skeleton="cards"
      items={query.data && buildRosterRows(query.data, { date, today, now, includeEnded: isStaff })}
      renderItem={({ sectionHeading, ...shift }) => (
        <View style={styles.row}>
          {sectionHeading && <SectionHeading title={t(`roster.section.${sectionHeading}`)} />}
          <ShiftCard shift={shift} selectedDate={date} />
        </View>
      )}
      empty={{
        icon: 'account-clock-outline',
        title: t(date === today ? 'roster.emptyToday' : 'roster.empty'),
        hint: t('roster.emptyHint'),
      }}
      create={
        isStaff && {
          label: t('roster.add'),
          onPress: () => navigation.navigate('NewShift', { serviceId, date }),
        }
      }
    />
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm } });
