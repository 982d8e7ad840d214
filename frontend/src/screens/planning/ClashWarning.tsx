import { api, clockTimeIn, dateIn, weekdayOf, type Clash } from '@dagsro/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { ApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePeople } from '../../hooks/usePeople';
import { useMembership } from '../../hooks/useServices';
import { dateText } from '../../utils/dateText';
import type { AppointmentDraft, AppointmentValues } from './appointmentValues';
import { toRepeatInput } from './repeatValues';

const MAX_LISTED_CLASHES = 3;

interface Props {
  form: ApiForm<AppointmentValues>;
  appointment: AppointmentDraft;
  userIds: string[];
}

function useClashes({ form, appointment, userIds }: Props): Clash[] {
  const [date, startTime, endTime, repeatValues] = useWatch({
    control: form.control,
    name: ['date', 'startTime', 'endTime', 'repeat'],
  });
  const repeat = toRepeatInput({ date, repeat: repeatValues });
  const isMovedOffRule = appointment.seriesId && repeat?.weekdays?.includes(weekdayOf(date)) === false;
  const input = {
    serviceId: appointment.serviceId,
    exceptId: appointment.id,
    userIds,
    date,
    startTime,
    endTime,
    repeat: isMovedOffRule ? null : repeat,
  };
  const { findClashes } = api.appointments;
  const query = useApiQuery(findClashes, input, { enabled: findClashes.input.safeParse(input).success });
  return query.data?.items ?? [];
}

/** Lists what `userIds` already have at the form's time. It never blocks saving. */
export function ClashWarning(props: Props) {
  const { t, i18n } = useTranslation();
  const { timeZone } = useMembership(props.appointment.serviceId);
  const people = usePeople(props.appointment.serviceId).data;
  const clashes = useClashes(props);
  if (clashes.length === 0 || !people) return null;

  const formatClash = ({ userId, title, startsAt, endsAt }: Clash) =>
    t(title === null ? 'clashWarning.busy' : 'clashWarning.item', {
      name: people.find(({ id }) => id === userId)?.displayName,
      title,
      date: dateText(dateIn(startsAt, timeZone), 'short', i18n.language),
      times: `${clockTimeIn(startsAt, timeZone)}–${clockTimeIn(endsAt, timeZone)}`,
    });

  const unlistedCount = clashes.length - MAX_LISTED_CLASHES;
  const lines = [
    ...clashes.slice(0, MAX_LISTED_CLASHES).map(formatClash),
    ...(unlistedCount > 0 ? [t('clashWarning.more', { unlistedCount })] : []),
    t('clashWarning.canSave'),
  ];
  return <Notice announced tone="warning" text={lines.join('\n')} />;
}
