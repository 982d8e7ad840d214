import { api, type MemberDetails } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import { DateField, SwitchField, TextField } from '../../components/form/fields';
import { PeopleField } from '../../components/form/peopleFields';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { validateInput } from '../../services/api/ApiError';
import { dateText } from '../../utils/dateText';
import { AssignedStaffField } from './AssignedStaffField';
import { DepartmentsField } from './DepartmentsField';

function MemberForm({ serviceId, member }: { serviceId: string; member: MemberDetails }) {
  const { t, i18n } = useTranslation();
  const confirm = useConfirm();
  const { id: userId, displayName, role } = member;

  function confirmEndDate(endDate: string): Promise<true | null> {
    const date = dateText(endDate, 'full', i18n.language);
    return confirm({
      title: t('leaving.endDateTitle', { name: displayName }),
      message: [
        t('leaving.accessEndsAfter', { date }),
        t(`leaving.consequences.${role}`),
        t('leaving.kept'),
      ].join('\n\n'),
      choices: [{ value: true, label: t('leaving.confirmEndDate') }],
    });
  }

  const form = useApiForm({
    defaults: {
      version: member.version,
      jobTitle: member.jobTitle ?? '',
      isAdmin: member.isAdmin,
      endDate: member.endDate ?? '',
      departmentIds: member.departmentIds,
      assignedStaffIds: member.assignedStaff.map(({ id }) => id),
      linkedCitizenIds: member.citizens.map(({ id }) => id),
    },
    async save({ assignedStaffIds, linkedCitizenIds, ...values }, sendRequest) {
      const input = {
        serviceId,
        userId,
        ...values,
        assignedStaffIds: role === 'citizen' ? assignedStaffIds : undefined,
        linkedCitizenIds: role === 'relative' ? linkedCitizenIds : undefined,
      };
      validateInput(api.members.update, input);
      const hasNewEndDate = values.endDate.trim() !== '' && values.endDate !== member.endDate;
      if (hasNewEndDate && !(await confirmEndDate(values.endDate))) return false;
      return sendRequest(api.members.update, input);
    },
  });

  return (
    <FormScreen title={t('admin.editMembership')} subtitle={displayName} form={form}>
      {role === 'staff' && <TextField form={form} name="jobTitle" label={t('admin.jobTitle')} />}
      {role !== 'relative' && <DepartmentsField form={form} name="departmentIds" serviceId={serviceId} />}
      {role === 'citizen' && <AssignedStaffField form={form} name="assignedStaffIds" serviceId={serviceId} />}
      {role === 'relative' && (
        <PeopleField
          form={form}
          name="linkedCitizenIds"
          serviceId={serviceId}
          roles={['citizen']}
          label={t('profiles.relativeOf')}
          hint={t('admin.linkedCitizensHint')}
        />
      )}
      <DateField form={form} name="endDate" label={t('admin.endDate')} hint={t('admin.endDateHint')} />
      {role === 'staff' && (
        <SwitchField
          form={form}
          name="isAdmin"
          label={t('admin.administrator')}
          hint={t('admin.administratorHint')}
        />
      )}
    </FormScreen>
  );
}

export function MemberFormScreen({ route }: RouteProps<'MemberForm'>) {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('admin.editMembership')} query={useApiQuery(api.members.get, route.params)}>
      {(member) => <MemberForm serviceId={route.params.serviceId} member={member} />}
    </EditLoader>
  );
}
