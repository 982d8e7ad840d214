import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { PersonField } from '../../components/form/peopleFields';
import { TimeSpanFields } from '../../components/form/TimeSpanFields';
import { useMemberSubtitle } from '../../hooks/useMemberSubtitle';
import { FormScreen } from '../../layouts/FormScreen';
import { measureTimeSpan } from '../../utils/timeSpan';
import { AlsoForField } from './AlsoForField';
import { toAppointmentValues, type AppointmentDraft } from './appointmentValues';
import { ClashWarning } from './ClashWarning';
import { OptionalFields } from './OptionalFields';
import { toPlanForm } from './planValues';
import { RepeatFields } from './RepeatFields';
import { TitleFields } from './TitleFields';
import { useAppointmentForm } from './useAppointmentForm';
import { useClashes } from './useClashes';

const DEFAULT_DURATION_MINUTES = 60;

export function AppointmentForm({ title, appointment }: { title: string; appointment: AppointmentDraft }) {
  const { t } = useTranslation();
  const { serviceId } = appointment;
  const isNew = appointment.version === undefined;
  const form = useAppointmentForm(appointment);
  const planForm = toPlanForm(form);
  const clashes = useClashes(form, appointment);
  const subtitle = useMemberSubtitle(serviceId, isNew ? null : appointment.ownerUserId);
  const savedDurationMinutes = measureTimeSpan(toAppointmentValues(appointment))?.durationMinutes;
  const savedDetails = [
    appointment.place,
    appointment.companionUserId,
    appointment.note,
    appointment.staffNote,
  ];

  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      form={form}
      warning={clashes.length > 0 && <ClashWarning serviceId={serviceId} clashes={clashes} />}
    >
      <TitleFields form={planForm} defaultPicture="appointment" autoFocus={isNew} />
      {isNew && (
        <>
          <PersonField
            form={form}
            name="ownerUserId"
            serviceId={serviceId}
            roles={['citizen', 'staff']}
            label={t('appointmentForm.owner')}
          />
          <AlsoForField form={planForm} serviceId={serviceId} />
        </>
      )}
      <TimeSpanFields form={form} durationMinutes={savedDurationMinutes ?? DEFAULT_DURATION_MINUTES} />
      <RepeatFields form={planForm} isSeries={Boolean(appointment.seriesId)} />
      <OptionalFields label={t('appointmentForm.more')} hasValue={savedDetails.some(Boolean)}>
        <TextField form={form} name="place" label={t('appointmentForm.place')} />
        <PersonField
          form={form}
          name="companionUserId"
          serviceId={serviceId}
          roles={['staff']}
          label={t('appointmentForm.companion')}
          noneLabel={t('appointmentForm.noCompanion')}
        />
        <TextField multiline numberOfLines={2} form={form} name="note" label={t('appointmentForm.note')} />
        <TextField
          multiline
          numberOfLines={2}
          form={form}
          name="staffNote"
          label={t('appointmentForm.staffNote')}
          hint={t('planning.staffOnly')}
        />
      </OptionalFields>
    </FormScreen>
  );
}
