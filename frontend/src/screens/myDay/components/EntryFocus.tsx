import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/metrics';
import { joinSentences } from '../../../utils/joinText';
import type { DayEntry } from '../model/dayEntries';
import { formatCompanion, formatEntryTime } from '../model/entryText';
import { getEntrySpeech } from '../model/speechText';
import { EntryChips } from './EntryChips';
import { FocusCard } from './FocusCard';
import { EntryPicture } from './MarkedPicture';

const DETAIL_ICON_SIZE = 40;

function DetailRow({ leading, text }: { leading: ReactNode; text: string }) {
  return (
    <View style={styles.detailRow}>
      {leading}
      <Text weight="semibold" style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  entry: DayEntry;
  countdown?: ReactNode;
  /** Replaces the entry's own speech text. */
  speech?: string;
}

/** An entry with a large picture, its time, companion, place and note. */
export function EntryFocus({ entry, countdown, speech }: Props) {
  const { companion, place } = entry;
  const note = entry.cancelled ? entry.cancelReason : entry.note;
  return (
    <FocusCard
      renderPicture={(size) => <EntryPicture entry={entry} size={size} />}
      title={entry.title}
      struck={entry.cancelled}
      speech={speech ?? joinSentences([getEntrySpeech(entry), !entry.cancelled && entry.note])}
    >
      <EntryChips entry={entry} />
      {note ? <Text center>{note}</Text> : null}
      <View style={styles.summary}>
        {countdown}
        <View style={[styles.details, styles.shrink]}>
          <DetailRow
            leading={<IconTile icon="clock-outline" size={DETAIL_ICON_SIZE} />}
            text={formatEntryTime(entry)}
          />
          {companion && (
            <DetailRow
              leading={<Avatar person={companion} size={DETAIL_ICON_SIZE} />}
              text={formatCompanion(companion)}
            />
          )}
          {place ? (
            <DetailRow
              leading={<IconTile icon="map-marker-outline" tone="sky" size={DETAIL_ICON_SIZE} />}
              text={place}
            />
          ) : null}
        </View>
      </View>
    </FocusCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    marginTop: space.xs,
  },
  details: { gap: space.sm },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
