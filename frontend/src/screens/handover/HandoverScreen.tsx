import { api, clockTimeIn, dateIn, type Membership } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { CreateButton } from '../../components/CreateButton';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOffline } from '../../hooks/useOffline';
import { useDayServices, useMembership, usePickedServiceId } from '../../hooks/useServices';
import { QueryFallback } from '../../layouts/QueryFallback';
import { Screen } from '../../layouts/Screen';
import { useScrollProps } from '../../layouts/useScrollProps';
import { space } from '../../theme/metrics';
import { dateText } from '../../utils/dateText';
import { useClock } from '../overview/useClock';
import { HandoverItemRow } from './HandoverItemRow';
import { buildHandoverSections } from './handoverSections';
import { ScopePicker } from './ScopePicker';
import { getDefaultScope } from './scopes';

function HandoverList({ initialService }: { initialService: Membership }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const clock = useClock();
  const [scope, setScope] = useState(getDefaultScope(initialService));
  const { timeZone } = useMembership(scope.serviceId);
  const query = useApiQuery(api.handover.get, scope);
  const handover = query.data;
  const sections = useMemo(() => (handover ? buildHandoverSections(handover, clock) : []), [handover, clock]);

  return (
    <Screen
      title={t('handover.title')}
      subtitle={
        handover &&
        t('handover.since', {
          date: dateText(dateIn(handover.since, timeZone), 'short', i18n.language),
          time: clockTimeIn(handover.since, timeZone),
        })
      }
      query={query}
      floating={
        <CreateButton
          icon="pencil"
          label={t('handover.addNote')}
          disabled={isOffline}
          onPress={() => navigation.navigate('HandoverNoteForm', scope)}
        />
      }
    >
      <SectionList
        {...useScrollProps(query, true)}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScopePicker scope={scope} onChange={setScope} />
          </View>
        }
        ListEmptyComponent={
          handover ? (
            <EmptyState icon="check-all" title={t('handover.empty')} hint={t('handover.emptyHint')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeading title={t(`handover.sections.${section.key}`)} trailing={section.data.length} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <HandoverItemRow item={item} timeZone={timeZone} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

export function HandoverScreen() {
  const services = useDayServices('staff');
  const pickedServiceId = usePickedServiceId();
  const initialService = services.find(({ serviceId }) => serviceId === pickedServiceId) ?? services[0];
  return initialService ? <HandoverList initialService={initialService} /> : null;
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  sectionHeader: { paddingTop: space.xs, paddingBottom: space.sm },
});
