import { api, type Slot } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useCramped } from '../../hooks/useCramped';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import { QueryFallback } from '../../layouts/QueryFallback';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { DateTabs } from '../dayTools/DateTabs';
import { useDateSelection } from '../dayTools/useDateSelection';
import { ResourceCard } from './ResourceCard';
import { SlotButton } from './SlotButton';

/** The screen width, at normal text size, at which two time ranges fit side by side. */
const TWO_COLUMN_MIN_WIDTH = 310;

/** A free slot is listed until it starts, and a booked one until it ends. */
function isSlotListed({ taken, startsAt, endsAt }: Slot, now: number): boolean {
  return now < Date.parse(taken ? endsAt : startsAt);
}

export function SlotsScreen({ route }: RouteProps<'Slots'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const now = useNow();
  const columnCount = useCramped(TWO_COLUMN_MIN_WIDTH) ? 1 : 2;
  const { resourceId: id, serviceId } = route.params;
  const { timeZone, role } = useMembership(serviceId);
  const selection = useDateSelection(timeZone);
  const resourceQuery = useApiQuery(api.resources.get, { id });
  const slotsQuery = useApiQuery(api.resources.listSlots, { id, date: selection.date });
  const resource = resourceQuery.data;
  const title = t('booking.chooseTime');

  if (!resource) {
    return (
      <ScrollScreen title={title}>
        <QueryFallback query={resourceQuery} skeleton="tiles" />
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      title={title}
      actions={
        role === 'staff' && (
          <EditDeleteMenu
            id={id}
            title={resource.name}
            deleteEndpoint={api.resources.remove}
            deleteMessage={t('booking.deleteMessage')}
            onEdit={() => navigation.navigate('EditResource', { id })}
            onDeleted={closeScreen}
          />
        )
      }
      header={
        <>
          <ResourceCard resource={resource} />
          <DateTabs {...selection} />
        </>
      }
      query={slotsQuery}
      skeleton="tiles"
      columns={columnCount}
      items={slotsQuery.data?.items
        .filter((slot) => isSlotListed(slot, now))
        .map((slot) => ({ ...slot, id: slot.startsAt }))}
      renderItem={(slot) => <SlotButton slot={slot} resource={resource} />}
      empty={{ icon: 'clock-outline', title: t('booking.noSlots'), hint: t('booking.noSlotsHint') }}
    />
  );
}
