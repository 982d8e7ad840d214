import { keyPart, Table, TEXT, UUID } from './Table';

export class AppointmentStaffNote extends Table<AppointmentStaffNote> {
  declare appointmentId: string;
  declare serviceId: string;
  declare body: string;

  static override table = 'appointment_staff_notes';
  static override columns = { appointmentId: keyPart(), serviceId: UUID, body: TEXT };
}
