import { api, clockTimeIn } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Picture } from '../../components/Picture';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useTimeZoneLookup } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';

export function DayScreen({ userId, date }: { userId: string; date?: string }) {
  const { t } = useTranslation();
  const getTimeZone = useTimeZoneLookup();
  const query = useApiQuery(api.myDay.day, { userId, date });
  return (
    <ListScreen
      title={t('tabs.myDay')}
      query={query}
      items={query.data?.timeline}
      empty={{ icon: 'calendar-blank-outline', title: t('myDay.emptyToday') }}
      renderItem={(item) => (
        <ListRow
          leading={<Picture picture={item.picture} />}
          title={item.title}
          subtitle={clockTimeIn(item.startsAt, getTimeZone(item.serviceId))}
        />
      )}
    />
  );
}
