import { api } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { AssignedStaffField } from './AssignedStaffField';
import { DepartmentsField } from './DepartmentsField';

export function CitizenFormScreen({ route }: RouteProps<'CitizenForm'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const { serviceName } = useMembership(serviceId);
  const [id] = useState(createId);
  const form = useApiForm({
    defaults: { displayName: '', departmentIds: [] as string[], assignedStaffIds: [] as string[] },
    async save(values, sendRequest) {
      await sendRequest(api.members.createCitizen, { id, serviceId, ...values });
      showToast({ tone: 'success', text: t('admin.citizenCreated', { name: values.displayName.trim() }) });
    },
  });

  return (
    <FormScreen title={t('admin.citizenWithoutEmail')} subtitle={serviceName} form={form}>
      <TextField
        form={form}
        name="displayName"
        label={t('profiles.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DepartmentsField form={form} name="departmentIds" serviceId={serviceId} />
      <AssignedStaffField form={form} name="assignedStaffIds" serviceId={serviceId} />
      <Notice tone="sky" text={t('admin.pairingHint')} />
    </FormScreen>
  );
}
