import { api, type GroupDetail } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { PeopleField } from '../../components/form/peopleFields';
import { useMe } from '../../contexts/me';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';

function GroupForm({ serviceId, group }: { serviceId: string; group?: GroupDetail }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { serviceName } = useMembership(serviceId);
  const [newId] = useState(createId);
  const form = useApiForm({
    defaults: {
      name: group?.name ?? '',
      memberIds: group?.members.map(({ id }) => id) ?? [user.id],
      version: group?.version ?? 0,
    },
    save: (values, sendRequest) =>
      group
        ? sendRequest(api.groups.update, { ...values, id: group.id })
        : sendRequest(api.groups.create, { ...values, id: newId, serviceId }),
  });

  return (
    <FormScreen title={t(group ? 'groups.edit' : 'groups.new')} subtitle={serviceName} form={form}>
      <TextField form={form} name="name" label={t('groups.name')} />
      <PeopleField
        form={form}
        name="memberIds"
        label={t('groups.members')}
        hint={t('groups.membersHint')}
        serviceId={serviceId}
        roles={['citizen', 'staff']}
      />
    </FormScreen>
  );
}

export function NewGroupScreen({ route }: RouteProps<'NewGroup'>) {
  return <GroupForm serviceId={route.params.serviceId} />;
}

export function EditGroupScreen({ route }: RouteProps<'EditGroup'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.groups.get, { id: route.params.groupId });
  return (
    <EditLoader title={t('groups.edit')} query={query}>
      {(group) => <GroupForm serviceId={group.serviceId} group={group} />}
    </EditLoader>
  );
}
