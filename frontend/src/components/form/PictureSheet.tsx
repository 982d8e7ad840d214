import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { languageOf } from '../../i18n';
import { space } from '../../theme/metrics';
import { PICTURE_CATEGORIES, searchPictures } from '../../utils/pictureSearch';
import { ChoiceChips } from '../inputs/ChoiceChips';
import { SearchInput } from '../inputs/SearchInput';
import { Sheet } from '../Sheet';
import { PictureGrid } from './PictureGrid';

interface Props {
  value: string;
  onSelect: (picture: string) => void;
  onClose: () => void;
}

function listCategoryPictures(categoryId: string | null) {
  const categories = PICTURE_CATEGORIES.filter(({ id }) => categoryId === null || id === categoryId);
  return categories.flatMap(({ keys }) => keys);
}

/** The picture picker. It is visible while mounted. */
export function PictureSheet({ value, onSelect, onClose }: Props) {
  const { t, i18n } = useTranslation();
  // A search covers all categories, so setting one of the two filters clears the other.
  const [{ search, categoryId }, setFilter] = useState({ search: '', categoryId: null as string | null });
  const categoryOptions = [
    { value: null, label: t('picturePicker.all') },
    ...PICTURE_CATEGORIES.map(({ id, name }) => ({ value: id, label: name[languageOf(i18n.language)] })),
  ];

  return (
    <Sheet visible tall scroll={false} padded={false} title={t('picturePicker.title')} onClose={onClose}>
      <SearchInput
        label={t('picturePicker.search')}
        value={search}
        onChange={(text) => setFilter({ search: text, categoryId: null })}
        style={styles.filter}
      />
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.filter}
        >
          <ChoiceChips
            hideLabel
            label={t('picturePicker.category')}
            options={categoryOptions}
            value={categoryId}
            onChange={(id) => setFilter({ search: '', categoryId: id })}
          />
        </ScrollView>
      </View>
      <PictureGrid
        key={categoryId}
        pictureKeys={search.trim() ? searchPictures(search) : listCategoryPictures(categoryId)}
        value={value}
        onSelect={onSelect}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
