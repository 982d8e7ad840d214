import { api, LIMITS } from '@dagsro/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/inputs/SearchInput';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { ContactCard } from './ContactCard';

export function CallsScreen({ route }: RouteProps<'Calls'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const { role, serviceName } = useMembership(serviceId);
  const [search, setSearch] = useState('');
  const query = usePagedQuery(api.calls.contacts, { serviceId, search }, { keepPrevious: true });

  // No server event marks the start or end of a shift, so the list is refetched every minute.
  const currentMinute = useNow();
  const isScreenActive = useIsScreenActive();
  const { refetch } = query;
  useEffect(() => {
    if (isScreenActive) void refetch();
  }, [currentMinute, isScreenActive, refetch]);

  return (
    <ListScreen
      title={t('tool.calls')}
      subtitle={serviceName}
      offlineHint={t('calls.offlineHint')}
      query={query}
      items={query.data}
      header={
        <SearchInput
          label={t('common.searchByName')}
          maxLength={LIMITS.titleLength}
          value={search}
          onChange={setSearch}
        />
      }
      empty={
        search
          ? { icon: 'account-search-outline', title: t('common.nobodyFound') }
          : {
              icon: 'video-outline',
              title: t('calls.empty'),
              hint: t(role === 'staff' ? 'calls.emptyStaffHint' : 'calls.emptyHint'),
            }
      }
      renderItem={(contact) => <ContactCard contact={contact} serviceId={serviceId} />}
    />
  );
}
