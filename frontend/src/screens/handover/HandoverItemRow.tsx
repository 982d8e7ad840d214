import type { PlanChange } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow';
import { joinDetails } from '../../utils/joinText';
import { getChangeTitle, listChangeDetails } from '../myDay/model/planChanges';
import { LinkRow } from '../overview/task/LinkRow';
import { TaskLinkRow } from '../overview/task/TaskLinkRow';
import type { HandoverItem } from './handoverSections';
import { NoteRow } from './NoteRow';

interface PlanChangeProps {
  change: PlanChange;
  citizenName?: string;
  today: string;
  timeZone: string;
}

function PlanChangeRow({ change, citizenName, today, timeZone }: PlanChangeProps) {
  const navigation = useNavigation();
  const state = change.after ?? change.before;
  if (!state) return null;
  const details = listChangeDetails(change, { today, timeZone, dateStyle: 'short' });
  return (
    <LinkRow
      picture={state.picture}
      title={getChangeTitle(change)}
      citizenName={citizenName}
      onPress={() => navigation.navigate('CitizenDay', { userId: change.citizenId, date: state.date })}
      summary={{
        text: joinDetails(details.map(({ before, after }) => (before ? `${before} → ${after}` : after))),
      }}
    />
  );
}

export const HandoverItemRow = memo(function HandoverItemRow({
  item,
  timeZone,
}: {
  item: HandoverItem;
  timeZone: string;
}) {
  // Subscribes the memoised row to language changes.
  useTranslation();
  const today = useToday(timeZone);
  if (item.kind === 'note')
    return <NoteRow note={item.note} authorPhotoPath={item.authorPhotoPath} timeZone={timeZone} />;
  if (item.kind === 'planChange')
    return (
      <PlanChangeRow change={item.change} citizenName={item.citizenName} today={today} timeZone={timeZone} />
    );
  return <TaskLinkRow task={item.task} event={item.event} listDate={today} />;
});
