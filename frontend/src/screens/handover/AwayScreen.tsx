import { addDays, api, daysBetween, type AwayPeriod } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useConfirmDestructive } from '../../hooks/useConfirmDestructive';
import { useMemberSubtitle } from '../../hooks/useMemberSubtitle';
import { useToday } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useMembership } from '../../hooks/useServices';
import { ListScreen } from '../../layouts/ListScreen';
import type { RouteProps } from '../../navigation/routes';
import { capitalised, dateText } from '../../utils/dateText';

function getPhase({ from, to }: AwayPeriod, today: string) {
  if (to < today) return 'ended';
  return from > today ? 'upcoming' : 'current';
}

function AwayPeriodCard({ period }: { period: AwayPeriod }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const confirmDestructive = useConfirmDestructive();
  const isOffline = useOffline();
  const updatePeriod = useApiMutation(api.away.update).mutate;
  const removePeriod = useApiMutation(api.away.remove).mutate;
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { id, serviceId, citizenId, from, to, version } = period;
  const today = useToday(useMembership(serviceId).timeZone);
  const phase = getPhase(period, today);
  const dates = from === to ? [from] : [from, to];
  const title = capitalised(dates.map((date) => dateText(date, 'short', i18n.language)).join(' – '));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmDestructive({
      title: t('away.removeTitle'),
      message: t('away.removeMessage'),
      confirmLabel: t('away.remove'),
    });
    if (isConfirmed) await removePeriod({ id });
  }

  const actions: SheetAction[] = [
    {
      label: t('away.changeDates'),
      icon: 'calendar-edit',
      onPress: () => navigation.navigate('AwayForm', { id, serviceId, citizenId }),
    },
    { label: t('away.remove'), icon: 'trash-can-outline', danger: true, onPress: confirmRemoval },
  ];
  if (phase === 'current' && from < today) {
    actions.unshift({
      label: t('away.backToday'),
      icon: 'home-import-outline',
      onPress: () => updatePeriod({ id, version, from, to: addDays(today, -1) }),
    });
  }

  return (
    <Card padded={false}>
      <ListRow
        icon="bag-suitcase"
        tone={phase === 'ended' ? 'neutral' : 'sky'}
        title={title}
        subtitle={`${t(`away.phases.${phase}`)} · ${t('away.dayCount', { count: daysBetween(from, to) + 1 })}`}
        disabled={isOffline}
        onPress={() => setSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={title}
        actions={actions}
        onClose={() => setSheetOpen(false)}
      />
    </Card>
  );
}

export function AwayScreen({ route: { params } }: RouteProps<'Away'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(api.away.list, params);
  return (
    <ListScreen
      title={t('away.periods')}
      subtitle={useMemberSubtitle(params.serviceId, params.citizenId)}
      query={query}
      items={query.data?.items}
      empty={{ icon: 'bag-suitcase-outline', title: t('away.empty'), hint: t('away.hint') }}
      create={{ label: t('away.add'), onPress: () => navigation.navigate('AwayForm', params) }}
      renderItem={(period) => <AwayPeriodCard period={period} />}
    />
  );
}
