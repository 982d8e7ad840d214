import { api, type Person } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { space } from '../../../theme/metrics';
import { getFirstName } from '../../../utils/names';

interface Props {
  serviceId: string;
  citizen: Person;
  date: string;
}

/** The support note of a task's citizen, and links to their day and away periods. */
export function CitizenSection({ serviceId, citizen, date }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { serviceId, citizenId: citizen.id };
  const supportNote = useApiQuery(api.supportNotes.get, params).data;
  return (
    <RowGroup title={citizen.displayName}>
      <View>
        <ListRow
          icon="hand-heart"
          tone="pink"
          title={t('supportNote.title')}
          subtitle={supportNote?.body === '' && t('supportNote.empty')}
          onPress={() => navigation.navigate('SupportNote', params)}
        />
        {supportNote?.body ? <Text style={styles.supportNote}>{supportNote.body}</Text> : null}
      </View>
      <ListRow
        icon="calendar-check"
        title={t('overview.openDayOf', { name: getFirstName(citizen.displayName) })}
        onPress={() => navigation.navigate('CitizenDay', { userId: citizen.id, date })}
      />
      <ListRow
        icon="bag-suitcase"
        tone="sky"
        title={t('away.periods')}
        onPress={() => navigation.navigate('Away', params)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ supportNote: { paddingHorizontal: space.lg, paddingBottom: space.md } });
