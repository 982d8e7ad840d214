import { View } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space, TARGET } from '../../theme/metrics';
import { formatClockTime } from '../../utils/timeSpan';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const FIRST_MINUTE = 6 * 60;
const HALF_HOURS = Array.from({ length: 48 }, (_, index) => formatClockTime(FIRST_MINUTE + index * 30));

interface Props {
  title: string;
  value: string;
  onSelect: (clockTime: string) => void;
  onClose: () => void;
}

/** Selects a whole or half hour with one tap. It is visible while mounted. */
export function TimeSheet({ title, value, onSelect, onClose }: Props) {
  const styles = useStyles();
  const isCramped = useCramped();
  function selectTime(clockTime: string): void {
    onClose();
    onSelect(clockTime);
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      <View style={styles.grid}>
        {HALF_HOURS.map((clockTime) => (
          <Touchable
            key={clockTime}
            selected={clockTime === value}
            onPress={() => selectTime(clockTime)}
            style={[styles.cell, isCramped && styles.wideCell]}
          >
            <View style={[styles.tile, clockTime === value && styles.selectedTile]}>
              <Text
                weight={clockTime.endsWith(':00') ? 'bold' : 'regular'}
                color={clockTime === value ? 'onPrimary' : 'text'}
              >
                {clockTime}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '25%', minHeight: TARGET, padding: space.xs },
  wideCell: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.inset,
  },
  selectedTile: { backgroundColor: colors.primary },
}));
