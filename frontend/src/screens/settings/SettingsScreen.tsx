import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useMe } from '../../contexts/me';
import { useConfirmSignOut } from '../../hooks/useConfirmSignOut';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import { DayPreferencesRow } from '../myDay/DayPreferencesRow';
import { AppearanceCard } from './AppearanceCard';
import { BiometricUnlockRow } from './BiometricUnlockRow';
import { NotificationSwitches } from './NotificationSwitches';
import { OwnProfileCard } from './OwnProfileCard';
import { ServiceRows } from './ServiceRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useMe();
  const navigation = useNavigation();
  const confirmSignOut = useConfirmSignOut({ isPairedDevice: !user.email });

  return (
    <ScrollScreen title={t('tabs.settings')} subtitle={user.email ?? user.displayName}>
      <OwnProfileCard />
      <ServiceRows />
      <SectionHeading title={t('settings.preferences')} />
      <DayPreferencesRow />
      <AppearanceCard />
      <NotificationSwitches />
      <RowGroup title={t('settings.account')}>
        {!user.email && (
          <ListRow
            icon="home-plus-outline"
            tone="sky"
            title={t('devices.addService')}
            onPress={() => navigation.navigate('AddDeviceService')}
          />
        )}
        {user.email && <BiometricUnlockRow email={user.email} />}
        {user.email && (
          <ListRow
            icon="lock-outline"
            tone="sky"
            title={t('auth.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="information-outline"
          tone="amber"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow danger icon="logout" title={t('auth.signOut')} onPress={confirmSignOut} />
      </RowGroup>
    </ScrollScreen>
  );
}
