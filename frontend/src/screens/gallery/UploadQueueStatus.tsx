import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { UploadStatus } from '../../components/UploadStatus';
import type { Upload } from '../../hooks/useUpload';
import { isRefusal } from '../../services/api/ApiError';
import { space } from '../../theme/metrics';

/** Renders the running upload, or else the first failed one. Its Retry applies to every failed upload. */
export function UploadQueueStatus({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  const upload = uploads.find(({ error }) => !error) ?? uploads[0];
  if (!upload) return null;
  const otherUploads = uploads.filter(({ id }) => id !== upload.id);
  const failedCount = otherUploads.filter(({ error }) => error).length;
  const queuedCount = otherUploads.length - failedCount;
  const retryAll = () => uploads.filter(({ error }) => !isRefusal(error)).forEach(({ retry }) => retry());
  return (
    <View style={styles.queue}>
      <UploadStatus upload={{ ...upload, retry: retryAll }} />
      {queuedCount > 0 && (
        <Text variant="small" color="secondary" center>
          {t('gallery.moreUploads', { count: queuedCount })}
        </Text>
      )}
      {failedCount > 0 && (
        <Text variant="small" color="secondary" center>
          {t('gallery.otherFailures', { count: failedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ queue: { gap: space.xs } });
