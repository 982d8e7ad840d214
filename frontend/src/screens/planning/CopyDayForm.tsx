import { api, type MyDay } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleField } from '../../components/form/peopleFields';
import { useField } from '../../components/form/useField';
import { ListRow } from '../../components/ListRow';
import { Picture } from '../../components/Picture';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/Toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { useMemberSubtitle } from '../../hooks/useMemberSubtitle';
import { useMembership } from '../../hooks/useServices';
import { FormScreen } from '../../layouts/FormScreen';
import { createId } from '../../utils/createId';
import { dateText } from '../../utils/dateText';
import { listCopyableItems } from './copyableItems';
import { DatesInput } from './DatesInput';

interface CopyDayValues {
  toDates: string[];
  toUserIds: string[];
}

export function CopyDayForm({ day, serviceId }: { day: MyDay; serviceId: string }) {
  const { t, i18n } = useTranslation();
  const [id] = useState(createId);
  const items = listCopyableItems(day, useMembership(serviceId));
  const subtitle = useMemberSubtitle(serviceId, day.userId);
  const form = useApiForm<CopyDayValues>({
    defaults: { toDates: [], toUserIds: [day.userId] },
    async save(values, sendRequest) {
      const input = { ...values, id, serviceId, fromUserId: day.userId, fromDate: day.date };
      const { created, alreadyThere } = await sendRequest(api.myDay.copy, input);
      const sentences = [t('copyDay.created', { count: created })];
      if (alreadyThere > 0) sentences.push(t('copyDay.alreadyThere', { count: alreadyThere }));
      showToast({ tone: created > 0 ? 'success' : 'warning', text: sentences.join(' ') });
    },
  });
  const toDates = useField<CopyDayValues, string[]>({ form, name: 'toDates' }).input;

  return (
    <FormScreen title={t('copyDay.title')} subtitle={subtitle} form={form} saveLabel={t('copyDay.submit')}>
      <DatesInput {...toDates} label={t('copyDay.toDates')} firstDate={day.date} />
      <PeopleField
        form={form}
        name="toUserIds"
        serviceId={serviceId}
        roles={['citizen']}
        label={t('copyDay.toCitizens')}
        hint={t('copyDay.toCitizensHint')}
      />
      <RowGroup title={t('copyDay.source', { date: dateText(day.date, 'long', i18n.language) })}>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<Picture picture={item.picture} size={40} />}
            title={item.title}
            trailing={item.clockTime}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
