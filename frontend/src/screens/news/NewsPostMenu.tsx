import { api, type NewsPost } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useOffline } from '../../hooks/useOffline';

export function NewsPostMenu({ post }: { post: NewsPost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOffline = useOffline();
  const removal = useApiMutation(api.news.remove);
  const [isOpen, setIsOpen] = useState(false);

  async function deletePost(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('groups.deleteTitle', { name: post.title }),
      message: t('news.deleteMessage'),
      choices: [{ value: true, label: t('common.delete'), danger: true }],
    });
    if (isConfirmed && (await removal.mutate({ id: post.id }))) navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={post.title}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EditNewsPost', { postId: post.id }),
          },
          { label: t('common.delete'), icon: 'delete-outline', danger: true, onPress: deletePost },
        ]}
      />
    </>
  );
}
