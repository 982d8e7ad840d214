import { api, LONG_CODE_DAYS } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/form/fields';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';

export function SendJoinCodeScreen({ route }: RouteProps<'SendJoinCode'>) {
  const { serviceId, citizenId, citizenName } = route.params;
  const { t } = useTranslation();
  const form = useApiForm({
    defaults: { email: '' },
    async save({ email }, sendRequest) {
      await sendRequest(api.invitations.sendJoinCode, { serviceId, citizenId, email });
      showToast({ tone: 'success', text: t('devices.codeSent', { email }) });
    },
  });

  return (
    <FormScreen title={t('joinCodes.send')} subtitle={citizenName} form={form} saveLabel={t('auth.sendCode')}>
      <Text color="secondary">{t('joinCodes.sendHint', { name: citizenName })}</Text>
      <EmailField
        form={form}
        name="email"
        label={t('joinCodes.email')}
        hint={t('joinCodes.emailHint', { days: LONG_CODE_DAYS })}
        autoComplete="off"
      />
    </FormScreen>
  );
}
