import type { AppointmentDetail } from '@dagsro/contract';
import type { TimeSpan } from '../../utils/timeSpan';
import type { PlanValues } from './planValues';
import { toRepeatValues } from './repeatValues';

export interface AppointmentValues extends PlanValues, TimeSpan {
  ownerUserId: string;
  place: string;
  companionUserId: string | null;
  note: string;
  staffNote: string;
}

/** A saved appointment, or the known fields of a new one, which has no `version`. */
export type AppointmentDraft = Partial<AppointmentDetail> &
  Pick<AppointmentDetail, 'id' | 'serviceId' | 'date'>;

export function toAppointmentValues(appointment: AppointmentDraft): AppointmentValues {
  return {
    id: appointment.id,
    version: appointment.version ?? 0,
    title: appointment.title ?? '',
    picture: appointment.picture ?? 'appointment',
    ownerUserId: appointment.ownerUserId ?? '',
    alsoFor: [],
    date: appointment.date,
    startTime: appointment.startTime ?? '',
    endTime: appointment.endTime ?? '',
    repeat: toRepeatValues(appointment),
    place: appointment.place ?? '',
    companionUserId: appointment.companionUserId ?? null,
    note: appointment.note ?? '',
    staffNote: appointment.staffNote ?? '',
  };
}
