import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/form/CodeField';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';

export function AcceptJoinCodeScreen({ route }: RouteProps<'AcceptJoinCode'>) {
  const { t } = useTranslation();
  const { serviceId, serviceName } = useMembership(route.params.serviceId);
  const form = useApiForm({
    defaults: { code: '' },
    async save({ code }, sendRequest) {
      const { citizenName } = await sendRequest(api.invitations.acceptJoinCode, { serviceId, code });
      showToast({ tone: 'success', text: t('joinCodes.accepted', { name: citizenName, serviceName }) });
    },
  });

  return (
    <FormScreen
      title={t('joinCodes.acceptTitle')}
      subtitle={serviceName}
      form={form}
      saveLabel={t('common.add')}
    >
      <Text color="secondary">{t('joinCodes.acceptHint')}</Text>
      <CodeField form={form} name="code" />
    </FormScreen>
  );
}
