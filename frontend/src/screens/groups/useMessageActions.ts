import { api, type ChatMessage } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { showErrorToast, useSendRequest } from '../../hooks/useApiMutation';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useOffline } from '../../hooks/useOffline';
import { useSpeech } from '../../hooks/useSpeech';

export function useMessageActions(
  { id, body }: ChatMessage,
  { canDelete }: { canDelete: boolean },
): SheetAction[] {
  const { t } = useTranslation();
  const { speakText } = useSpeech();
  const confirmDestructive = useConfirmDestructive();
  const sendRequest = useSendRequest();
  const isOffline = useOffline();

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await sendRequest(api.groups.removeMessage, { id }).catch(showErrorToast);
  }

  const actions: SheetAction[] = [];
  if (body)
    actions.push({
      label: t('chat.readAloud'),
      icon: 'volume-high',
      onPress: () => void speakText(body),
    });
  if (canDelete)
    actions.push({
      label: t('chat.delete'),
      icon: 'trash-can-outline',
      danger: true,
      disabled: isOffline,
      onPress: deleteMessage,
    });
  return actions;
}
