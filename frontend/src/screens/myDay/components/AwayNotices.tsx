import type { MyDay } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useMe } from '../../../contexts/me';

/** One notice for each service that the day's owner is away from. For staff it opens the away periods. */
export function AwayNotices({ day }: { day: MyDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, memberships } = useMe();
  const citizenId = day.userId;
  return memberships
    .filter(({ serviceId }) => day.awayServiceIds.includes(serviceId))
    .map(({ serviceId, serviceName }) => (
      <Notice
        key={serviceId}
        tone="sky"
        icon="bag-suitcase-outline"
        text={t('myDay.awayFrom', { service: serviceName })}
        onPress={
          user.id === citizenId ? undefined : () => navigation.navigate('Away', { serviceId, citizenId })
        }
      />
    ));
}
