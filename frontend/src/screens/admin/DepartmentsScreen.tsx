import { api, type Department } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useMeQuery } from '../../hooks/useMeQuery';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';

export function DepartmentsScreen({ route }: RouteProps<'Departments'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDestructive = useConfirmDestructive();
  const offline = useOffline();
  const meQuery = useMeQuery();
  const { serviceName, departments } = useMembership(serviceId);
  const removeDepartment = useApiMutation(api.services.removeDepartment);
  const [selected, setSelected] = useState<Department | null>(null);

  async function confirmDelete({ id, name }: Department): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('admin.deleteDepartmentTitle', { name }),
      message: t('admin.deleteDepartmentMessage'),
      confirmLabel: t('admin.deleteDepartment'),
    });
    if (isConfirmed) await removeDepartment.mutate({ id });
  }

  return (
    <>
      <ListScreen
        title={t('admin.departments')}
        subtitle={serviceName}
        query={meQuery}
        items={departments}
        empty={{ icon: 'home-group', title: t('admin.noDepartments'), hint: t('admin.noDepartmentsHint') }}
        create={{
          label: t('admin.newDepartment'),
          onPress: () => navigation.navigate('DepartmentForm', { serviceId }),
        }}
        renderItem={(department) => (
          <Card padded={false}>
            <ListRow
              icon="home-group"
              tone="sky"
              title={department.name}
              onPress={() => setSelected(department)}
            />
          </Card>
        )}
      />
      {selected && (
        <ActionSheet
          visible
          title={selected.name}
          onClose={() => setSelected(null)}
          actions={[
            {
              label: t('admin.rename'),
              icon: 'pencil-outline',
              disabled: offline,
              onPress: () => navigation.navigate('DepartmentForm', { serviceId, id: selected.id }),
            },
            {
              label: t('common.delete'),
              icon: 'delete-outline',
              danger: true,
              disabled: offline,
              onPress: () => void confirmDelete(selected),
            },
          ]}
        />
      )}
    </>
  );
}
