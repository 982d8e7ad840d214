import { TOOLS, toolsFor, type Tool } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { useCramped } from '../../hooks/useCramped';
import { useSelectedServices } from '../../hooks/useServices';
import { useUnreadCounts } from '../../hooks/useUnread';
import { space } from '../../theme/metrics';
import { sumCounts } from '../../utils/collections';
import { useCitizenToday } from '../myDay/hooks/useCitizenToday';
import { TOOL_ROUTES } from './toolRoutes';
import { ToolTile } from './ToolTile';

const THREE_COLUMN_MIN_WIDTH = 600;

export function ToolGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selected } = useSelectedServices();
  const unreadCounts = useUnreadCounts();
  const unseenChangeCount = useCitizenToday()?.changes.length ?? 0;
  const { width } = useWindowDimensions();
  const columns = useCramped() ? 1 : width < THREE_COLUMN_MIN_WIDTH ? 2 : 3;
  const [pendingTool, setPendingTool] = useState<keyof typeof TOOL_ROUTES | null>(null);

  const getServicesWithTool = (tool: Tool) =>
    selected.filter((membership) => toolsFor(membership).includes(tool));
  const tools = TOOLS.filter((tool) => getServicesWithTool(tool).length > 0);

  function countUnread(tool: Tool): number {
    if (tool === 'myDay') return unseenChangeCount;
    return sumCounts(
      unreadCounts.filter(
        (item) => item.tool === tool && selected.some(({ serviceId }) => serviceId === item.serviceId),
      ),
    );
  }

  function formatUnreadHint(tool: Tool, serviceId: string): string | undefined {
    const count = sumCounts(
      unreadCounts.filter((item) => item.tool === tool && item.serviceId === serviceId),
    );
    return count > 0 ? t('notifications.unreadCount', { count }) : undefined;
  }

  function openTool(tool: Tool): void {
    const [firstService, secondService] = getServicesWithTool(tool);
    if (tool === 'myDay') navigation.navigate('MyDayTab');
    else if (firstService && !secondService)
      navigation.navigate(TOOL_ROUTES[tool], { serviceId: firstService.serviceId });
    else setPendingTool(tool);
  }

  if (tools.length === 0)
    return <EmptyState icon="view-grid-outline" title={t('home.noTools')} hint={t('home.noToolsHint')} />;
  return (
    <View style={styles.grid} testID="tools">
      {tools.map((tool) => (
        <View key={tool} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <ToolTile tool={tool} unread={countUnread(tool)} onPress={() => openTool(tool)} />
        </View>
      ))}
      {pendingTool && (
        <ActionSheet
          visible
          title={t('home.whichService')}
          onClose={() => setPendingTool(null)}
          actions={getServicesWithTool(pendingTool).map(({ serviceId, serviceName }) => ({
            label: serviceName,
            hint: formatUnreadHint(pendingTool, serviceId),
            icon: 'home-heart',
            onPress: () => navigation.navigate(TOOL_ROUTES[pendingTool], { serviceId }),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
