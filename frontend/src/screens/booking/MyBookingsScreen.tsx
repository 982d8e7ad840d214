import { api, type OwnBooking } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Picture } from '../../components/Picture';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { formatDateHeading } from '../../utils/dateLabels';
import { formatTimeRange } from '../../utils/timeRangeText';
import { ItemSummary } from '../dayTools/ItemSummary';
import { useCancelBooking } from './useCancelBooking';

function BookingCard({ booking, hasStarted }: { booking: OwnBooking; hasStarted: boolean }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const { name, picture } = booking.resource;
  const { timeZone } = useMembership(booking.serviceId);
  const { cancelBooking, isCancelling } = useCancelBooking(name, timeZone);
  const details = [formatDateHeading(booking.date, 'long'), formatTimeRange(booking, timeZone)];
  return (
    <Card style={styles.card}>
      <ItemSummary image={<Picture picture={picture} />} title={name} details={details}>
        {hasStarted && <Chip tone="success" icon="clock-outline" label={t('booking.started')} />}
      </ItemSummary>
      {!hasStarted && (
        <Button
          kind="outline"
          icon="close"
          label={t('booking.cancel')}
          accessibilityLabel={[t('booking.cancel'), name, ...details].join(', ')}
          busy={isCancelling}
          disabled={offline}
          onPress={() => cancelBooking(booking)}
        />
      )}
    </Card>
  );
}

export function MyBookingsScreen({ route }: RouteProps<'MyBookings'>) {
  const { t } = useTranslation();
  const now = useNow();
  const { serviceId, serviceName } = useMembership(route.params.serviceId);
  const query = usePagedQuery(api.bookings.listOwn, { serviceId });
  return (
    <ListScreen
      title={t('booking.myBookings')}
      subtitle={serviceName}
      query={query}
      skeleton="cards"
      items={query.data?.filter(({ endsAt }) => Date.parse(endsAt) > now)}
      renderItem={(booking) => (
        <BookingCard booking={booking} hasStarted={Date.parse(booking.startsAt) <= now} />
      )}
      empty={{
        icon: 'calendar-blank-outline',
        title: t('booking.noBookings'),
        hint: t('booking.noBookingsHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
