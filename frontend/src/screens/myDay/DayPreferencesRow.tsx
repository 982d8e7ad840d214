import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useMe } from '../../contexts/me';
import { useDayRole } from '../../hooks/useServices';

/** The row in Settings that opens the signed-in user's day preferences. */
export function DayPreferencesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  if (useDayRole() === null) return null;
  return (
    <RowGroup>
      <ListRow
        icon="tune-variant"
        title={t('dayPreferences.title')}
        subtitle={t('dayPreferences.hint')}
        onPress={() => navigation.navigate('DayPreferences', { userId: user.id })}
      />
    </RowGroup>
  );
}
