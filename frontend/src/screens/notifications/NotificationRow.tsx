import type { AppNotification, ChangeKind, NotificationKind } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import type { Tone } from '../../theme/colors';
import { ChangePicture } from '../myDay/components/ChangePicture';
import { formatNotification } from './formatNotification';

const SYMBOL_SIZE = 48;
const KIND_ICONS: Record<Exclude<NotificationKind, 'planChanged'>, { icon: IconName; tone: Tone }> = {
  taskAssigned: { icon: 'clipboard-check-outline', tone: 'lilac' },
  activityDeleted: { icon: 'calendar-remove', tone: 'amber' },
  bookingCancelled: { icon: 'calendar-remove', tone: 'amber' },
  message: { icon: 'forum', tone: 'pink' },
  missedCall: { icon: 'phone-missed', tone: 'error' },
  devicePaired: { icon: 'cellphone-link', tone: 'sky' },
  deviceSignedOut: { icon: 'cellphone-link-off', tone: 'sky' },
};

function NotificationSymbol({ notification: { kind, params } }: { notification: AppNotification }) {
  if (kind !== 'planChanged') return <IconTile {...KIND_ICONS[kind]} size={SYMBOL_SIZE} />;
  return (
    <ChangePicture kind={params.change as ChangeKind} picture={String(params.picture)} size={SYMBOL_SIZE} />
  );
}

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: AppNotification;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { serviceId, createdAt, readAt } = notification;
  const formatTimestamp = useTimestampFormatter(serviceId);
  const { title, body } = formatNotification(notification);
  const isUnread = readAt === null;
  const timestamp = formatTimestamp(createdAt);
  const caption = isUnread ? `${t('notifications.unread')} · ${timestamp}` : timestamp;

  return (
    <Card padded={false} highlighted={isUnread}>
      <ListRow
        leading={<NotificationSymbol notification={notification} />}
        title={title}
        label={`${title}, ${body}, ${caption}`}
        onPress={onPress}
        subtitle={
          <>
            <Text variant="small" color="secondary">
              {body}
            </Text>
            <Text
              variant="caption"
              color={isUnread ? 'primary' : 'hint'}
              weight={isUnread ? 'bold' : undefined}
            >
              {caption}
            </Text>
          </>
        }
      />
    </Card>
  );
}
