import type { FileKind } from '@dagsro/contract';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/device';
import { useFileUrl } from '../../hooks/useFileUrl';
import { space } from '../../theme/metrics';
import { Icon } from '../Icon';
import { RemoteImage } from '../RemoteImage';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ViewerError, ViewerSpinner } from './viewerStates';

export interface ViewerItem {
  id: string;
  path: string;
  kind: FileKind;
  title: string | null;
}

interface ContentProps {
  item: ViewerItem;
  label: string;
  onRetry: () => void;
}

/** The thumbnail is displayed while the full image loads, and in its place when only it is cached. */
function ImageContent({ item: { path }, label, onRetry }: ContentProps) {
  const imageProps = { path, contentFit: 'contain', style: styles.image } as const;
  const fallback = <RemoteImage {...imageProps} label={label} fallback={<ViewerError onRetry={onRetry} />} />;
  return (
    <>
      <RemoteImage {...imageProps} fallback={<></>} />
      <RemoteImage {...imageProps} variant="full" label={label} fallback={fallback} />
    </>
  );
}

function VideoOrPdfContent({ item: { path, kind }, label, onRetry }: ContentProps) {
  const { Video, Pdf } = useDevice().views;
  const isFocused = useIsFocused();
  const { url, error } = useFileUrl(path, 'full');
  // The first URL is kept, since a renewed one would restart the video or document.
  const [uri, setUri] = useState(url);
  if (url && !uri) setUri(url);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed || (error && !uri)) return <ViewerError error={error} onRetry={onRetry} />;
  if (!uri) return <ViewerSpinner />;
  const viewProps = { uri, label, onError: () => setHasFailed(true) };
  return kind === 'video' ? <Video {...viewProps} paused={!isFocused} /> : <Pdf {...viewProps} />;
}

/** One file in the viewer. Without `autoPlay`, a video waits for a tap, so that swiping starts no sound. */
export function ViewerPage({ item, autoPlay }: { item: ViewerItem; autoPlay: boolean }) {
  const { t } = useTranslation();
  const { refetch } = useFileUrl(item.path, 'full');
  const [isStarted, setIsStarted] = useState(autoPlay);
  const [retryCount, setRetryCount] = useState(0);

  if (item.kind === 'video' && !isStarted) {
    return (
      <Touchable label={t('files.playVideo')} onPress={() => setIsStarted(true)} style={styles.playButton}>
        <Icon name="play-circle" size={96} color="white" />
        <Text variant="subheading" color="white">
          {t('files.playVideo')}
        </Text>
      </Touchable>
    );
  }
  const Content = item.kind === 'image' ? ImageContent : VideoOrPdfContent;
  return (
    <Content
      key={retryCount}
      item={item}
      label={item.title ?? t(`files.kind.${item.kind}`)}
      onRetry={() => void refetch().then(() => setRetryCount((count) => count + 1))}
    />
  );
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
  playButton: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
