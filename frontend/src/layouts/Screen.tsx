import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../components/Notice';
import { ScreenHeader } from '../components/ScreenHeader';
import { useKeyboard } from '../hooks/useKeyboard';
import { useOffline } from '../hooks/useOffline';
import type { QueryResult } from '../hooks/useApiQuery';
import { ApiError } from '../services/api/ApiError';
import { makeStyles } from '../theme/makeStyles';
import { space } from '../theme/metrics';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  /** Null for a screen whose content renders its own heading. */
  title: string | null;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Rendered between the header and the content, outside the scroll view. */
  pinned?: ReactNode;
  /** Overlays the content, such as a CreateButton. */
  floating?: ReactNode;
  /** Uses the whole width of a tablet. */
  wide?: boolean;
  closeIcon?: boolean;
  /** Replaces the offline banner's default hint. */
  offlineHint?: string;
}

/** The layout of every signed-in screen: safe area, header, back button, offline banner, keyboard avoidance. */
export function Screen({
  title,
  query,
  pinned,
  floating,
  wide,
  offlineHint,
  children,
  ...header
}: ScreenProps & { query?: QueryResult<unknown>; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar || keyboard.isVisible ? 0 : bottom;
  const offline = useOffline();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isStackRoot = useNavigationState((state) => state.routes[0]?.key === key);
  const hasData = query?.data !== undefined;
  const isStale = hasData && query.error instanceof ApiError && query.error.code === 'SERVER_ERROR';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.column,
          !wide && styles.narrow,
          { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom },
        ]}
      >
        <View style={keyboard.isSpaceLimited && styles.hidden}>
          {title !== null && (
            <ScreenHeader {...header} title={title} onBack={isStackRoot ? undefined : navigation.goBack} />
          )}
          {offline && <OfflineBanner savedAt={hasData ? query.updatedAt : undefined} hint={offlineHint} />}
          {isStale && !offline && (
            <Notice
              tone="error"
              icon="refresh"
              text={t('common.couldNotUpdate')}
              onPress={() => void query.refetch()}
              style={styles.pinned}
            />
          )}
        </View>
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        <View style={styles.column}>
          {children}
          {floating}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%' },
  hidden: { display: 'none' },
  narrow: { maxWidth: 720 },
  pinned: { marginHorizontal: space.lg, marginBottom: space.sm },
}));
