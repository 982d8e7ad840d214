import { api, type RosterShift } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EditDeleteMenu } from '../../components/EditDeleteMenu';
import { Text } from '../../components/Text';
import { useMembership } from '../../hooks/useServices';
import { dateText } from '../../utils/dateText';
import { joinDetails } from '../../utils/joinText';
import { formatTimeRange } from '../../utils/timeRangeText';
import { ItemSummary } from '../dayTools/ItemSummary';

interface Props {
  shift: RosterShift;
  selectedDate: string;
}

/** A night shift is listed on two dates, and this chip names the one that is not selected. */
function NightShiftChip({ shift, selectedDate }: Props) {
  const { t, i18n } = useTranslation();
  const label =
    shift.date === selectedDate
      ? t('roster.nightUntil', { weekday: dateText(shift.lastDate, 'weekday', i18n.language) })
      : t('roster.nightFrom', { weekday: dateText(shift.date, 'weekday', i18n.language) });
  return <Chip tone="lilac" icon="weather-night" label={label} />;
}

export function ShiftCard({ shift, selectedDate }: Props) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { id, serviceId, staff } = shift;
  const { timeZone, role, departments } = useMembership(serviceId);
  const departmentName = departments.find((department) => department.id === shift.departmentId)?.name;
  const timeText = formatTimeRange(shift, timeZone);
  const dateAndTime = `${dateText(shift.date, 'short', i18n.language)} ${timeText}`;
  return (
    <Card label={staff.displayName}>
      <ItemSummary
        image={<Avatar person={staff} size={64} />}
        title={staff.displayName}
        details={[joinDetails([staff.jobTitle ?? t('role.staff'), departmentName])]}
        trailing={
          role === 'staff' && (
            <EditDeleteMenu
              id={id}
              title={t('roster.shiftTitle', { name: staff.displayName, time: dateAndTime })}
              deleteEndpoint={api.shifts.remove}
              deleteMessage={t('roster.deleteMessage')}
              onEdit={() => navigation.navigate('EditShift', { id, serviceId })}
            />
          )
        }
      >
        <Text weight="semibold">{timeText}</Text>
        {shift.lastDate !== shift.date && <NightShiftChip shift={shift} selectedDate={selectedDate} />}
      </ItemSummary>
    </Card>
  );
}
