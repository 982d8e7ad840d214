import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../navigation/routes';
import { ParticipantList } from '../dayTools/ParticipantList';

export function MealParticipantsScreen({ route }: RouteProps<'MealParticipants'>) {
  const { t } = useTranslation();
  return <ParticipantList {...route.params} endpoints={api.meals} awayText={t('meals.participantAway')} />;
}
