import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useMe } from '../../contexts/me';
import { useOpenOwnProfile } from '../../hooks/useOpenOwnProfile';

export function OwnProfileCard() {
  const { t } = useTranslation();
  const { user } = useMe();
  const openOwnProfile = useOpenOwnProfile();
  if (!openOwnProfile) return null;
  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar person={user} size={52} />}
        title={user.displayName}
        subtitle={t('settings.myProfile')}
        onPress={openOwnProfile}
      />
    </Card>
  );
}
