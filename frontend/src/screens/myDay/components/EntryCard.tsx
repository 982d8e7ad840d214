import type { MyDay } from '@dagsro/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCramped } from '../../../hooks/useCramped';
import { makeStyles } from '../../../theme/makeStyles';
import { space } from '../../../theme/metrics';
import { useOpenEntry } from '../hooks/useOpenEntry';
import type { DayEntry } from '../model/dayEntries';
import type { Phase } from '../model/dayRows';
import { formatOvernightStartDay } from '../model/entryText';
import { getEntrySpeech } from '../model/speechText';
import { EntryChips } from './EntryChips';
import { EntryPicture } from './MarkedPicture';

interface Props {
  day: MyDay;
  entry: DayEntry;
  phase?: Phase;
  /** Rendered above the title. */
  overline?: ReactNode;
  subtitle: string;
  /** A control beside the card's own button. */
  trailing: ReactNode;
}

/** The list card of a timeline entry or a task. Pressing it opens the entry. */
export function EntryCard({ day, entry, phase = 'upcoming', overline, subtitle, trailing }: Props) {
  const styles = useStyles();
  const isCramped = useCramped();
  const openEntry = useOpenEntry(day.userId);
  const isPast = phase === 'past';
  return (
    <Card padded={false} style={[styles.card, styles[phase]]}>
      <Touchable
        label={[getEntrySpeech(entry), formatOvernightStartDay(entry)].filter(Boolean).join(' ')}
        onPress={() => openEntry(entry, day.date)}
        style={[styles.button, isCramped ? styles.stack : styles.row]}
      >
        <EntryPicture entry={entry} dimmed={isPast} />
        <View style={isCramped ? styles.stretch : styles.fill}>
          {overline}
          <Text variant="subheading" color={isPast ? 'secondary' : 'text'} struck={entry.cancelled}>
            {entry.title}
          </Text>
          <EntryChips entry={entry} changes={day.changes} />
          <Aside numberOfLines={3}>{subtitle}</Aside>
        </View>
      </Touchable>
      <View style={isCramped && styles.corner}>{trailing}</View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 2 },
  past: { borderColor: colors.inset, backgroundColor: colors.inset, boxShadow: 'none' },
  current: { borderColor: colors.accent },
  upcoming: { borderColor: colors.card },
  button: { flex: 1, padding: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { alignItems: 'flex-start', gap: space.xs },
  fill: { flex: 1 },
  stretch: { alignSelf: 'stretch' },
  corner: { position: 'absolute', top: space.lg, right: 0 },
}));
