import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { EditLoader } from '../../layouts/EditLoader';
import type { RouteProps } from '../../navigation/routes';
import { AppointmentForm } from './AppointmentForm';
import { NewPlanLoader } from './NewPlanLoader';

function EditAppointmentScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useApiQuery(api.appointments.get, { id });
  const title = t('appointmentForm.editTitle');
  return (
    <EditLoader title={title} query={query}>
      {(appointment) => <AppointmentForm title={title} appointment={appointment} />}
    </EditLoader>
  );
}

export function AppointmentFormScreen({ route: { params } }: RouteProps<'AppointmentForm'>) {
  const { t } = useTranslation();
  if ('id' in params) return <EditAppointmentScreen id={params.id} />;
  const title = t('appointmentForm.newTitle');
  return (
    <NewPlanLoader title={title} userId={params.ownerUserId}>
      {(newItem) => <AppointmentForm title={title} appointment={{ ...params, ...newItem }} />}
    </NewPlanLoader>
  );
}
