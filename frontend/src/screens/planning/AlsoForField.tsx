import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PeopleField } from '../../components/form/peopleFields';
import { OptionalFields } from './OptionalFields';
import type { PlanForm } from './planValues';

export function AlsoForField({ form, serviceId }: { form: PlanForm; serviceId: string }) {
  const { t } = useTranslation();
  const citizenIds = useWatch({ control: form.control, name: 'alsoFor' });
  return (
    <OptionalFields label={t('planning.moreCitizens')} hasValue={citizenIds.length > 0}>
      <PeopleField
        form={form}
        name="alsoFor"
        serviceId={serviceId}
        roles={['citizen']}
        label={t('planning.alsoFor')}
        hint={t('planning.alsoForHint')}
      />
    </OptionalFields>
  );
}
