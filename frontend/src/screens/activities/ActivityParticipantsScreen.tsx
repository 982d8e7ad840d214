import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../navigation/routes';
import { ParticipantList } from '../dayTools/ParticipantList';

export function ActivityParticipantsScreen({ route }: RouteProps<'ActivityParticipants'>) {
  const { t } = useTranslation();
  return (
    <ParticipantList
      {...route.params}
      endpoints={api.activities}
      awayText={t('activities.participantAway')}
    />
  );
}
