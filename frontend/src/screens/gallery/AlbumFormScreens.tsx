import { api, SERVICE_VISIBILITIES, type Album } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../../components/form/fields';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';

function AlbumForm({ serviceId, album }: { serviceId: string; album?: Album }) {
  const { t } = useTranslation();
  const { serviceName } = useMembership(serviceId);
  const [newId] = useState(createId);
  const form = useApiForm<Pick<Album, 'title' | 'visibility' | 'version'>>({
    defaults: album ?? { title: '', visibility: 'members', version: 0 },
    save: (values, sendRequest) =>
      album
        ? sendRequest(api.gallery.updateAlbum, { ...values, id: album.id })
        : sendRequest(api.gallery.createAlbum, { ...values, id: newId, serviceId }),
  });
  return (
    <FormScreen
      title={t(album ? 'gallery.editAlbum' : 'gallery.newAlbum')}
      subtitle={serviceName}
      form={form}
    >
      <TextField form={form} name="title" label={t('files.title')} />
      <ChoiceField
        form={form}
        name="visibility"
        label={t('files.visibility')}
        hint={t('gallery.visibilityHint')}
        options={SERVICE_VISIBILITIES.map((value) => ({ value, label: t(`gallery.visibility.${value}`) }))}
      />
    </FormScreen>
  );
}

export function NewAlbumScreen({ route }: RouteProps<'NewAlbum'>) {
  return <AlbumForm serviceId={route.params.serviceId} />;
}

export function EditAlbumScreen({ route }: RouteProps<'EditAlbum'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.gallery.getAlbum, { id: route.params.albumId });
  return (
    <EditLoader title={t('gallery.editAlbum')} query={query}>
      {(album) => <AlbumForm serviceId={album.serviceId} album={album} />}
    </EditLoader>
  );
}
