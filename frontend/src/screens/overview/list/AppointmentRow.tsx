import { clockTimeIn } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Chip } from '../../../components/Chip';
import type { AppointmentEntry } from '../model/entries';
import { LinkRow } from '../task/LinkRow';
import { rowStyles } from '../task/rowStyles';

interface Props {
  appointment: AppointmentEntry;
  serviceName?: string;
  hideCitizenName: boolean;
}

export function AppointmentRow({ appointment, serviceName, hideCitizenName }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, citizenId, date, startsAt, endsAt, timeZone, companionName, cancelled } = appointment;
  const details = [
    [startsAt, endsAt].flatMap((instant) => (instant ? clockTimeIn(instant, timeZone) : [])).join('–'),
    appointment.place,
    companionName && t('overview.withName', { name: companionName }),
    serviceName,
  ];
  return (
    <LinkRow
      picture={appointment.picture}
      title={appointment.title}
      citizenName={hideCitizenName ? undefined : appointment.citizenName}
      isCancelled={cancelled}
      onPress={() => navigation.navigate('DayItem', { id, date, userId: citizenId })}
    >
      <View style={rowStyles.summary}>
        <Aside>{details.filter(Boolean).join(' · ')}</Aside>
        {cancelled && <Chip tone="error" icon="close" label={t('overview.cancelled')} />}
        {appointment.away && <Chip tone="sky" icon="bag-suitcase" label={t('staffTask.away')} />}
      </View>
    </LinkRow>
  );
}
