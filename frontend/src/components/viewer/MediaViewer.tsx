import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View, type LayoutRectangle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { QueryResult } from '../../hooks/useApiQuery';
import { makeStyles } from '../../theme/makeStyles';
import { space, TARGET } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { ViewerItem } from './ViewerPage';
import { ViewerPager } from './ViewerPager';
import { ViewerError, ViewerSpinner } from './viewerStates';

/** The bars do not scroll, so their font scale is capped. */
const MAX_SCALE = 1.5;

interface Props {
  /** Undefined while `query` has no data. */
  items: readonly ViewerItem[] | undefined;
  query?: QueryResult<unknown>;
  index?: number;
  onIndexChange?: (index: number) => void;
  /** Includes the items of pages that have not been fetched. */
  totalCount?: number;
  actions?: ReactNode;
}

function PagerControls({
  index,
  totalCount,
  onIndexChange,
}: Required<Pick<Props, 'index' | 'totalCount' | 'onIndexChange'>>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = t('controls.progress', { value: index + 1, total: totalCount });
  useAnnouncement(position);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        color="white"
        size={64}
        label={t('files.previous')}
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text weight="semibold" color="white" center maxScale={MAX_SCALE} style={styles.fill}>
        {position}
      </Text>
      <IconButton
        icon="chevron-right"
        color="white"
        size={64}
        label={t('files.next')}
        disabled={index === totalCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

/** The full-screen viewer for photos, videos and PDFs. */
export function MediaViewer({
  items,
  query,
  index = 0,
  onIndexChange = () => {},
  totalCount = 1,
  actions,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const item = items?.[index];

  function renderContent(): ReactNode {
    if (!items && query?.error)
      return <ViewerError error={query.error} onRetry={() => void query.refetch()} />;
    if (!items || !item || !layout?.width) return <ViewerSpinner />;
    const { width, height } = layout;
    // Rotation changes every page's offset, so the pager is remounted at the current index.
    return (
      <ViewerPager
        key={width}
        items={items}
        index={index}
        onIndexChange={onIndexChange}
        width={width}
        height={height}
      />
    );
  }

  return (
    <SafeAreaView style={styles.stage}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.bar}>
        <IconButton icon="close" color="white" label={t('controls.close')} onPress={navigation.goBack} />
        {item && (
          <Text
            role="heading"
            aria-level={1}
            variant="subheading"
            color="white"
            center
            numberOfLines={4}
            maxScale={MAX_SCALE}
            style={styles.fill}
          >
            {item.title ?? t(`files.kind.${item.kind}`)}
          </Text>
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        {renderContent()}
      </View>
      {item && totalCount > 1 && (
        <PagerControls index={index} totalCount={totalCount} onIndexChange={onIndexChange} />
      )}
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  fill: { flex: 1 },
  actions: { minWidth: TARGET },
}));
