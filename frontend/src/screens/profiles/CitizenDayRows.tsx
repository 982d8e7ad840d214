import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

/** Staff-only links to the My day screens of a citizen. */
export function CitizenDayRows({ serviceId, citizenId }: { serviceId: string; citizenId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="calendar-check"
        tone="lilac"
        title={t('profiles.day')}
        onPress={() => navigation.navigate('CitizenDay', { userId: citizenId })}
      />
      <ListRow
        icon="hand-heart-outline"
        tone="pink"
        title={t('supportNote.title')}
        onPress={() => navigation.navigate('SupportNote', { serviceId, citizenId })}
      />
      <ListRow
        icon="bag-suitcase-outline"
        tone="amber"
        title={t('profiles.away')}
        onPress={() => navigation.navigate('Away', { serviceId, citizenId })}
      />
      <ListRow
        icon="tune-variant"
        tone="sky"
        title={t('dayPreferences.title')}
        onPress={() => navigation.navigate('DayPreferences', { userId: citizenId })}
      />
    </RowGroup>
  );
}
