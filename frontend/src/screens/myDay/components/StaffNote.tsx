import { api } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useCanPlanIn } from '../../../hooks/useServices';
import type { DayEntry } from '../model/dayEntries';

/** An appointment's staff note. The day's reply never contains it, so it is fetched separately. */
export function StaffNote({ entry }: { entry: DayEntry }) {
  const { t } = useTranslation();
  const enabled = useCanPlanIn(entry.serviceId) && entry.type === 'appointment';
  const staffNote = useApiQuery(api.appointments.get, { id: entry.id }, { enabled }).data?.staffNote;
  if (!staffNote) return null;
  return (
    <RowGroup>
      <ListRow icon="lock-outline" tone="amber" title={t('myDay.staffNote')} subtitle={staffNote} />
    </RowGroup>
  );
}
