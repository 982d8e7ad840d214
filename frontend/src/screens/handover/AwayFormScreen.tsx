import { api, field } from '@dagsro/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/fields';
import { useSuggestedValue } from '../../components/form/useSuggestedValue';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMemberSubtitle } from '../../hooks/useMemberSubtitle';
import { useToday } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';

/** Creates a period, or edits the one with `route.params.id` from the list that is open behind the form. */
export function AwayFormScreen({ route }: RouteProps<'AwayForm'>) {
  const { t } = useTranslation();
  const { id, ...citizen } = route.params;
  const today = useToday(useMembership(citizen.serviceId).timeZone);
  const period = useApiQuery(api.away.list, citizen).data?.items.find((item) => item.id === id);
  const [newId] = useState(createId);
  const form = useApiForm({
    defaults: { from: period?.from ?? today, to: period?.to ?? today, version: period?.version ?? 0 },
    save: ({ version, ...dates }, sendRequest) =>
      id
        ? sendRequest(api.away.update, { id, version, ...dates })
        : sendRequest(api.away.create, { id: newId, ...citizen, ...dates }),
  });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  useSuggestedValue(to, field.date.safeParse(from).data, (date) =>
    form.setValue('to', date, { shouldDirty: true }),
  );
  return (
    <FormScreen
      form={form}
      title={t(id ? 'away.changeDates' : 'away.add')}
      subtitle={useMemberSubtitle(citizen.serviceId, citizen.citizenId)}
    >
      <DateField form={form} name="from" label={t('away.from')} />
      <DateField form={form} name="to" label={t('away.to')} />
      <Notice tone="sky" text={t('away.hint')} />
    </FormScreen>
  );
}
