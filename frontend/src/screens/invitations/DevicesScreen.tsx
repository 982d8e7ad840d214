import { api, SHORT_CODE_MINUTES } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/Toasts';
import { useMe } from '../../contexts/me';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { DeviceCard } from './DeviceCard';

export function DevicesScreen({ route }: RouteProps<'Devices'>) {
  const { serviceId, citizenId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { email } = useMe().user;
  const { isAdmin } = useMembership(serviceId);
  const query = useApiQuery(api.devices.list, { serviceId, citizenId });
  const sendCode = useApiMutation(api.devices.sendSignInCode);
  const { items, citizenName = '', hasPassword = false, canManage = false } = query.data ?? {};
  const canPair = canManage && !hasPassword;

  async function requestSignInCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.pair'),
      message: t('devices.pairMessage', { email, minutes: SHORT_CODE_MINUTES }),
      choices: [{ value: true, label: t('auth.sendCode') }],
    });
    if (isConfirmed && (await sendCode.mutate({ serviceId, citizenId }))) {
      showToast({ tone: 'success', text: t('devices.codeSent', { email }) });
    }
  }

  function getEmptyHint(): string {
    if (hasPassword) return t('devices.hasPassword', { name: citizenName });
    return canManage ? t('devices.emptyHint', { name: citizenName }) : t('devices.cannotManage');
  }

  return (
    <ListScreen
      title={t('devices.title')}
      subtitle={citizenName}
      query={query}
      items={items}
      renderItem={(device) => <DeviceCard device={device} serviceId={serviceId} canRemove={canManage} />}
      header={
        canPair &&
        isAdmin && (
          <RowGroup>
            <ListRow
              icon="account-arrow-right-outline"
              tone="sky"
              title={t('joinCodes.send')}
              subtitle={t('joinCodes.sendSubtitle')}
              onPress={() => navigation.navigate('SendJoinCode', { serviceId, citizenId, citizenName })}
            />
          </RowGroup>
        )
      }
      empty={{ icon: 'tablet-cellphone', title: t('devices.empty'), hint: getEmptyHint() }}
      create={canPair && { label: t('devices.pair'), onPress: requestSignInCode }}
    />
  );
}
