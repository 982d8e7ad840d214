import { api, clockTimeIn, type Activity } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { PictureField } from '../../components/form/PictureField';
import { TimeSpanFields } from '../../components/form/TimeSpanFields';
import { useConfirmLongTimeSpan } from '../../components/form/useConfirmLongTimeSpan';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { DeadlineFields, getDeadlineValues } from '../dayTools/DeadlineFields';
import { showSavedToast } from '../dayTools/showSavedToast';
import { useConfirmEndedActivity } from './useConfirmEndedActivity';

function toFormValues(activity: Activity, timeZone: string) {
  const { id, serviceId, version, title, picture, date } = activity;
  return {
    id,
    serviceId,
    version,
    title,
    picture,
    date,
    startTime: clockTimeIn(activity.startsAt, timeZone),
    endTime: clockTimeIn(activity.endsAt, timeZone),
    place: activity.place ?? '',
    description: activity.description ?? '',
    capacity: String(activity.capacity ?? ''),
    ...getDeadlineValues(activity.signupDeadline, date, timeZone),
  };
}

const NEW_ACTIVITY_VALUES = {
  version: 0,
  title: '',
  picture: 'activity',
  startTime: '',
  endTime: '',
  place: '',
  description: '',
  capacity: '',
  deadlineDate: '',
  deadlineTime: '',
};

interface Props {
  title: string;
  endpoint: typeof api.activities.create | typeof api.activities.update;
  defaults: ReturnType<typeof toFormValues>;
}

function ActivityForm({ title, endpoint, defaults }: Props) {
  const { t } = useTranslation();
  const { serviceName, timeZone } = useMembership(defaults.serviceId);
  const confirmLongTimeSpan = useConfirmLongTimeSpan();
  const confirmEndedActivity = useConfirmEndedActivity(timeZone);
  const form = useApiForm({
    defaults,
    async save(values, sendRequest) {
      if (!(await confirmLongTimeSpan(values))) return false;
      if (!(await confirmEndedActivity(values))) return false;
      showSavedToast(await sendRequest(endpoint, values));
    },
  });
  return (
    <FormScreen title={title} subtitle={serviceName} form={form}>
      <TextField form={form} name="title" label={t('activities.title')} />
      <PictureField form={form} name="picture" titleName="title" defaultPicture="activity" />
      <TimeSpanFields form={form} />
      <TextField form={form} name="place" label={t('activities.place')} />
      <TextField form={form} name="description" label={t('dayTools.description')} multiline />
      <TextField
        form={form}
        name="capacity"
        inputMode="numeric"
        label={t('activities.capacity')}
        hint={t('activities.capacityHint')}
      />
      <DeadlineFields form={form} />
    </FormScreen>
  );
}

export function NewActivityScreen({ route }: RouteProps<'NewActivity'>) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const defaults = { ...NEW_ACTIVITY_VALUES, ...route.params, id };
  return <ActivityForm title={t('activities.new')} endpoint={api.activities.create} defaults={defaults} />;
}

export function EditActivityScreen({ route }: RouteProps<'EditActivity'>) {
  const { t } = useTranslation();
  const { timeZone } = useMembership(route.params.serviceId);
  const query = useApiQuery(api.activities.get, { id: route.params.id });
  const title = t('activities.edit');
  return (
    <EditLoader title={title} query={query}>
      {(activity) => (
        <ActivityForm
          title={title}
          endpoint={api.activities.update}
          defaults={toFormValues(activity, timeZone)}
        />
      )}
    </EditLoader>
  );
}
