import type { PlanChange } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { space } from '../../../theme/metrics';
import type { DayEntry } from '../model/dayEntries';
import { getMoveDetail } from '../model/planChanges';

/** The status labels of `entry`, including its unseen change among `changes`. */
export function EntryChips({ entry, changes = [] }: { entry: DayEntry; changes?: PlanChange[] }) {
  const { t } = useTranslation();
  const today = useLocalToday(entry.serviceId);
  const change = changes.find(({ itemId }) => itemId === entry.id);
  const move = change && getMoveDetail(change, { today, timeZone: entry.timeZone, dateStyle: 'short' });
  const chips = [
    entry.cancelled && <Chip key="cancelled" tone="error" icon="close" label={t('myDay.cancelled')} />,
    move && (
      <Chip
        key="moved"
        tone="warning"
        icon="swap-horizontal"
        label={t('myDay.movedFrom', { time: move.before })}
      />
    ),
    change?.kind === 'added' && <Chip key="added" tone="success" icon="plus" label={t('myDay.added')} />,
    entry.away && <Chip key="away" tone="sky" icon="bag-suitcase-outline" label={t('myDay.away')} />,
  ].filter(Boolean);
  return chips.length > 0 ? <View style={styles.chips}>{chips}</View> : null;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingVertical: 2 },
});
