import { api, type Profile } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { PhotoField } from '../../components/form/PhotoField';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { getFirstName } from '../../utils/names';

function ProfileForm({ serviceId, profile }: { serviceId: string; profile: Profile }) {
  const { t } = useTranslation();
  const canRename = useMembership(serviceId).role !== 'citizen';
  const { id: userId, version, displayName, photoPath, about } = profile;
  const form = useApiForm({
    defaults: { version, displayName, photoPath, about: about ?? '' },
    save: (values, sendRequest) => sendRequest(api.profiles.update, { serviceId, userId, ...values }),
  });

  return (
    <FormScreen title={t('profiles.edit')} form={form}>
      <PhotoField form={form} name="photoPath" label={t('profiles.photo')} hint={t('profiles.photoHint')} />
      {canRename && (
        <TextField form={form} name="displayName" label={t('profiles.name')} autoCapitalize="words" />
      )}
      <TextField
        multiline
        form={form}
        name="about"
        label={t('profiles.about', { name: getFirstName(displayName) })}
        hint={t(`profiles.audience.${profile.role}`)}
      />
    </FormScreen>
  );
}

export function ProfileFormScreen({ route }: RouteProps<'ProfileForm'>) {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('profiles.edit')} query={useApiQuery(api.profiles.get, route.params)}>
      {(profile) => <ProfileForm serviceId={route.params.serviceId} profile={profile} />}
    </EditLoader>
  );
}
