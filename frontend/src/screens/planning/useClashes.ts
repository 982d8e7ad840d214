import { api, weekdayOf, type Clash } from '@dagsro/contract';
import { useWatch } from 'react-hook-form';
import type { ApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AppointmentDraft, AppointmentValues } from './appointmentValues';
import { toRepeatInput } from './repeatValues';

/** What the form's citizens and companion already have at its time. Empty while the input is invalid. */
export function useClashes(form: ApiForm<AppointmentValues>, appointment: AppointmentDraft): Clash[] {
  const [ownerUserId, alsoFor, companionUserId, date, startTime, endTime, repeatValues] = useWatch({
    control: form.control,
    name: ['ownerUserId', 'alsoFor', 'companionUserId', 'date', 'startTime', 'endTime', 'repeat'],
  });
  const repeat = toRepeatInput({ date, repeat: repeatValues });
  const isMovedOffRule = appointment.seriesId && repeat?.weekdays?.includes(weekdayOf(date)) === false;
  const input = {
    serviceId: appointment.serviceId,
    exceptId: appointment.id,
    userIds: [ownerUserId, ...alsoFor, companionUserId].filter((userId) => userId !== null),
    date,
    startTime,
    endTime,
    repeat: isMovedOffRule ? null : repeat,
  };
  const isValid = api.appointments.findClashes.input.safeParse(input).success;
  return useApiQuery(api.appointments.findClashes, input, { enabled: isValid }).data?.items ?? [];
}
