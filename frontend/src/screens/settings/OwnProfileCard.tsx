import { toolsFor } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useMe } from '../../contexts/me';
import { useSelectedServices } from '../../hooks/useServices';

/** Renders nothing when no selected service has Profiles enabled. */
export function OwnProfileCard() {
  const { t } = useTranslation();
  const { user } = useMe();
  const navigation = useNavigation();
  const membership = useSelectedServices().selected.find((item) => toolsFor(item).includes('profiles'));
  if (!membership) return null;
  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar person={user} size={52} />}
        title={user.displayName}
        subtitle={t('settings.myProfile')}
        onPress={() => navigation.navigate('Profile', { serviceId: membership.serviceId, userId: user.id })}
      />
    </Card>
  );
}
