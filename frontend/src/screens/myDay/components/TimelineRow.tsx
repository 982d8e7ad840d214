import { clockTimeIn, dateIn, type MyDay } from '@dagsro/contract';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { space } from '../../../theme/metrics';
import { formatDateHeading } from '../../../utils/dateLabels';
import { useCompactLayout } from '../hooks/useCompactLayout';
import type { DayEntry } from '../model/dayEntries';
import type { Phase } from '../model/dayRows';
import { getEntrySubtitle } from '../model/entryText';
import { EntryActionsButton } from './EntryActionsButton';
import { EntryCard } from './EntryCard';

const TIME_COLORS = { past: 'hint', current: 'primary', upcoming: 'text' } as const;

interface Props {
  day: MyDay;
  entry: DayEntry;
  phase: Phase;
  canPlan: boolean;
}

export function TimelineRow({ day, entry, phase, canPlan }: Props) {
  const styles = useStyles();
  const isCompact = useCompactLayout();
  const color = TIME_COLORS[phase];
  const start = Number(entry.start);
  const startDate = dateIn(start, entry.timeZone);

  const startTime = (
    <View style={isCompact ? styles.inlineTime : styles.timeColumn}>
      {phase === 'current' && <Icon name="arrow-right-bold" color="primary" />}
      {startDate !== day.date && (
        <Text variant="small" color={color}>
          {formatDateHeading(startDate, 'weekdayShort')}
        </Text>
      )}
      <Text weight="bold" color={color}>
        {clockTimeIn(start, entry.timeZone)}
      </Text>
    </View>
  );
  const companion = entry.companion && !entry.cancelled && (
    <View style={styles.companion}>
      <Avatar person={entry.companion} size={40} />
    </View>
  );

  return (
    <View style={styles.row}>
      {!isCompact && startTime}
      <View style={styles.fill}>
        <EntryCard
          day={day}
          entry={entry}
          phase={phase}
          overline={isCompact && startTime}
          subtitle={getEntrySubtitle(entry)}
          trailing={canPlan ? <EntryActionsButton entry={entry} /> : companion}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ totalTextScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  timeColumn: { minWidth: 50 * totalTextScale },
  inlineTime: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  companion: { paddingRight: space.sm },
}));
