import type { MyDay } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type SheetAction } from '../../../components/ActionSheet';
import { MenuButton } from '../../../components/MenuButton';
import { useOffline } from '../../../hooks/useOffline';
import { useDayServices } from '../../../hooks/useServices';
import { getOwnerName } from '../model/dayEntries';

/** The staff actions for the citizen who owns `day`. */
export function CitizenMenuButton({ day }: { day: MyDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const { userId, date } = day;
  const services = useDayServices('staff').filter(({ serviceId }) => day.serviceIds.includes(serviceId));

  const buildServiceActions = (route: 'SupportNote' | 'Away', action: Pick<SheetAction, 'label' | 'icon'>) =>
    services.map(({ serviceId, serviceName }) => ({
      ...action,
      hint: services.length > 1 ? serviceName : undefined,
      onPress: () => navigation.navigate(route, { serviceId, citizenId: userId }),
    }));

  const actions: SheetAction[] = [
    ...buildServiceActions('SupportNote', { label: t('supportNote.title'), icon: 'hand-heart-outline' }),
    ...buildServiceActions('Away', { label: t('away.periods'), icon: 'bag-suitcase-outline' }),
    {
      label: t('myDay.copyDay'),
      icon: 'content-copy',
      disabled: isOffline,
      onPress: () => navigation.navigate('CopyDay', { userId, date }),
    },
    {
      label: t('dayPreferences.title'),
      icon: 'tune-variant',
      onPress: () => navigation.navigate('DayPreferences', { userId }),
    },
  ];

  return (
    <MenuButton
      tone="sky"
      label={t('common.more')}
      title={getOwnerName(day) ?? t('common.more')}
      actions={actions}
    />
  );
}
