import { api, type ArchiveFile, type ArchiveVisibility } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { useField } from '../../components/form/useField';
import { useMe } from '../../contexts/me';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { getDestination } from './audience';
import { VisibilityInput } from './VisibilityInput';

function ArchiveFileForm({ file }: { file: ArchiveFile }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const form = useApiForm({
    defaults: file,
    save: (values, sendRequest) => sendRequest(api.archive.update, values),
  });
  const visibility = useField<ArchiveFile, ArchiveVisibility>({ form, name: 'visibility' }).input;
  return (
    <FormScreen title={t('archive.edit')} form={form}>
      <TextField form={form} name="title" label={t('files.title')} />
      <VisibilityInput
        {...visibility}
        serviceId={file.serviceId}
        destination={getDestination(file, user.id)}
        ownerName={file.ownerName}
        isUploader={file.uploaderId === user.id}
      />
    </FormScreen>
  );
}

export function EditArchiveFileScreen({ route }: RouteProps<'EditArchiveFile'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.archive.get, { id: route.params.fileId });
  return (
    <EditLoader title={t('archive.edit')} query={query}>
      {(file) => <ArchiveFileForm file={file} />}
    </EditLoader>
  );
}
