import type { PictureKey } from '@dagsro/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import { languageOf } from '../../i18n';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { pictureName } from '../../utils/pictureSearch';
import { EmptyState } from '../EmptyState';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** At normal text size. It fits the longest word of a picture's name. */
const MIN_CELL_WIDTH = 105;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

interface Props {
  pictureKeys: PictureKey[];
  value: string;
  header: ReactElement;
  onSelect: (pictureKey: PictureKey) => void;
}

function useColumnCount(): number {
  const { width } = useWindowDimensions();
  const { totalTextScale } = useTheme();
  const columnCount = Math.floor(width / (MIN_CELL_WIDTH * totalTextScale));
  return Math.min(Math.max(columnCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
}

export function PictureGrid({ pictureKeys, value, header, onSelect }: Props) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const columnCount = useColumnCount();
  return (
    <FlatList
      // FlatList must remount when numColumns changes.
      key={columnCount}
      numColumns={columnCount}
      data={pictureKeys}
      keyExtractor={(pictureKey) => pictureKey}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="image-search-outline"
          title={t('picturePicker.noResults')}
          hint={t('picturePicker.noResultsHint')}
        />
      }
      renderItem={({ item }) => (
        <Touchable
          selected={item === value}
          onPress={() => onSelect(item)}
          style={[styles.cell, { width: `${100 / columnCount}%` }, item === value && styles.selectedCell]}
        >
          <Picture picture={item} size={72} />
          <Text variant="caption" weight={item === value ? 'bold' : 'regular'} center style={styles.name}>
            {pictureName(item, languageOf(i18n.language))}
          </Text>
        </Touchable>
      )}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { paddingHorizontal: space.sm },
  cell: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
  },
  selectedCell: { borderColor: colors.primary },
  name: { maxWidth: '100%' },
}));
