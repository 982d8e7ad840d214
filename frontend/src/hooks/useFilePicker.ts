import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ConfirmProvider';
import { showToast } from '../components/Toasts';
import { useDevice } from '../contexts/device';
import type { PickedFile, PickResult } from '../services/device/types';

/** Opens the device's pickers and calls `onPicked` for each file. Explains a denied permission. */
export function useFilePicker(onPicked: (file: PickedFile) => void) {
  const { t } = useTranslation();
  const { pickers, permissions } = useDevice();
  const confirm = useConfirm();

  async function handleResult(pendingResult: Promise<PickResult>, source: 'camera' | 'library') {
    const result = await pendingResult.catch(() => null);
    if (result === null) return showToast({ tone: 'error', text: t('files.couldNotPick') });
    if (result !== 'denied') return result.forEach((file) => onPicked(file));
    const shouldOpenSettings = await confirm({
      title: t(`files.denied.${source}`),
      message: t('files.denied.hint'),
      choices: [{ value: true, label: t('files.openSettings') }],
    });
    if (shouldOpenSettings) await permissions.openSettings();
  }

  return {
    pickFromLibrary: ({ videos = false, several = false } = {}) =>
      void handleResult(pickers.fromLibrary({ videos, several }), 'library'),
    pickFromCamera: () => void handleResult(pickers.fromCamera(), 'camera'),
    pickDocument: () => void handleResult(pickers.document(), 'library'),
  };
}
