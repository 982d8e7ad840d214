import type { FileVariant } from '@dagsro/contract';
import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../contexts/device';
import { useFileUrl } from '../hooks/useFileUrl';
import { useOffline } from '../hooks/useOffline';
import { isRefusal } from '../services/api/ApiError';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';

interface Props {
  path: string;
  /** The thumbnail's longest edge is 640 pixels. */
  variant?: FileVariant;
  /** The name for screen readers. Without it the image is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Rendered when the image cannot be loaded. */
  fallback?: ReactNode;
  /** Must give the image its size. */
  style?: StyleProp<ViewStyle>;
}

/** An uploaded image. It is cached by `path`, so it survives a new signature and also renders offline. */
export function RemoteImage({ path, variant = 'thumbnail', label, contentFit, fallback, style }: Props) {
  const styles = useStyles();
  const { serverUrl } = useDevice();
  const isOffline = useOffline();
  const { url, error } = useFileUrl(path, variant);
  // expo-image needs a URI to look up `cacheKey`. When none can be signed, the unsigned one serves.
  const uri = url ?? (isOffline || error ? `${serverUrl}/media/${path}?variant=${variant}` : undefined);
  // A new URI or a change in connectivity retries a failed load.
  const attemptKey = `${uri} ${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  if (failedAttemptKey && failedAttemptKey !== attemptKey) setFailedAttemptKey(undefined);

  return (
    <View style={[styles.frame, style]}>
      {failedAttemptKey || isRefusal(error)
        ? (fallback ?? <Icon name="image-off-outline" color="hint" />)
        : uri && (
            <Image
              source={{ uri, cacheKey: `${path}/${variant}` }}
              cachePolicy="memory-disk"
              recyclingKey={path}
              accessibilityLabel={label ?? ''}
              accessible={Boolean(label)}
              contentFit={contentFit}
              onError={() => setFailedAttemptKey(attemptKey)}
              style={StyleSheet.absoluteFill}
            />
          )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
}));
