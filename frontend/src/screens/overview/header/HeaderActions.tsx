import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { space } from '../../../theme/metrics';
import { useUnreadNotes } from '../../handover/useUnreadNotes';
import { CitizenPicker } from '../CitizenPicker';

interface Props {
  date: string;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export const HeaderActions = memo(function HeaderActions({ date, isSearching, onToggleSearch }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotes().length;
  return (
    <>
      <IconButton
        icon="magnify"
        tone="sky"
        label={t('overview.search')}
        selected={isSearching}
        onPress={onToggleSearch}
      />
      <CitizenPicker date={date} />
      <View>
        <IconButton
          icon="clipboard-text-outline"
          tone="lilac"
          label={
            count > 0
              ? `${t('handover.title')}, ${t('handover.unreadCount', { count })}`
              : t('handover.title')
          }
          onPress={() => navigation.navigate('Handover')}
        />
        <View aria-hidden style={styles.badge}>
          <Badge count={count} />
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -space.sm, right: -space.sm, pointerEvents: 'none' },
});
