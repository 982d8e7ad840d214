import type { MyDay } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useCramped } from '../../../hooks/useCramped';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useNow } from '../../../hooks/useNow';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { space } from '../../../theme/metrics';
import { dateText } from '../../../utils/dateText';
import { getFirstName } from '../../../utils/names';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { getPresenceLabel } from '../model/entryText';
import { listStaffPresence } from '../model/staffPresence';
import { CornerBadge } from './CornerBadge';

const AVATAR_SIZE = 64;
const PERIOD_BADGES = {
  now: { icon: 'hand-wave', tone: 'success' },
  later: { icon: 'clock-outline', tone: 'neutral' },
  night: { icon: 'weather-night', tone: 'lilac' },
} as const;

function useColumnCount(staffCount: number): number {
  const isCramped = useCramped();
  const isCompact = useCompactLayout();
  if (isCramped) return 2;
  const savesRow = Math.ceil(staffCount / 4) < Math.ceil(staffCount / 3);
  return savesRow && !isCompact ? 4 : 3;
}

export function StaffOnShift({ day }: { day: MyDay }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const isToday = useLocalToday() === day.date;
  const staff = listStaffPresence(day, now, useTimeZoneLookup());
  const columnCount = useColumnCount(staff.length);
  if (staff.length === 0) return null;

  const weekday = dateText(day.date, 'weekday', i18n.language);
  return (
    <View style={styles.section}>
      <SectionHeading title={isToday ? t('dayStaff.hereToday') : t('dayStaff.hereOn', { weekday })} />
      <View style={styles.grid}>
        {staff.map((presence) => {
          const badge = PERIOD_BADGES[presence.period];
          return (
            <View key={presence.person.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Card padded={false} style={styles.card}>
                <View style={styles.portrait}>
                  <Avatar person={presence.person} size={AVATAR_SIZE} />
                  <CornerBadge {...badge} parentSize={AVATAR_SIZE} />
                </View>
                <Text weight="bold" center>
                  {getFirstName(presence.person.displayName)}
                </Text>
                <Text variant="caption" color={badge.tone} center>
                  {getPresenceLabel(presence, now)}
                </Text>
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
  card: { flexGrow: 1, alignItems: 'center', paddingVertical: 10, paddingHorizontal: 2 },
  portrait: { marginBottom: space.sm },
});
