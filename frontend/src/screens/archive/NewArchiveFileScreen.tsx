import { api, type ArchiveVisibility } from '@dagsro/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { PersonField } from '../../components/form/peopleFields';
import { useField } from '../../components/form/useField';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { useMe } from '../../contexts/me';
import { useApiForm } from '../../hooks/useApiForm';
import { useAllPagesQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { DESTINATIONS, type Destination } from './audience';
import { FileField } from './FileField';
import { VisibilityInput } from './VisibilityInput';

interface FormValues {
  path: string;
  title: string;
  destination: Destination;
  /** Applies to the `citizen` destination. */
  ownerUserId: string | null;
  visibility: ArchiveVisibility;
}

export function NewArchiveFileScreen({ route }: RouteProps<'NewArchiveFile'>) {
  const { serviceId, citizenId = null } = route.params;
  const { t } = useTranslation();
  const { user } = useMe();
  const { role, serviceName } = useMembership(serviceId);
  const isStaff = role === 'staff';
  const people = useAllPagesQuery(api.profiles.people, { serviceId }, { enabled: isStaff }).data;
  const [id] = useState(createId);
  const form = useApiForm<FormValues>({
    defaults: {
      path: '',
      title: '',
      destination: citizenId ? 'citizen' : 'own',
      ownerUserId: citizenId,
      visibility: 'private',
    },
    save({ destination, ...values }, sendRequest) {
      // A missing citizen is sent as '' to fail validation, since null means the whole service.
      const ownerUserId = { own: user.id, citizen: values.ownerUserId ?? '', service: null }[destination];
      return sendRequest(api.archive.create, { ...values, id, serviceId, ownerUserId });
    },
  });
  const destination = useField<FormValues, Destination>({ form, name: 'destination' }).input;
  const visibility = useField<FormValues, ArchiveVisibility>({ form, name: 'visibility' }).input;
  const ownerUserId = useWatch({ control: form.control, name: 'ownerUserId' });

  /** Each visibility has another audience in another destination, so the strictest one is restored. */
  function changeDestination(nextDestination: Destination): void {
    destination.onChange(nextDestination);
    visibility.onChange(nextDestination === 'service' ? 'members' : 'private');
  }

  return (
    <FormScreen title={t('archive.add')} subtitle={serviceName} form={form}>
      <FileField form={form} name="path" />
      <TextField form={form} name="title" label={t('files.title')} hint={t('archive.titleHint')} />
      {isStaff && (
        <ChoiceChips
          label={t('archive.destinationLabel')}
          options={DESTINATIONS.map((value) => ({ value, label: t(`archive.destination.${value}`) }))}
          value={destination.value}
          onChange={changeDestination}
        />
      )}
      {destination.value === 'citizen' && (
        <PersonField
          form={form}
          name="ownerUserId"
          label={t('role.citizen')}
          serviceId={serviceId}
          roles={['citizen']}
        />
      )}
      <VisibilityInput
        {...visibility}
        isUploader
        serviceId={serviceId}
        destination={destination.value}
        ownerName={people?.find((person) => person.id === ownerUserId)?.displayName}
      />
    </FormScreen>
  );
}
