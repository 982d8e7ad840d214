import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpload } from '../../hooks/useUpload';
import { radius, space } from '../../theme/metrics';
import { Button } from '../Button';
import { FieldFrame, type FieldProps } from '../inputs/FieldFrame';
import { RemoteImage } from '../RemoteImage';
import { UploadStatus } from '../UploadStatus';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { useBlockSubmit } from './useBlockSubmit';
import { useField, type FieldBinding } from './useField';

/** Binds an optional photo's path. The form cannot be submitted while the upload is unfinished. */
export function PhotoField<Values extends FieldValues>({
  form,
  name,
  ...frame
}: FieldBinding<Values, string | null> & Omit<FieldProps, 'error'>) {
  const { t } = useTranslation();
  const { value: path, onChange, error } = useField<Values, string | null>({ form, name }).input;
  const { uploads, startUpload } = useUpload({ kinds: ['image'], onUploaded: (file) => onChange(file.path) });
  const isUploading = uploads.length > 0;
  useBlockSubmit(form, isUploading);

  return (
    <FieldFrame {...frame} error={error}>
      {uploads.map((upload) => (
        <UploadStatus key={upload.id} upload={upload} />
      ))}
      {!isUploading && path ? (
        <View style={styles.row}>
          <RemoteImage path={path} label={frame.label} style={styles.photo} />
          <Button
            kind="text"
            icon="delete-outline"
            label={t('files.removePhoto')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : null}
      {!isUploading && <PhotoSourceButtons onPicked={startUpload} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  photo: { width: 112, height: 112, marginBottom: space.xs, borderRadius: radius.card },
});
