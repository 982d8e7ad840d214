import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../utils/joinText';
import { formatTimeRange } from '../../../utils/timeRangeText';
import type { AppointmentEntry } from '../model/entries';
import { formatOtherDate, getAwayFlag, type Flag } from '../model/taskText';
import { LinkRow } from '../task/LinkRow';

interface Props {
  appointment: AppointmentEntry;
  listDate: string;
  serviceName?: string;
  hideCitizenName: boolean;
}

export function AppointmentRow({ appointment, listDate, serviceName, hideCitizenName }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, citizenId, date, startsAt, endsAt, timeZone, companionName, cancelled } = appointment;
  const text = joinDetails([
    formatOtherDate(date, listDate),
    formatTimeRange({ startsAt, endsAt }, timeZone),
    appointment.place ?? serviceName,
    companionName && t('overview.withName', { name: companionName }),
  ]);
  const flags: Flag[] = [];
  if (cancelled) flags.push({ label: t('myDay.cancelled'), icon: 'close', tone: 'error' });
  if (appointment.away) flags.push(getAwayFlag());

  return (
    <LinkRow
      picture={appointment.picture}
      title={appointment.title}
      citizenName={hideCitizenName ? undefined : appointment.citizenName}
      summary={{ text, flags }}
      isCancelled={cancelled}
      onPress={() => navigation.navigate('DayItem', { id, date, userId: citizenId })}
    />
  );
}
