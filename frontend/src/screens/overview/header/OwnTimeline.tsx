import { clockTimeIn, type TimelineItem } from '@dagsro/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Picture } from '../../../components/Picture';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { space } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinText';
import { getShortNames } from '../model/entries';
import { useOwnDayQuery } from '../overviewQueries';
import { useClock } from '../useClock';

const PICTURE_SIZE = 44;

/** The staff member's own timeline on `date`. Several items collapse to the next one. */
export const OwnTimeline = memo(function OwnTimeline({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now, getTimeZone } = useClock();
  const day = useOwnDayQuery(date).data;
  const [isExpanded, setExpanded] = useState(false);
  if (!day) return null;

  const { timeline, userId } = day;
  const shortNames = getShortNames(day.people);

  function getTitle({ title, startsAt, serviceId, ownerUserId }: TimelineItem): string {
    const citizen = ownerUserId !== userId && t('overview.withName', { name: shortNames.get(ownerUserId) });
    return [clockTimeIn(startsAt, getTimeZone(serviceId)), title, citizen].filter(Boolean).join(' ');
  }

  function getSubtitle({ cancelled, endsAt, serviceId, place }: TimelineItem): string {
    if (cancelled) return t('myDay.cancelled');
    const end = endsAt && t('myDay.until', { time: clockTimeIn(endsAt, getTimeZone(serviceId)) });
    return joinDetails([end, place]);
  }

  const rows = timeline.map((item) => (
    <ListRow
      key={item.id}
      leading={<Picture picture={item.picture} size={PICTURE_SIZE} />}
      title={getTitle(item)}
      subtitle={getSubtitle(item)}
      onPress={() => navigation.navigate('DayItem', { id: item.id, userId: item.ownerUserId, date })}
    />
  ));
  if (rows.length <= 1) return <RowGroup>{rows}</RowGroup>;

  const nextItem = timeline.find((item) => !item.cancelled && Date.parse(item.endsAt ?? item.startsAt) > now);
  const previewItem = isExpanded ? undefined : nextItem;
  const title = previewItem ? getTitle(previewItem) : t('overview.timeline');
  const subtitle = previewItem
    ? t('overview.timelineMore', { count: timeline.length - 1 })
    : t('overview.timelineCount', { count: timeline.length });
  return (
    <RowGroup>
      <Touchable
        label={`${title}, ${subtitle}`}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Picture picture={previewItem?.picture ?? 'appointment'} size={PICTURE_SIZE} />
        <View style={styles.textColumn}>
          <Text weight="bold">{title}</Text>
          <Aside>{subtitle}</Aside>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && rows}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  textColumn: { flex: 1 },
});
