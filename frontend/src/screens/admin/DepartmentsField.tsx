import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiChoiceField } from '../../components/form/fields';
import type { FieldBinding } from '../../components/form/useField';
import { useMembership } from '../../hooks/useServices';

/** Renders nothing for a service without departments. */
export function DepartmentsField<Values extends FieldValues>({
  serviceId,
  ...binding
}: FieldBinding<Values, string[]> & { serviceId: string }) {
  const { t } = useTranslation();
  const { departments } = useMembership(serviceId);
  if (departments.length === 0) return null;
  return (
    <MultiChoiceField<Values, string>
      {...binding}
      label={t('admin.departments')}
      options={departments.map(({ id, name }) => ({ value: id, label: name, icon: 'plus' }))}
    />
  );
}
