import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useNotificationsQuery } from '../screens/notifications/useNotificationsQuery';
import { makeStyles } from '../theme/makeStyles';
import { space, TARGET } from '../theme/metrics';
import type { TabRoutes } from './routes';
import { TABS } from './tabs';

/** Each tab is sized to its label, so that none is truncated on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { unreadCount } = useNotificationsQuery();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => {
        const tab = route.name as keyof TabRoutes;
        const { icon, labelKey } = TABS[tab];
        const name = t(`tabs.${labelKey}`);
        const count = tab === 'NotificationsTab' ? unreadCount : 0;
        const active = index === state.index;
        const color = active ? 'primary' : 'hint';
        function handlePress(): void {
          // On the active tab, `tabPress` pops its stack to the root.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!active) navigation.navigate(tab);
        }
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            label={count > 0 ? t('home.withUnread', { name, count }) : name}
            onPress={handlePress}
            style={[styles.tab, isShortWindow && styles.inlineTab]}
          >
            <View>
              <Icon name={active ? icon : `${icon}-outline`} size={26} color={color} />
              {!isShortWindow && <Badge count={count} style={styles.badge} />}
            </View>
            <Text variant="caption" weight="bold" color={color} center maxScale={1.15}>
              {name}
            </Text>
            {isShortWindow && <Badge count={count} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, cardShadow }) => ({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.card, ...cardShadow },
  tab: {
    flexGrow: 1,
    minWidth: TARGET + space.sm,
    maxWidth: 180,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  inlineTab: { minHeight: TARGET, flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  badge: { position: 'absolute', top: -6, left: 16 },
}));
