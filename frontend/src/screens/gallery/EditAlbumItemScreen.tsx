import { api, type AlbumItem } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwitchField, TextField } from '../../components/form/fields';
import { RemoteImage } from '../../components/RemoteImage';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { radius } from '../../theme/metrics';

function AlbumItemForm({ item }: { item: AlbumItem }) {
  const { t } = useTranslation();
  const form = useApiForm({
    defaults: { title: item.title ?? '', isHidden: item.visibility === 'members', version: item.version },
    save: ({ isHidden, ...values }, sendRequest) =>
      sendRequest(api.gallery.updateItem, {
        ...values,
        id: item.id,
        visibility: isHidden ? 'members' : null,
      }),
  });
  return (
    <FormScreen title={t('common.edit')} form={form}>
      {item.kind === 'image' && <RemoteImage path={item.path} style={styles.preview} />}
      <TextField form={form} name="title" label={t('gallery.caption')} hint={t('gallery.captionHint')} />
      <SwitchField form={form} name="isHidden" label={t('gallery.hide')} hint={t('gallery.hideHint')} />
    </FormScreen>
  );
}

export function EditAlbumItemScreen({ route }: RouteProps<'EditAlbumItem'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.gallery.getItem, { id: route.params.itemId });
  return (
    <EditLoader title={t('common.edit')} query={query}>
      {(item) => <AlbumItemForm item={item} />}
    </EditLoader>
  );
}

const styles = StyleSheet.create({ preview: { height: 180, borderRadius: radius.card } });
