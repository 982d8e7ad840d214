import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toasts';
import { useMe } from '../../contexts/me';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { formatTimeRange } from '../../utils/timeRangeText';

interface CancellableBooking {
  id: string;
  userId: string;
  startsAt: string;
  endsAt: string;
}

/** `cancelBooking` asks for confirmation before it sends the request. */
export function useCancelBooking(resourceName: string, timeZone: string) {
  const { t } = useTranslation();
  const confirmDestructive = useConfirmDestructive();
  const { user } = useMe();
  const { mutate, isPending } = useApiMutation(api.bookings.cancel);

  async function cancelBooking(booking: CancellableBooking): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('booking.cancelTitle', { name: resourceName, time: formatTimeRange(booking, timeZone) }),
      message: t(booking.userId === user.id ? 'booking.cancelOwnMessage' : 'booking.cancelOtherMessage'),
      confirmLabel: t('booking.cancel'),
      dismissLabel: t('booking.keep'),
    });
    if (isConfirmed && (await mutate({ id: booking.id })))
      showToast({ tone: 'success', text: t('booking.cancelled') });
  }

  return { cancelBooking, isCancelling: isPending };
}
