import { api, LONG_CODE_DAYS, type Role } from '@dagsro/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, EmailField } from '../../components/form/fields';
import { PersonField } from '../../components/form/peopleFields';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';

const ROLE_OPTIONS: Role[] = ['relative', 'staff', 'citizen'];
const DEFAULTS: { email: string; role: Role; citizenId: string | null } = {
  email: '',
  role: 'relative',
  citizenId: null,
};

export function InvitationFormScreen({ route }: RouteProps<'InvitationForm'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const { serviceName, isAdmin } = useMembership(serviceId);
  const [id] = useState(createId);
  const form = useApiForm({
    defaults: DEFAULTS,
    async save(values, sendRequest) {
      await sendRequest(api.invitations.create, { ...values, id, serviceId });
      showToast({ tone: 'success', text: t('invitations.sent') });
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormScreen
      title={t(isAdmin ? 'invitations.new' : 'invitations.inviteRelative')}
      subtitle={serviceName}
      form={form}
      saveLabel={t('invitations.send')}
    >
      {isAdmin && (
        <ChoiceField
          form={form}
          name="role"
          label={t('invitations.role')}
          options={ROLE_OPTIONS.map((value) => ({ value, label: t(`role.${value}`) }))}
        />
      )}
      {role === 'relative' && (
        <PersonField
          form={form}
          name="citizenId"
          label={t('invitations.citizen')}
          serviceId={serviceId}
          roles={['citizen']}
        />
      )}
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        hint={t('invitations.emailHint', { days: LONG_CODE_DAYS })}
        autoComplete="off"
      />
      <Notice tone="sky" text={t(`invitations.roleHint.${role}`)} />
    </FormScreen>
  );
}
