import type { TaskOverview } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { sumCounts } from '../../../utils/collections';
import { getShortNames } from '../model/entries';

export const UnseenNotice = memo(function UnseenNotice({
  unseen,
  people,
}: Pick<TaskOverview, 'unseen' | 'people'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first] = unseen;
  if (!first) return null;

  const count = sumCounts(unseen);
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      text={
        unseen.length === 1
          ? t('overview.unseenByOne', { count, name: getShortNames(people).get(first.citizenId) })
          : t('overview.unseenBySeveral', { count, citizenCount: unseen.length })
      }
      onPress={() => navigation.navigate('UnseenChanges')}
    />
  );
});
