import { useTranslation } from 'react-i18next';
import { Aside } from '../../../components/Aside';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { Sheet } from '../../../components/Sheet';
import { useDayServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../store';
import { overviewViewChanged } from '../../../store/overviewView';
import { toggleValue } from '../../../utils/collections';
import { useOverviewView } from '../useOverviewView';

/** The department filter. It is visible while mounted. */
export function DepartmentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useDayServices('staff').filter(({ departments }) => departments.length > 0);
  const { departmentIds } = useOverviewView();
  const setDepartmentIds = (ids: string[]) => dispatch(overviewViewChanged({ departmentIds: ids }));
  return (
    <Sheet
      visible
      title={t('overview.departments')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button
            kind="text"
            label={t('overview.showAllDepartments')}
            onPress={() => {
              setDepartmentIds([]);
              onClose();
            }}
          />
        </>
      }
    >
      {services.map(({ serviceId, serviceName, departments }) => (
        <ChipGroup
          key={serviceId}
          role="checkbox"
          label={serviceName}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          isChosen={(id) => departmentIds.includes(id)}
          onPress={(id) => setDepartmentIds(toggleValue(departmentIds, id))}
        />
      ))}
      <Aside>{t('overview.departmentsHint')}</Aside>
    </Sheet>
  );
}
