import type { Tool } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TOOL_ICONS } from '../../components/toolIcons';
import { space } from '../../theme/metrics';

export function ToolTile({ tool, unread, onPress }: { tool: Tool; unread: number; onPress: () => void }) {
  const { t } = useTranslation();
  const name = t(`tool.${tool}`);
  return (
    <Card
      label={unread > 0 ? t('home.withUnread', { name, count: unread }) : name}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile {...TOOL_ICONS[tool]} size={52} />
      <Text weight="bold" center>
        {name}
      </Text>
      <Badge count={unread} style={styles.badge} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
  badge: { position: 'absolute', top: space.sm, right: space.sm },
});
