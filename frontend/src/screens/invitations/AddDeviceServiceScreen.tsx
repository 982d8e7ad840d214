import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/form/CodeField';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { FormScreen } from '../../layouts/FormScreen';

export function AddDeviceServiceScreen() {
  const { t } = useTranslation();
  const form = useApiForm({
    defaults: { code: '' },
    async save(values, sendRequest) {
      await sendRequest(api.devices.addService, values);
      showToast({ tone: 'success', text: t('devices.serviceAdded') });
    },
  });

  return (
    <FormScreen title={t('devices.addServiceTitle')} form={form} saveLabel={t('common.add')}>
      <Text color="secondary">{t('devices.addServiceHint')}</Text>
      <CodeField form={form} name="code" />
    </FormScreen>
  );
}
