import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Aside } from '../../../components/Aside';
import { Avatar } from '../../../components/Avatar';
import { CardSegment } from '../../../components/CardSegment';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { space, TARGET } from '../../../theme/metrics';
import { joinLabelParts } from '../../../utils/joinText';
import type { ClosedToggleRow, GroupRow, ServiceRow } from '../model/rows';

const SERVICE_TONES = ['lilac', 'sky', 'amber', 'pink'] as const;
const CLOSED_STATUSES = ['done', 'skipped', 'cancelled', 'ended'] as const;

interface ToggleProps<Row> {
  row: Row;
  onToggle: (rowId: string) => void;
}

function useGroupTitle({ name = '', titleKey }: GroupRow | ClosedToggleRow): string {
  const { t } = useTranslation();
  return titleKey ? t(`overview.groups.${titleKey}`) : name;
}

export function ServiceHeader({ row, onToggle }: ToggleProps<ServiceRow>) {
  const { t } = useTranslation();
  const { id, name, index, isExpanded, openCount, overdueCount } = row;
  const openText = t('overview.openCount', { count: openCount });
  const overdueText = overdueCount > 0 && t('overview.overdueCount', { count: overdueCount });
  return (
    <Touchable
      label={joinLabelParts([name, openText, overdueText])}
      aria-expanded={isExpanded}
      onPress={() => onToggle(id)}
      style={[styles.row, styles.service]}
    >
      <IconTile icon="home-heart" tone={SERVICE_TONES[index % SERVICE_TONES.length]} size={36} />
      <View style={styles.wrappingRow}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {name}
        </Text>
        {(!isExpanded || openCount === 0) && <Chip label={openText} />}
        {overdueText && <Chip tone="error" label={overdueText} />}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

/** A citizen's header opens their day on `date`. */
export function GroupHeader({ row, date }: { row: GroupRow; date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name = '', citizenId, citizenPhotoPath = null, closedCount, taskCount } = row;
  const title = useGroupTitle(row);
  const heading = (
    <Text role="heading" aria-level={3} variant="subheading" style={styles.shrinking}>
      {title}
    </Text>
  );
  return (
    <CardSegment isFirst>
      <View style={[styles.wrappingRow, styles.cardRow]}>
        {citizenId ? (
          <Touchable
            label={t('overview.openDayOf', { name })}
            onPress={() => navigation.navigate('CitizenDay', { userId: citizenId, date })}
            style={[styles.row, styles.title]}
          >
            <Avatar person={{ displayName: name, photoPath: citizenPhotoPath }} size={32} />
            {heading}
            <Icon name="chevron-right" size={20} color="hint" />
          </Touchable>
        ) : (
          <View style={[styles.row, styles.title]}>{heading}</View>
        )}
        {taskCount > 0 && (
          <View style={styles.row}>
            <Aside aria-hidden>{t('controls.progress', { value: closedCount, total: taskCount })}</Aside>
            <ProgressBar label={title} value={closedCount} total={taskCount} />
          </View>
        )}
      </View>
    </CardSegment>
  );
}

export function ClosedToggle({ row, onToggle }: ToggleProps<ClosedToggleRow>) {
  const { t } = useTranslation();
  const groupTitle = useGroupTitle(row);
  const countsText = CLOSED_STATUSES.filter((status) => row[status] > 0)
    .map((status) => t(`overview.closedCounts.${status}`, { count: row[status] }))
    .join(', ');
  const label = countsText || t('overview.reopened');
  return (
    <CardSegment isLast={!row.isExpanded}>
      <Touchable
        label={`${label}, ${groupTitle}`}
        aria-expanded={row.isExpanded}
        onPress={() => onToggle(row.id)}
        style={[styles.row, styles.cardRow]}
      >
        <Aside style={styles.title}>{label}</Aside>
        <Icon name={row.isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrappingRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  service: { gap: space.md, marginBottom: space.sm },
  cardRow: { paddingHorizontal: space.lg },
  title: { flexGrow: 1, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
});
