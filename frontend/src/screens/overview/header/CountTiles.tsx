import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCramped } from '../../../hooks/useCramped';
import { COUNT_FILTERS, type CountFilter } from '../../../store/overviewView';
import type { Tone } from '../../../theme/colors';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import type { TaskCounts } from '../model/filters';

const TONES: Record<CountFilter, Tone> = {
  overdue: 'error',
  mine: 'lilac',
  notTaken: 'sky',
  done: 'success',
};
const FOUR_COLUMN_MIN_WIDTH = 320;

interface Props {
  /** Undefined until the overview has loaded. */
  counts: TaskCounts | undefined;
  /** Leave undefined where the tiles navigate instead of filtering. */
  activeFilter?: CountFilter | null;
  onPress: (countFilter: CountFilter) => void;
}

export function CountTiles({ counts, activeFilter, onPress }: Props) {
  const { t } = useTranslation();
  const { tones } = useTheme().colors;
  const hasTwoColumns = useCramped(FOUR_COLUMN_MIN_WIDTH);
  return (
    <View style={styles.tiles}>
      {COUNT_FILTERS.map((countFilter) => {
        const tone = TONES[countFilter];
        const isActive = countFilter === activeFilter;
        const color = isActive ? 'onPrimary' : tone;
        const name = t(`overview.counts.${countFilter}`);
        return (
          <Touchable
            key={countFilter}
            label={counts ? `${name}: ${counts[countFilter]}` : name}
            selected={activeFilter === undefined ? undefined : isActive}
            onPress={() => onPress(countFilter)}
            style={[
              styles.tile,
              hasTwoColumns && styles.halfWidth,
              { backgroundColor: isActive ? tones[tone].ink : tones[tone].tint },
            ]}
          >
            <Text variant="title" color={color} center>
              {counts?.[countFilter] ?? '–'}
            </Text>
            <Text variant="caption" weight="semibold" color={color} center>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flex: 1, paddingVertical: space.sm, borderRadius: radius.button },
  halfWidth: { minWidth: '45%' },
});
