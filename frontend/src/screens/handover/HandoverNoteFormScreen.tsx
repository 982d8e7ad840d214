import { api } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/fields';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import type { RouteProps } from '../../navigation/routes';
import { createId } from '../../utils/createId';
import { getScopeName } from './scopes';

export function HandoverNoteFormScreen({ route: { params } }: RouteProps<'HandoverNoteForm'>) {
  const { t } = useTranslation();
  const service = useMembership(params.serviceId);
  const [id] = useState(createId);
  const form = useApiForm({
    defaults: { body: '' },
    save: (values, sendRequest) => sendRequest(api.handover.addNote, { id, ...params, ...values }),
  });
  return (
    <FormScreen
      form={form}
      title={t('handover.addNote')}
      subtitle={getScopeName(service, params.departmentId, t)}
    >
      <TextField
        autoFocus
        multiline
        form={form}
        name="body"
        label={t('handover.noteLabel')}
        hint={t('handover.noteHint')}
      />
    </FormScreen>
  );
}
