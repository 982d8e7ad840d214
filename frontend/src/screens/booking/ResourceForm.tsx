import { api, type Resource } from '@dagsro/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField, TimeField } from '../../components/form/fields';
import { PictureField } from '../../components/form/PictureField';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { measureTimeSpan } from '../../utils/timeSpan';

function toFormValues(resource: Resource) {
  return {
    ...resource,
    slotMinutes: String(resource.slotMinutes),
    maxPerUserPerWeek: String(resource.maxPerUserPerWeek),
  };
}

const NEW_RESOURCE_VALUES = {
  version: 0,
  name: '',
  picture: 'booking',
  openFrom: '08:00',
  openTo: '20:00',
  slotMinutes: '60',
  maxPerUserPerWeek: '2',
};

interface Props {
  title: string;
  endpoint: typeof api.resources.create | typeof api.resources.update;
  defaults: ReturnType<typeof toFormValues>;
}

function ResourceForm({ title, endpoint, defaults }: Props) {
  const { t } = useTranslation();
  const { serviceName } = useMembership(defaults.serviceId);
  const isEdit = endpoint === api.resources.update;
  const form = useApiForm({ defaults, save: (values, sendRequest) => sendRequest(endpoint, values) });
  const [startTime, endTime] = useWatch({ control: form.control, name: ['openFrom', 'openTo'] });
  const closesNextDay = measureTimeSpan({ startTime, endTime })?.endsNextDay;
  return (
    <FormScreen title={title} subtitle={serviceName} form={form}>
      <TextField form={form} name="name" label={t('dayTools.name')} />
      <PictureField form={form} name="picture" titleName="name" defaultPicture="booking" />
      <FieldRow>
        <TimeField form={form} name="openFrom" label={t('booking.opens')} />
        <TimeField
          form={form}
          name="openTo"
          label={t('booking.closes')}
          hint={closesNextDay ? t('booking.closesNextDay') : undefined}
        />
      </FieldRow>
      <TextField
        form={form}
        name="slotMinutes"
        inputMode="numeric"
        label={t('booking.slotMinutes')}
        hint={isEdit ? t('booking.slotMinutesHint') : undefined}
      />
      <TextField form={form} name="maxPerUserPerWeek" inputMode="numeric" label={t('booking.maxPerWeek')} />
    </FormScreen>
  );
}

export function NewResourceScreen({ route }: RouteProps<'NewResource'>) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const defaults = { ...NEW_RESOURCE_VALUES, ...route.params, id };
  return (
    <ResourceForm title={t('booking.newResource')} endpoint={api.resources.create} defaults={defaults} />
  );
}

export function EditResourceScreen({ route }: RouteProps<'EditResource'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.resources.get, { id: route.params.id });
  const title = t('booking.editResource');
  return (
    <EditLoader title={title} query={query}>
      {(resource) => (
        <ResourceForm title={title} endpoint={api.resources.update} defaults={toFormValues(resource)} />
      )}
    </EditLoader>
  );
}
