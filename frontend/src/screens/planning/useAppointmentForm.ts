import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { useConfirmLongTimeSpan } from '../../components/form/useConfirmLongTimeSpan';
import { showToast } from '../../components/Toasts';
import { useApiForm, type ApiForm } from '../../hooks/useApiForm';
import type { SendRequest } from '../../hooks/useApiMutation';
import { validateInput } from '../../services/api/ApiError';
import { toAppointmentValues, type AppointmentDraft, type AppointmentValues } from './appointmentValues';
import { toPlanForm } from './planValues';
import { toRepeatInput } from './repeatValues';
import { useConfirmEditScope } from './useConfirmEditScope';

/** Input is validated before any dialog opens, so the user is never asked about an invalid appointment. */
export function useAppointmentForm(appointment: AppointmentDraft): ApiForm<AppointmentValues> {
  const { t } = useTranslation();
  const confirmLongTimeSpan = useConfirmLongTimeSpan();
  const form = useApiForm({
    defaults: toAppointmentValues(appointment),
    save: appointment.version === undefined ? createAppointment : updateAppointment,
  });
  const confirmEditScope = useConfirmEditScope(toPlanForm(form));

  async function createAppointment(values: AppointmentValues, sendRequest: SendRequest): Promise<boolean> {
    const input = { ...values, serviceId: appointment.serviceId, repeat: toRepeatInput(values) };
    const { title } = validateInput(api.appointments.create, input);
    if (!(await confirmLongTimeSpan(values))) return false;
    await sendRequest(api.appointments.create, input);
    showToast({ tone: 'success', text: t('planning.created', { title }) });
    return true;
  }

  async function updateAppointment(values: AppointmentValues, sendRequest: SendRequest): Promise<boolean> {
    const { title } = validateInput(api.appointments.update, { ...values, repeat: toRepeatInput(values) });
    if (!(await confirmLongTimeSpan(values))) return false;
    const scopeInput = await confirmEditScope();
    if (!scopeInput) return false;
    await sendRequest(api.appointments.update, { ...values, ...scopeInput });
    showToast({ tone: 'success', text: t('planning.updated', { title }) });
    return true;
  }

  return form;
}
