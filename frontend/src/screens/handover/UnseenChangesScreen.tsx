import { alphabetical, api } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Aside } from '../../components/Aside';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { languageOf } from '../../i18n';
import { ListScreen } from '../../layouts/ListScreen';
import { groupBy } from '../../utils/collections';
import { ChangeCard } from '../myDay/components/ChangeCard';

export function UnseenChangesScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(api.planChanges.listUnseen, {});
  const people = query.pages?.flatMap((page) => page.people) ?? [];
  const changesByCitizen = groupBy(query.data ?? [], ({ citizenId }) => citizenId);
  const items = [...changesByCitizen].flatMap(([id, changes]) => {
    const citizen = people.find((person) => person.id === id);
    return citizen ? { id, citizen, changes } : [];
  });
  // Sorted by name, so that a card stays in position when its oldest change is marked as told.
  const compareNames = alphabetical(languageOf(i18n.language));
  items.sort((a, b) => compareNames(a.citizen.displayName, b.citizen.displayName));

  return (
    <ListScreen
      title={t('unseenChanges.title')}
      query={query}
      items={query.data && items}
      skeleton="cards"
      header={items.length > 0 && <Aside>{t('unseenChanges.hint')}</Aside>}
      empty={{ icon: 'eye-check-outline', title: t('unseenChanges.empty') }}
      renderItem={({ citizen, changes }) => (
        <View role="group" aria-label={citizen.displayName}>
          <ListRow
            flush
            leading={<Avatar person={citizen} size={40} />}
            title={citizen.displayName}
            label={t('overview.openDayOf', { name: citizen.displayName })}
            onPress={() => navigation.navigate('CitizenDay', { userId: citizen.id })}
          />
          <ChangeCard changes={changes} people={people} />
        </View>
      )}
    />
  );
}
