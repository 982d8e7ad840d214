import type { MyDay } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useCramped } from '../../../hooks/useCramped';
import { useNow } from '../../../hooks/useNow';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { space } from '../../../theme/metrics';
import { dateText } from '../../../utils/dateText';
import { getFirstName } from '../../../utils/names';
import { useLocalToday } from '../hooks/useLocalToday';
import { getPresenceLabel } from '../model/entryText';
import { listStaffPresence } from '../model/staffPresence';

const PERIOD_STYLES = {
  now: { icon: 'hand-wave', color: 'success' },
  later: { icon: 'clock-outline', color: 'secondary' },
  night: { icon: 'weather-night', color: 'lilac' },
} as const;

export function StaffOnShift({ day }: { day: MyDay }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const isToday = useLocalToday() === day.date;
  const columnCount = useCramped() ? 2 : 3;
  const staff = listStaffPresence(day, now, useTimeZoneLookup());
  if (staff.length === 0) return null;

  const weekday = dateText(day.date, 'weekday', i18n.language);
  return (
    <View style={styles.section}>
      <SectionHeading title={isToday ? t('dayStaff.hereToday') : t('dayStaff.hereOn', { weekday })} />
      <View style={styles.grid}>
        {staff.map((presence) => {
          const { icon, color } = PERIOD_STYLES[presence.period];
          return (
            <View key={presence.person.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Card padded={false} style={styles.card}>
                <Avatar person={presence.person} size={64} />
                <Text weight="bold" center>
                  {getFirstName(presence.person.displayName)}
                </Text>
                <View style={styles.period}>
                  <Icon name={icon} size={18} color={color} />
                  <Text variant="small" color={color} center style={styles.periodText}>
                    {getPresenceLabel(presence, now)}
                  </Text>
                </View>
              </Card>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  card: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: space.xs },
  period: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs,
  },
  periodText: { flexShrink: 1 },
});
