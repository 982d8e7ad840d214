import { api, SERVICE_VISIBILITIES, type NewsPost } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../../components/form/fields';
import { PhotoField } from '../../components/form/PhotoField';
import { useField } from '../../components/form/useField';
import { Sheet } from '../../components/Sheet';
import { useMe } from '../../contexts/me';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { RichTextInput } from './editor/RichTextInput';
import { NewsArticle } from './NewsArticle';

type NewsValues = Pick<NewsPost, 'title' | 'bodyHtml' | 'imagePath' | 'visibility' | 'version'>;

const EMPTY_POST: NewsValues = {
  title: '',
  bodyHtml: '',
  imagePath: null,
  visibility: 'members',
  version: 0,
};

function NewsForm({ serviceId, post }: { serviceId: string; post?: NewsPost }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { serviceName } = useMembership(serviceId);
  const [newId] = useState(createId);
  const [previewValues, setPreviewValues] = useState<NewsValues | null>(null);
  const form = useApiForm<NewsValues>({
    defaults: post ?? EMPTY_POST,
    save: (values, sendRequest) =>
      post
        ? sendRequest(api.news.update, { ...values, id: post.id })
        : sendRequest(api.news.create, { ...values, id: newId, serviceId }),
  });
  const bodyField = useField<NewsValues, string>({ form, name: 'bodyHtml' });

  return (
    <FormScreen
      title={t(post ? 'news.edit' : 'news.new')}
      subtitle={serviceName}
      saveLabel={t(post ? 'common.save' : 'news.publish')}
      form={form}
    >
      <TextField form={form} name="title" label={t('news.title')} />
      <RichTextInput
        {...bodyField.input}
        label={t('news.body')}
        onPreview={() => setPreviewValues(form.getValues())}
      />
      <ChoiceField
        form={form}
        name="visibility"
        label={t('news.visibilityLabel')}
        options={SERVICE_VISIBILITIES.map((value) => ({ value, label: t(`news.visibility.${value}`) }))}
      />
      <PhotoField form={form} name="imagePath" label={t('news.image')} />
      {previewValues && (
        <Sheet
          visible
          tall
          scroll={false}
          padded={false}
          title={t('news.preview')}
          onClose={() => setPreviewValues(null)}
        >
          <NewsArticle
            title={previewValues.title || t('news.title')}
            bodyHtml={previewValues.bodyHtml}
            byline={post?.authorName ?? user.displayName}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}

export function NewNewsPostScreen({ route }: RouteProps<'NewNewsPost'>) {
  return <NewsForm serviceId={route.params.serviceId} />;
}

export function EditNewsPostScreen({ route }: RouteProps<'EditNewsPost'>) {
  const { t } = useTranslation();
  const query = useApiQuery(api.news.get, { id: route.params.postId });
  return (
    <EditLoader title={t('news.edit')} query={query}>
      {(post) => <NewsForm serviceId={post.serviceId} post={post} />}
    </EditLoader>
  );
}
