import type { TaskEvent } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Aside } from '../../../components/Aside';
import { Text } from '../../../components/Text';
import { useInstantText } from '../useInstantText';

/** The note, actor and time of `event`. */
export function EventByline({ event, timeZone }: { event: TaskEvent; timeZone: string }) {
  const { t } = useTranslation();
  const formatInstant = useInstantText(timeZone);
  return (
    <>
      {event.detail.note ? <Text variant="small">{event.detail.note}</Text> : null}
      <Aside>{`${event.actorName ?? t('staffTask.system')} ${formatInstant(event.createdAt)}`}</Aside>
    </>
  );
}
