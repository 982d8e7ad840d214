import type { DayShift } from '@dagsro/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { ServiceSwitch } from '../../../components/ServiceSwitch';
import { useMe } from '../../../contexts/me';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { space } from '../../../theme/metrics';
import { formatShifts } from '../model/shifts';

/** The header does not scroll, so its font scale is capped. */
const MAX_SCALE = 1.2;

/** The picked service, and the user's own shift times among `shifts`. */
export const OverviewSubtitle = memo(function OverviewSubtitle({ shifts = [] }: { shifts?: DayShift[] }) {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const ownShifts = shifts.filter(({ staffUserId }) => staffUserId === userId);
  const times = formatShifts(ownShifts, useTimeZoneLookup());
  return (
    <View style={styles.subtitle}>
      <ServiceSwitch maxScale={MAX_SCALE} />
      <Aside aria-label={t('staffTask.onShift', { times })} maxScale={MAX_SCALE}>
        {times}
      </Aside>
    </View>
  );
});

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
