import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Upload } from '../hooks/useUpload';
import { isRefusal } from '../services/api/ApiError';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/metrics';
import { getErrorText } from '../utils/errorText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** The progress of `upload`, or its error. Retry is offered unless the file itself was refused. */
export function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { file, percent, error, retry, cancel } = upload;
  const { name } = file;
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <Text variant="small" weight="semibold" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <IconButton icon="close" label={t('files.cancelUpload', { name })} size={40} onPress={cancel} />
      </View>
      {error ? (
        <View style={styles.failure}>
          <Notice tone="error" text={getErrorText(error)} />
          {!isRefusal(error) && (
            <Button kind="outline" icon="refresh" label={t('files.retry')} onPress={retry} />
          )}
        </View>
      ) : (
        <ProgressBar value={percent} total={100} label={t('files.uploading', { name })} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  name: { flex: 1 },
  failure: { gap: space.sm },
}));
