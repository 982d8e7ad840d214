import type { MyDay } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { SpeakButton } from '../../../components/SpeakButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { space } from '../../../theme/metrics';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { useNowAndNext } from '../hooks/useNowAndNext';
import { useOpenEntry } from '../hooks/useOpenEntry';
import { getNextTitle, getNowSubtitle } from '../model/entryText';
import { FREE_TIME_PICTURE } from '../model/schedule';
import { getEntrySpeech, getNowAndNextSpeech } from '../model/speechText';
import { CountdownRing } from './CountdownRing';
import { EntryPicture, MarkedPicture } from './MarkedPicture';
import { NextRow, Overline } from './NextRow';

const NOW_PICTURE_SIZE = 88;

export function NowAndNextCard({ day }: { day: MyDay }) {
  const { t } = useTranslation();
  const now = useNow();
  const isCompact = useCompactLayout();
  const openEntry = useOpenEntry(day.userId);
  const nowAndNext = useNowAndNext(day, now);
  const { current, next, nextDate, countdown } = nowAndNext;

  const speakButton = (
    <SpeakButton label={t('myDay.readNowAndNext')} text={getNowAndNextSpeech(nowAndNext, now)} />
  );
  const nowStyle = [styles.fill, isCompact ? styles.stack : styles.row];
  const nowText = (
    <View style={isCompact ? styles.stretch : styles.fill}>
      <Overline text={t('myDay.now')} color="primary" />
      <Text variant="title">{current?.entry.title ?? t('myDay.freeTime')}</Text>
      <Aside>{getNowSubtitle(nowAndNext)}</Aside>
    </View>
  );

  return (
    <Card highlighted testID="now-and-next" style={styles.card}>
      <View style={styles.row}>
        {current ? (
          <Touchable
            label={`${t('myDay.now')}: ${getEntrySpeech(current.entry)}`}
            onPress={() => openEntry(current.entry, day.date)}
            style={nowStyle}
          >
            <EntryPicture entry={current.entry} size={NOW_PICTURE_SIZE} />
            {nowText}
          </Touchable>
        ) : (
          <View style={nowStyle}>
            <MarkedPicture picture={FREE_TIME_PICTURE} size={NOW_PICTURE_SIZE} />
            {nowText}
          </View>
        )}
        <View style={[styles.row, isCompact && styles.besidePicture]}>
          {countdown && <CountdownRing interval={countdown} now={now} />}
          {isCompact && speakButton}
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        {next ? (
          <Touchable
            label={`${t('myDay.next')}: ${getNextTitle(next, now)}`}
            onPress={() => openEntry(next.entry, nextDate)}
            style={styles.fill}
          >
            <NextRow
              overline={t('myDay.next')}
              picture={<EntryPicture entry={next.entry} size={56} />}
              title={getNextTitle(next, now)}
            />
          </Touchable>
        ) : (
          <View style={styles.fill}>
            <NextRow overline={t('myDay.next')} picture={null} title={t('dayWeek.empty')} />
          </View>
        )}
        {!isCompact && speakButton}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { alignItems: 'flex-start', gap: space.sm },
  fill: { flex: 1 },
  stretch: { alignSelf: 'stretch' },
  besidePicture: { position: 'absolute', top: 0, right: 0, height: NOW_PICTURE_SIZE },
});
