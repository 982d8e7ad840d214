import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ConfirmProvider';
import { useSessionManager } from '../contexts/session';
import { useAppSelector } from '../store';

/** Returns a function that asks for confirmation and then signs out. */
export function useConfirmSignOut({ isPairedDevice }: { isPairedDevice: boolean }): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sessionManager = useSessionManager();
  const unsentCount = useAppSelector(({ outbox }) => outbox.messages.length);

  return async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOutTitle'),
      message: [
        t('auth.signOutMessage'),
        unsentCount > 0 && t('chat.signOutWarning', { count: unsentCount }),
        isPairedDevice && t('auth.signOutPaired'),
      ]
        .filter(Boolean)
        .join(' '),
      choices: [{ value: true, label: t('auth.signOut'), danger: true }],
    });
    if (isConfirmed) await sessionManager.signOut();
  };
}
