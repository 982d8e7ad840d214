import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PeopleField } from '../../components/form/peopleFields';
import type { FieldBinding } from '../../components/form/useField';

export function AssignedStaffField<Values extends FieldValues>(
  props: FieldBinding<Values, string[]> & { serviceId: string },
) {
  const { t } = useTranslation();
  return (
    <PeopleField
      {...props}
      roles={['staff']}
      label={t('profiles.assignedStaff')}
      hint={t('admin.assignedStaffHint')}
    />
  );
}
