import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '../../components/form/peopleFields';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { useMarkFeedRead } from '../../hooks/useUnread';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { ArchiveFileCard } from './ArchiveFileCard';

export function ArchiveScreen({ route }: RouteProps<'Archive'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, serviceName } = useMembership(serviceId);
  const formatTimestamp = useTimestampFormatter(serviceId);
  const [citizenId, setCitizenId] = useState<string>();
  const query = usePagedQuery(api.archive.list, { serviceId, ownerUserId: citizenId });
  const isRelative = role === 'relative';
  useMarkFeedRead(serviceId, 'archive');

  return (
    <ListScreen
      title={t('tool.archive')}
      subtitle={serviceName}
      query={query}
      items={query.data}
      skeleton="cards"
      header={
        role === 'staff' && (
          <PeoplePicker
            serviceId={serviceId}
            roles={['citizen']}
            label={t('archive.filter')}
            noneLabel={t('archive.allFiles')}
            selectedIds={citizenId ? [citizenId] : []}
            onSelect={(id) => setCitizenId(id ?? undefined)}
          />
        )
      }
      empty={{
        icon: 'folder-outline',
        title: t('archive.emptyTitle'),
        hint: t(isRelative ? 'archive.emptyHintForRelative' : 'archive.emptyHint'),
      }}
      create={
        !isRelative && {
          label: t('archive.add'),
          onPress: () => navigation.navigate('NewArchiveFile', { serviceId, citizenId }),
        }
      }
      renderItem={(file) => <ArchiveFileCard file={file} timestampText={formatTimestamp(file.createdAt)} />}
    />
  );
}
