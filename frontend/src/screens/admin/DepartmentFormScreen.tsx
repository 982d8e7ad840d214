import { api } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';

export function DepartmentFormScreen({ route }: RouteProps<'DepartmentForm'>) {
  const { serviceId, id } = route.params;
  const { t } = useTranslation();
  const [newId] = useState(createId);
  const { serviceName, departments } = useMembership(serviceId);
  const department = departments.find((item) => item.id === id);
  const form = useApiForm({
    defaults: { name: department?.name ?? '' },
    save: ({ name }, sendRequest) =>
      id
        ? sendRequest(api.services.renameDepartment, { id, name })
        : sendRequest(api.services.createDepartment, { id: newId, serviceId, name }),
  });

  return (
    <FormScreen
      title={t(id ? 'admin.renameDepartment' : 'admin.newDepartment')}
      subtitle={serviceName}
      form={form}
    >
      <TextField
        form={form}
        name="name"
        label={t('profiles.name')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
