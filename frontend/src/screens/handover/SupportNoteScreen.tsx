import { api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Aside } from '../../components/Aside';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMemberSubtitle } from '../../hooks/useMemberSubtitle';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { QueryScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';
import { formatInstant } from '../../utils/dateLabels';

export function SupportNoteScreen({ route: { params } }: RouteProps<'SupportNote'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone } = useMembership(params.serviceId);
  const editButton = {
    icon: 'pencil-outline',
    disabled: useOffline(),
    onPress: () => navigation.navigate('SupportNoteForm', params),
  } as const;

  return (
    <QueryScreen
      title={t('supportNote.title')}
      subtitle={useMemberSubtitle(params.serviceId, params.citizenId)}
      query={useApiQuery(api.supportNotes.get, params)}
      skeleton="cards"
    >
      {({ body, updatedAt, updatedByName }) =>
        body ? (
          <>
            <Notice tone="lilac" icon="lock-outline" text={t('supportNote.staffOnly')} />
            <Card>
              <Text selectable>{body}</Text>
            </Card>
            {updatedAt && (
              <Aside>
                {t('supportNote.updated', {
                  name: updatedByName,
                  when: formatInstant(updatedAt, timeZone, now),
                })}
              </Aside>
            )}
            <Button {...editButton} kind="outline" label={t('common.edit')} />
          </>
        ) : (
          <EmptyState
            icon="hand-heart-outline"
            title={t('supportNote.empty')}
            hint={t('supportNote.hint')}
            action={{ ...editButton, label: t('supportNote.write') }}
          />
        )
      }
    </QueryScreen>
  );
}
