import type { api } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PeopleSheet } from '../../components/form/PeopleSheet';
import { ListRow } from '../../components/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAllPagesQuery } from '../../hooks/useApiQuery';
import { useOffline } from '../../hooks/useOffline';
import { ListScreen } from '../../layouts/ListScreen';

interface Props {
  /** The id of a meal or an activity. */
  id: string;
  serviceId: string;
  title: string;
  endpoints: typeof api.meals | typeof api.activities;
  /** The subtitle of a participant who is away. */
  awayText: string;
}

/** The screen on which staff see who is signed up, and sign citizens up or withdraw them. */
export function ParticipantList({ id, serviceId, title, endpoints, awayText }: Props) {
  const { t } = useTranslation();
  const offline = useOffline();
  const query = useAllPagesQuery(endpoints.listSignups, { id });
  const { mutate: setSignup } = useApiMutation(endpoints.setSignup);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const participantIds = query.data?.map((participant) => participant.id) ?? [];

  function toggleSignup(userId: string | null): void {
    if (userId) void setSignup({ id, userId, signedUp: !participantIds.includes(userId) });
  }

  return (
    <>
      <ListScreen
        title={t('signup.participants')}
        subtitle={title}
        query={query}
        items={query.data}
        empty={{ icon: 'account-multiple-outline', title: t('signup.noParticipants') }}
        create={{ label: t('signup.addCitizen'), onPress: () => setIsPickerOpen(true) }}
        renderItem={(participant) => (
          <Card padded={false}>
            <ListRow
              leading={<Avatar person={participant} size={40} />}
              title={participant.displayName}
              subtitle={participant.away ? awayText : t(`role.${participant.role}`)}
              trailing={
                participant.role === 'citizen' && (
                  <Button
                    kind="outline"
                    size="small"
                    label={t('signup.withdraw')}
                    accessibilityLabel={t('signup.withdrawPerson', { name: participant.displayName })}
                    disabled={offline}
                    onPress={() => toggleSignup(participant.id)}
                  />
                )
              }
            />
          </Card>
        )}
      />
      {isPickerOpen && (
        <PeopleSheet
          multiple
          serviceId={serviceId}
          roles={['citizen']}
          title={t('signup.addCitizen')}
          selectedIds={participantIds}
          disabled={offline}
          onSelect={toggleSignup}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
