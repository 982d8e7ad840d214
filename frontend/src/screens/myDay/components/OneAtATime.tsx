import { MINUTE_MS, type MyDay } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { space } from '../../../theme/metrics';
import { useNowAndNext } from '../hooks/useNowAndNext';
import { useOpenEntry } from '../hooks/useOpenEntry';
import { isTaskEntry, type DayEntry } from '../model/dayEntries';
import { getNextTitle, getNowSubtitle } from '../model/entryText';
import { FREE_TIME_PICTURE, listPendingTasks } from '../model/schedule';
import { getNowAndNextSpeech } from '../model/speechText';
import { CountdownRing } from './CountdownRing';
import { EntryFocus } from './EntryFocus';
import { FocusCard } from './FocusCard';
import { EntryPicture, MarkedPicture } from './MarkedPicture';
import { NextRow } from './NextRow';
import { TaskFocus } from './TaskFocus';

/** A task stays on screen this long after a tick, so that the tick can be undone. */
const PIN_DURATION_MS = 2 * MINUTE_MS;

/** Shows only the current entry. Free time is filled with the pending tasks. */
export function OneAtATime({ day, entries }: { day: MyDay; entries: DayEntry[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const openEntry = useOpenEntry(day.userId);
  const nowAndNext = useNowAndNext(day, now);
  const [pin, setPin] = useState<{ taskId: string; expiresAt: number } | null>(null);
  const [postponeCount, setPostponeCount] = useState(0);

  const { current, countdown } = nowAndNext;
  const pendingTasks = listPendingTasks(entries, day.date, now);
  const pinnedEntry = entries.find(({ id }) => id === pin?.taskId && now < pin.expiresAt);
  const entry = pinnedEntry ?? current?.entry ?? pendingTasks[postponeCount % pendingTasks.length];
  const isCurrentHidden = current !== undefined && current.entry.id !== entry?.id;
  const { next, nextDate } = isCurrentHidden ? { next: current, nextDate: day.date } : nowAndNext;

  function postponeTask(): void {
    setPin(null);
    setPostponeCount(postponeCount + 1);
  }

  const nextCard = next && (
    <Card
      padded={false}
      label={`${t('myDay.next')}: ${getNextTitle(next, now)}`}
      onPress={() => openEntry(next.entry, nextDate)}
      style={styles.nextCard}
    >
      <NextRow
        overline={t('myDay.next')}
        picture={<EntryPicture entry={next.entry} />}
        title={getNextTitle(next, now)}
      />
    </Card>
  );

  if (entry && isTaskEntry(entry)) {
    return (
      <>
        <TaskFocus
          entry={entry}
          onTick={() => setPin({ taskId: entry.id, expiresAt: now + PIN_DURATION_MS })}
          onContinue={() => setPin(null)}
          footer={nextCard}
        />
        {!current && entry.task.status === 'open' && pendingTasks.length > 1 && (
          <Button kind="text" icon="skip-next" label={t('dayTasks.later')} onPress={postponeTask} />
        )}
      </>
    );
  }

  const speech = getNowAndNextSpeech(nowAndNext, now);
  const ring = countdown && <CountdownRing size="large" interval={countdown} now={now} />;
  return (
    <>
      {entry ? (
        <EntryFocus entry={entry} countdown={ring} speech={speech} />
      ) : (
        <FocusCard
          renderPicture={(size) => <MarkedPicture picture={FREE_TIME_PICTURE} size={size} />}
          title={t('myDay.freeTime')}
          speech={speech}
        >
          <Text color="secondary">
            {entries.length > 0 ? getNowSubtitle(nowAndNext) : t('myDay.emptyToday')}
          </Text>
          {ring}
        </FocusCard>
      )}
      {nextCard}
    </>
  );
}

const styles = StyleSheet.create({ nextCard: { padding: space.md } });
