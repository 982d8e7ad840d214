import { api, clockTimeIn, type Shift } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/fields';
import { PersonField } from '../../components/form/peopleFields';
import { TimeSpanFields } from '../../components/form/TimeSpanFields';
import { useConfirmLongTimeSpan } from '../../components/form/useConfirmLongTimeSpan';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { showSavedToast } from '../dayTools/showSavedToast';

function toFormValues({ startsAt, endsAt, lastDate, ...fields }: Shift, timeZone: string) {
  return { ...fields, startTime: clockTimeIn(startsAt, timeZone), endTime: clockTimeIn(endsAt, timeZone) };
}

const NEW_SHIFT_VALUES = { version: 0, staffUserId: '', departmentId: null, startTime: '', endTime: '' };

interface Props {
  title: string;
  endpoint: typeof api.shifts.create | typeof api.shifts.update;
  defaults: ReturnType<typeof toFormValues>;
}

function ShiftForm({ title, endpoint, defaults }: Props) {
  const { t } = useTranslation();
  const { serviceId, serviceName, departments } = useMembership(defaults.serviceId);
  const confirmLongTimeSpan = useConfirmLongTimeSpan();
  const form = useApiForm({
    defaults,
    async save(values, sendRequest) {
      if (!(await confirmLongTimeSpan(values))) return false;
      showSavedToast(await sendRequest(endpoint, values));
    },
  });
  const departmentOptions = [
    { value: null, label: t('common.wholeService') },
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormScreen title={title} subtitle={serviceName} form={form}>
      <PersonField
        form={form}
        name="staffUserId"
        label={t('roster.staffMember')}
        serviceId={serviceId}
        roles={['staff']}
      />
      <TimeSpanFields form={form} />
      {departments.length > 0 && (
        <ChoiceField
          form={form}
          name="departmentId"
          label={t('roster.department')}
          options={departmentOptions}
        />
      )}
    </FormScreen>
  );
}

export function NewShiftScreen({ route }: RouteProps<'NewShift'>) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const defaults = { ...NEW_SHIFT_VALUES, ...route.params, id };
  return <ShiftForm title={t('roster.new')} endpoint={api.shifts.create} defaults={defaults} />;
}

export function EditShiftScreen({ route }: RouteProps<'EditShift'>) {
  const { t } = useTranslation();
  const { timeZone } = useMembership(route.params.serviceId);
  const query = useApiQuery(api.shifts.get, { id: route.params.id });
  const title = t('roster.edit');
  return (
    <EditLoader title={title} query={query}>
      {(shift) => (
        <ShiftForm title={title} endpoint={api.shifts.update} defaults={toFormValues(shift, timeZone)} />
      )}
    </EditLoader>
  );
}
