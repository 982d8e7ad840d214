import { field, type UploadedFile } from '@dagsro/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBlockSubmit } from '../../components/form/useBlockSubmit';
import { useField, type FieldBinding } from '../../components/form/useField';
import { IconButton } from '../../components/IconButton';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { UploadStatus } from '../../components/UploadStatus';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useUpload } from '../../hooks/useUpload';
import { FileThumbnail } from './FileThumbnail';

/** Binds the path of one uploaded photo, video or PDF. */
export function FileField<Values extends FieldValues>({ form, name }: FieldBinding<Values, string>) {
  const { t } = useTranslation();
  const { value: path, onChange, error } = useField<Values, string>({ form, name }).input;
  const [file, setFile] = useState<UploadedFile>();
  const { uploads, startUpload } = useUpload({
    kinds: field.FILE_KINDS,
    onUploaded(uploadedFile) {
      setFile(uploadedFile);
      onChange(uploadedFile.path);
    },
  });
  const { pickFromLibrary, pickFromCamera, pickDocument } = useFilePicker(startUpload);
  const [upload] = uploads;
  useBlockSubmit(form, upload !== undefined);

  function renderContent() {
    if (upload) return <UploadStatus upload={upload} />;
    if (file?.path === path) {
      const removeButton = (
        <IconButton icon="close" label={t('archive.removeFile')} onPress={() => onChange('')} />
      );
      return (
        <RowGroup>
          <ListRow title={file.name} leading={<FileThumbnail file={file} />} trailing={removeButton} />
        </RowGroup>
      );
    }
    return (
      <RowGroup>
        <ListRow
          icon="image-outline"
          tone="pink"
          title={t('archive.chooseMedia')}
          onPress={() => pickFromLibrary({ videos: true })}
        />
        <ListRow icon="camera-outline" title={t('files.takePhoto')} onPress={pickFromCamera} />
        <ListRow
          icon="file-document-outline"
          tone="sky"
          title={t('archive.choosePdf')}
          onPress={pickDocument}
        />
      </RowGroup>
    );
  }

  return (
    <FieldFrame label={t('archive.file')} error={error && !path ? t('archive.fileRequired') : error}>
      {renderContent()}
    </FieldFrame>
  );
}
