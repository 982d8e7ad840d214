import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDayServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../store';
import { GROUPINGS, overviewViewChanged } from '../../../store/overviewView';
import { space } from '../../../theme/metrics';
import { useOverviewView } from '../useOverviewView';
import { DepartmentSheet } from './DepartmentSheet';

interface Props {
  hasTasks: boolean;
  missedCount: number;
  onToggleSelection: () => void;
}

/** The grouping, the department filter, and the buttons for missed tasks and selection mode. */
export const ViewControls = memo(function ViewControls({ hasTasks, missedCount, onToggleSelection }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { grouping, departmentIds } = useOverviewView();
  const departments = useDayServices('staff').flatMap((service) => service.departments);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const filterNames = departments
    .filter(({ id }) => departmentIds.includes(id))
    .map(({ name }) => name)
    .join(', ');

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('overview.groupBy')}
        options={GROUPINGS.map((value) => ({ value, label: t(`overview.groupings.${value}`) }))}
        value={grouping}
        onChange={(value) => dispatch(overviewViewChanged({ grouping: value }))}
      />
      <View style={styles.buttons}>
        {departments.length > 0 && (
          <Button
            kind={filterNames ? 'tonal' : 'text'}
            size="small"
            icon="filter-variant"
            label={
              filterNames ? t('overview.onlyDepartments', { names: filterNames }) : t('overview.departments')
            }
            onPress={() => setSheetOpen(true)}
          />
        )}
        {missedCount > 0 && (
          <Button
            kind="text"
            size="small"
            tone="warning"
            icon="history"
            label={t('overview.missedCount', { count: missedCount })}
            onPress={() => navigation.navigate('MissedTasks')}
          />
        )}
        {hasTasks && (
          <Button kind="text" size="small" label={t('overview.select')} onPress={onToggleSelection} />
        )}
      </View>
      {isSheetOpen && <DepartmentSheet onClose={() => setSheetOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: space.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.xs,
  },
});
