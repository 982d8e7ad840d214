import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useMe } from '../../contexts/me';
import { useSessionManager } from '../../contexts/session';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import { AppearanceCard } from './AppearanceCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useMe();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const sessionManager = useSessionManager();

  async function signOut(): Promise<void> {
    const sure = await confirm({
      title: t('auth.signOutTitle'),
      message: [t('auth.signOutMessage'), !user.email && t('auth.signOutPaired')].filter(Boolean).join(' '),
      choices: [{ value: true, label: t('auth.signOut'), danger: true }],
    });
    if (sure) await sessionManager.signOut();
  }

  return (
    <ScrollScreen title={t('tabs.settings')} subtitle={user.email ?? user.displayName}>
      <AppearanceCard />
      <RowGroup title={t('settings.account')}>
        {user.email && (
          <ListRow
            icon="lock-outline"
            tone="sky"
            title={t('auth.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow danger icon="logout" title={t('auth.signOut')} onPress={signOut} />
      </RowGroup>
    </ScrollScreen>
  );
}
