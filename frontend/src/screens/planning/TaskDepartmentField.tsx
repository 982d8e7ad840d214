import { useTranslation } from 'react-i18next';
import { useField } from '../../components/form/useField';
import { useSuggestedValue } from '../../components/form/useSuggestedValue';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import type { ApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useServices';
import type { TaskValues } from './taskValues';
import { useDefaultDepartmentId } from './useDefaultDepartmentId';

interface Props {
  form: ApiForm<TaskValues>;
  serviceId: string;
  /** The department follows this citizen's until the user selects another one. */
  citizenId: string | null;
}

export function TaskDepartmentField({ form, serviceId, citizenId }: Props) {
  const { t } = useTranslation();
  const { departments } = useMembership(serviceId);
  const { input } = useField<TaskValues, string | null>({ form, name: 'departmentId' });
  const defaultDepartmentId = useDefaultDepartmentId(serviceId, citizenId);
  useSuggestedValue(input.value, defaultDepartmentId, input.onChange);
  if (departments.length === 0) return null;
  const options = [
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('common.wholeService') },
  ];
  return <ChoiceChips {...input} label={t('taskForm.department')} options={options} />;
}
