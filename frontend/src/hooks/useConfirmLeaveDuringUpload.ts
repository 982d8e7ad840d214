import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmDestructive } from './useConfirmDestructive';

/** Asks before the calling screen is left with `uploadCount` unfinished uploads, which leaving cancels. */
export function useConfirmLeaveDuringUpload(uploadCount: number): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDestructive = useConfirmDestructive();

  usePreventRemove(uploadCount > 0, async ({ data }) => {
    const shouldLeave = await confirmDestructive({
      title: t('files.leaveTitle', { count: uploadCount }),
      confirmLabel: t('files.leave'),
      dismissLabel: t('files.stay'),
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });
}
