import { api, TOOLS, toggleTool, type Tool } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TOOL_ICONS } from '../../components/toolIcons';
import { useMe } from '../../contexts/me';
import { useOffline } from '../../hooks/useOffline';
import { useOptimisticMeMutation } from '../../hooks/useOptimisticQueryMutation';
import { useMembership } from '../../hooks/useServices';
import { ScrollScreen } from '../../layouts/ScrollScreen';
import type { RouteProps } from '../../navigation/routes';

export function ToolsScreen({ route }: RouteProps<'Tools'>) {
  const { serviceId } = route.params;
  const { t } = useTranslation();
  const me = useMe();
  const offline = useOffline();
  const membership = useMembership(serviceId);
  const mutate = useOptimisticMeMutation(api.services.setTool);

  function setTool(tool: Tool, enabled: boolean): void {
    const enabledTools = toggleTool(membership.enabledTools, tool, enabled);
    const memberships = me.memberships.map((item) =>
      item === membership ? { ...item, enabledTools } : item,
    );
    mutate({ serviceId, tool, enabled }, { ...me, memberships });
  }

  return (
    <ScrollScreen title={t('admin.tools')} subtitle={membership.serviceName}>
      <Notice tone="sky" text={t('admin.toolsHint')} />
      <RowGroup>
        {TOOLS.map((tool) => (
          <SwitchRow
            key={tool}
            {...TOOL_ICONS[tool]}
            label={t(`tool.${tool}`)}
            value={membership.enabledTools.includes(tool)}
            disabled={offline}
            onChange={(enabled) => setTool(tool, enabled)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
