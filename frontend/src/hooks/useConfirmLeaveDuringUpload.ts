import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ConfirmProvider';

/** Asks before the calling screen is left with `uploadCount` unfinished uploads, which leaving cancels. */
export function useConfirmLeaveDuringUpload(uploadCount: number): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(uploadCount > 0, async ({ data }) => {
    const shouldLeave = await confirm({
      title: t('files.leaveTitle', { count: uploadCount }),
      choices: [{ value: true, label: t('files.leave'), danger: true }],
      dismissLabel: t('files.stay'),
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });
}
