import { ALLERGENS, api, clockTimeIn, type Meal } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, MultiChoiceField, TextField, TimeField } from '../../components/form/fields';
import { PictureField } from '../../components/form/PictureField';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { DeadlineFields, getDeadlineValues } from '../dayTools/DeadlineFields';
import { showSavedToast } from '../dayTools/showSavedToast';

function toFormValues(meal: Meal, timeZone: string) {
  const { id, serviceId, version, name, picture, allergens, date, servedAt, signupDeadline } = meal;
  return {
    id,
    serviceId,
    version,
    name,
    picture,
    allergens,
    date,
    description: meal.description ?? '',
    servingTime: clockTimeIn(servedAt, timeZone),
    ...getDeadlineValues(signupDeadline === servedAt ? null : signupDeadline, date, timeZone),
  };
}

const NEW_MEAL_VALUES = {
  version: 0,
  name: '',
  picture: 'meal',
  allergens: [],
  description: '',
  servingTime: '',
  deadlineDate: '',
  deadlineTime: '',
};

interface Props {
  title: string;
  endpoint: typeof api.meals.create | typeof api.meals.update;
  defaults: ReturnType<typeof toFormValues>;
}

function MealForm({ title, endpoint, defaults }: Props) {
  const { t } = useTranslation();
  const { serviceName } = useMembership(defaults.serviceId);
  const form = useApiForm({
    defaults,
    async save(values, sendRequest) {
      showSavedToast(await sendRequest(endpoint, values));
    },
  });
  return (
    <FormScreen title={title} subtitle={serviceName} form={form}>
      <TextField form={form} name="name" label={t('dayTools.name')} />
      <PictureField form={form} name="picture" titleName="name" defaultPicture="meal" />
      <DateField form={form} name="date" label={t('timeSpan.date')} />
      <TimeField form={form} name="servingTime" label={t('meals.servingTime')} />
      <TextField form={form} name="description" label={t('dayTools.description')} multiline />
      <MultiChoiceField
        form={form}
        name="allergens"
        label={t('meals.allergens')}
        options={ALLERGENS.map((value) => ({ value, label: t(`allergen.${value}`), icon: 'plus' }))}
      />
      <DeadlineFields form={form} />
    </FormScreen>
  );
}

export function NewMealScreen({ route }: RouteProps<'NewMeal'>) {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const defaults = { ...NEW_MEAL_VALUES, ...route.params, id };
  return <MealForm title={t('meals.new')} endpoint={api.meals.create} defaults={defaults} />;
}

export function EditMealScreen({ route }: RouteProps<'EditMeal'>) {
  const { t } = useTranslation();
  const { timeZone } = useMembership(route.params.serviceId);
  const query = useApiQuery(api.meals.get, { id: route.params.id });
  const title = t('meals.edit');
  return (
    <EditLoader title={title} query={query}>
      {(meal) => (
        <MealForm title={title} endpoint={api.meals.update} defaults={toFormValues(meal, timeZone)} />
      )}
    </EditLoader>
  );
}
