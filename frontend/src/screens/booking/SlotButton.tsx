import { api, type Resource, type Slot } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { Touchable } from '../../components/Touchable';
import { useMe } from '../../contexts/me';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';
import { createId } from '../../utils/createId';
import { formatTimeRange } from '../../utils/timeRangeText';
import { useCancelBooking } from './useCancelBooking';

const STATUS_CHIPS = {
  free: { tone: 'sky', icon: 'plus' },
  own: { tone: 'success', icon: 'check-bold' },
  taken: { tone: 'neutral', icon: 'lock' },
} as const;

function getSlotStatus({ taken, booking }: Slot, userId: string): keyof typeof STATUS_CHIPS {
  if (!taken) return 'free';
  return booking?.userId === userId ? 'own' : 'taken';
}

/** A tap offers to cancel a booking that the user can see. Otherwise it requests the slot. */
export function SlotButton({ slot, resource }: { slot: Slot; resource: Resource }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useOffline();
  const { timeZone } = useMembership(resource.serviceId);
  const { mutate: createBooking, isPending: isBooking } = useApiMutation(api.bookings.create);
  const { cancelBooking, isCancelling } = useCancelBooking(resource.name, timeZone);
  const status = getSlotStatus(slot, useMe().user.id);
  const timeText = formatTimeRange(slot, timeZone);
  const statusText = t(`booking.slotStatus.${status}`);

  const details: string[] = [];
  if (status === 'taken' && slot.booking?.displayName) details.push(slot.booking.displayName);
  // A booking keeps its times when the resource's slot length changes.
  const bookedTimeText = formatTimeRange(slot.booking ?? slot, timeZone);
  if (bookedTimeText !== timeText) details.push(t('booking.bookedTime', { time: bookedTimeText }));

  async function bookSlot(): Promise<void> {
    const booking = await createBooking({ id: createId(), resourceId: resource.id, startsAt: slot.startsAt });
    if (booking)
      showToast({ tone: 'success', text: t('booking.booked', { name: resource.name, time: timeText }) });
  }

  return (
    <Touchable
      label={[timeText, statusText, ...details].join(', ')}
      disabled={offline || isBooking || isCancelling}
      onPress={() => (slot.booking ? cancelBooking(slot.booking) : bookSlot())}
      style={[styles.slot, styles[status]]}
    >
      <Text variant="subheading" color={status === 'taken' ? 'secondary' : 'text'}>
        {timeText}
      </Text>
      <Chip {...STATUS_CHIPS[status]} label={statusText} />
      {details.map((detail) => (
        <Text key={detail} variant="small" color="secondary">
          {detail}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, cardShadow }) => ({
  slot: { flexGrow: 1, gap: space.xs, padding: space.md, borderWidth: 2, borderRadius: radius.card },
  free: { borderColor: colors.card, backgroundColor: colors.card, ...cardShadow },
  own: { borderColor: colors.tones.success.ink, backgroundColor: colors.card },
  taken: { borderColor: colors.divider, backgroundColor: colors.inset },
}));
