import { api, type SupportNote } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMemberSubtitle } from '../../hooks/useMemberSubtitle';
import { EditLoader } from '../../layouts/EditLoader';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import type { CitizenParams } from './routes';

function SupportNoteForm({ params, note }: { params: CitizenParams; note: SupportNote }) {
  const { t } = useTranslation();
  const [initialVersion] = useState(note.version);
  const form = useApiForm({
    defaults: { body: note.body, version: note.version },
    save: (values, sendRequest) => sendRequest(api.supportNotes.save, { ...params, ...values }),
  });
  const hasConflict = note.version !== initialVersion && form.status === 'editing';
  return (
    <FormScreen
      form={form}
      title={t('supportNote.title')}
      subtitle={useMemberSubtitle(params.serviceId, params.citizenId)}
    >
      <TextField
        multiline
        form={form}
        name="body"
        label={t('supportNote.label')}
        hint={t('supportNote.hint')}
      />
      {hasConflict && (
        <Notice
          tone="warning"
          text={t('supportNote.conflict', { name: note.updatedByName, body: note.body })}
        />
      )}
      <Notice tone="lilac" icon="lock-outline" text={t('supportNote.staffOnly')} />
    </FormScreen>
  );
}

export function SupportNoteFormScreen({ route: { params } }: RouteProps<'SupportNoteForm'>) {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('supportNote.title')} query={useApiQuery(api.supportNotes.get, params)}>
      {(note) => <SupportNoteForm params={params} note={note} />}
    </EditLoader>
  );
}
