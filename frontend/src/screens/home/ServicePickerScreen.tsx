import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useMe } from '../../contexts/me';
import { useSelectedServices } from '../../hooks/useServices';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import { useAppDispatch } from '../../store';
import { ALL_SERVICES, serviceSelected } from '../../store/service';
import { joinDetails } from '../../utils/joinText';

export function ServicePickerScreen() {
  const { t } = useTranslation();
  const { user, memberships } = useMe();
  const { selected, isAllSelected, canSelectAll } = useSelectedServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function selectService(selection: string): void {
    if (navigation.canGoBack()) navigation.goBack();
    dispatch(serviceSelected(selection));
  }

  return (
    <ScrollScreen closeIcon title={t('servicePicker.title')} subtitle={user.displayName}>
      {canSelectAll && (
        <RowGroup>
          <ListRow
            icon="view-grid"
            tone="sky"
            title={t('servicePicker.all')}
            subtitle={t('servicePicker.allHint')}
            selected={isAllSelected}
            onPress={() => selectService(ALL_SERVICES)}
          />
        </RowGroup>
      )}
      <RowGroup>
        {memberships.map((membership) => {
          const { serviceId, serviceName, role, departments, departmentIds } = membership;
          const ownDepartments = departments.filter(({ id }) => departmentIds.includes(id));
          const names = (ownDepartments.length > 0 ? ownDepartments : departments)
            .map(({ name }) => name)
            .join(', ');
          return (
            <ListRow
              key={serviceId}
              icon="home-heart"
              title={serviceName}
              subtitle={joinDetails([t(`role.${role}`), names])}
              selected={!isAllSelected && selected.includes(membership)}
              onPress={() => selectService(serviceId)}
            />
          );
        })}
      </RowGroup>
    </ScrollScreen>
  );
}
