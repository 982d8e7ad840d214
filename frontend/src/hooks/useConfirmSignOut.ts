import { useTranslation } from 'react-i18next';
import { useSessionManager } from '../contexts/session';
import { useAppSelector } from '../store';
import { useConfirmDestructive } from './useConfirmDestructive';

/** Returns a function that asks for confirmation and then signs out. */
export function useConfirmSignOut({ isPairedDevice }: { isPairedDevice: boolean }): () => Promise<void> {
  const { t } = useTranslation();
  const confirmDestructive = useConfirmDestructive();
  const sessionManager = useSessionManager();
  const unsentCount = useAppSelector(({ outbox }) => outbox.messages.length);

  return async () => {
    const isConfirmed = await confirmDestructive({
      title: t('auth.signOutTitle'),
      message: [
        t('auth.signOutMessage'),
        unsentCount > 0 && t('chat.signOutWarning', { count: unsentCount }),
        isPairedDevice && t('auth.signOutPaired'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) await sessionManager.signOut();
  };
}
