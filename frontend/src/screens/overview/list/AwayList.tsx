import type { TaskOverview } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { dateText } from '../../../utils/dateText';

type Props = Pick<TaskOverview, 'away' | 'people' | 'services'>;

export const AwayList = memo(function AwayList({ away, people, services }: Props) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('away.title')}>
      {away.map(({ serviceId, citizenId, to }) => (
        <ListRow
          key={`${serviceId} ${citizenId}`}
          icon="bag-suitcase"
          tone="sky"
          title={people.find(({ id }) => id === citizenId)?.displayName ?? ''}
          subtitle={t('overview.awayUntil', {
            service: services.find(({ id }) => id === serviceId)?.name,
            date: dateText(to, 'short', i18n.language),
          })}
          onPress={() => navigation.navigate('Away', { serviceId, citizenId })}
        />
      ))}
    </RowGroup>
  );
});
