import { dateIn, type Clash } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { usePeople } from '../../hooks/usePeople';
import { useMembership } from '../../hooks/useServices';
import { formatDateHeading } from '../../utils/dateLabels';
import { formatTimeRange } from '../../utils/timeRangeText';

/** A notice that names who is busy, and opens the list of `clashes`, which must not be empty. */
export function ClashWarning({ serviceId, clashes }: { serviceId: string; clashes: Clash[] }) {
  const { t } = useTranslation();
  const { timeZone } = useMembership(serviceId);
  const people = usePeople(serviceId).data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const userIds = [...new Set(clashes.map(({ userId }) => userId))];
  const getName = (userId?: string) => people?.find(({ id }) => id === userId)?.displayName ?? '';

  function formatPeriod({ startsAt, endsAt }: Clash): string {
    const date = formatDateHeading(dateIn(startsAt, timeZone), 'long');
    return `${date}, ${formatTimeRange({ startsAt, endsAt }, timeZone)}`;
  }

  return (
    <>
      <Notice
        announced
        tone="warning"
        text={t('clashWarning.summary', { count: userIds.length, name: getName(userIds[0]) })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        scroll={false}
        padded={false}
        title={t('clashWarning.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <FlatList
          tabIndex={0}
          data={clashes}
          renderItem={({ item }) => (
            <ListRow
              icon="calendar-alert"
              tone="warning"
              title={`${getName(item.userId)}: ${item.title ?? t('myDay.busy')}`}
              subtitle={formatPeriod(item)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
