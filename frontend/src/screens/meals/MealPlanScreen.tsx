import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { DateTabs } from '../dayTools/DateTabs';
import { useDateSelection } from '../dayTools/useDateSelection';
import { useWeekQuery } from '../dayTools/useWeekQuery';
import { MealCard } from './MealCard';

export function MealPlanScreen({ route }: RouteProps<'MealPlan'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serviceId, serviceName, timeZone, role } = useMembership(route.params.serviceId);
  const selection = useDateSelection(timeZone, route.params.date);
  const query = useWeekQuery(api.meals.list, serviceId, selection);
  const { date } = selection;
  return (
    <ListScreen
      title={t('tool.meals')}
      subtitle={serviceName}
      header={<DateTabs {...selection} />}
      query={query}
      skeleton="cards"
      items={query.data?.filter((meal) => meal.date === date)}
      renderItem={(meal) => <MealCard meal={meal} />}
      empty={{ icon: 'silverware-fork-knife', title: t('meals.empty'), hint: t('meals.emptyHint') }}
      create={
        role === 'staff' && {
          label: t('meals.add'),
          onPress: () => navigation.navigate('NewMeal', { serviceId, date }),
        }
      }
    />
  );
}
