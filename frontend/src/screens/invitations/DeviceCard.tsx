import { api, dateIn, type PairedDevice } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { dateText } from '../../utils/dateText';

interface Props {
  device: PairedDevice;
  serviceId: string;
  canRemove: boolean;
}

export function DeviceCard({ device, serviceId, canRemove }: Props) {
  const { t, i18n } = useTranslation();
  const confirmDestructive = useConfirmDestructive();
  const offline = useOffline();
  const { timeZone } = useMembership(serviceId);
  const remove = useApiMutation(api.devices.remove);
  const deviceName = device.deviceName ?? t('devices.unnamed');
  const date = dateText(dateIn(device.pairedAt, timeZone), 'numeric', i18n.language);

  async function removeDevice(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('devices.removeTitle', { deviceName }),
      message: t('devices.removeMessage'),
      confirmLabel: t('devices.remove'),
    });
    if (isConfirmed) await remove.mutate({ id: device.id, serviceId });
  }

  return (
    <Card padded={false}>
      <ListRow
        icon="tablet-cellphone"
        title={deviceName}
        subtitle={t('devices.pairedBy', { name: device.pairedByName, date })}
        trailing={
          canRemove && (
            <IconButton
              icon="delete-outline"
              label={t('devices.removeLabel', { deviceName })}
              disabled={offline || remove.isPending}
              onPress={removeDevice}
            />
          )
        }
      />
    </Card>
  );
}
