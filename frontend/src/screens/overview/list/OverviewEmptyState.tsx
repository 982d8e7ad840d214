import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useLocalToday } from '../../../hooks/useLocalToday';
import { useOwnDayQuery } from '../overviewQueries';

interface Props {
  date: string;
  isFiltering: boolean;
  /** Whether citizens have appointments or own tasks, which the department grouping omits. */
  hasCitizenPlans: boolean;
  onClearFilters: () => void;
}

export function OverviewEmptyState({ date, isFiltering, hasCitizenPlans, onClearFilters }: Props) {
  const { t } = useTranslation();
  const today = useLocalToday();
  const hasOwnTimeline = Boolean(useOwnDayQuery(date).data?.timeline.length);

  if (isFiltering) {
    return (
      <EmptyState
        icon="filter-variant"
        title={t('overview.noMatches')}
        action={{ kind: 'outline', label: t('overview.showAll'), onPress: onClearFilters }}
      />
    );
  }
  const nothingPlanned = t(date === today ? 'myDay.emptyToday' : 'overview.emptyDate');
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={hasCitizenPlans || hasOwnTimeline ? t('overview.noStaffTasks') : nothingPlanned}
      hint={t(hasCitizenPlans ? 'overview.citizenPlansHint' : 'overview.emptyHint')}
    />
  );
}
