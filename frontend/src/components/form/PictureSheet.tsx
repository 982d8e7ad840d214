import { LANGUAGES, type PictureKey } from '@dagsro/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUpload } from '../../hooks/useUpload';
import { languageOf } from '../../i18n';
import { space } from '../../theme/metrics';
import { PICTURE_CATEGORIES, searchPictures } from '../../utils/pictureSearch';
import { picturesInTitle } from '../../utils/pictureSuggestion';
import { ChoiceChips } from '../inputs/ChoiceChips';
import { SearchInput } from '../inputs/SearchInput';
import { Sheet } from '../Sheet';
import { UploadStatus } from '../UploadStatus';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { PictureGrid } from './PictureGrid';

interface Props {
  value: string;
  /** Pictures that match this text are listed first. */
  itemTitle: string;
  onSelect: (picture: string) => void;
  onClose: () => void;
}

interface Filter {
  search: string;
  categoryId: string | null;
}

function listPictures({ search, categoryId }: Filter, itemTitle: string): PictureKey[] {
  if (search.trim()) return searchPictures(search);
  const category = PICTURE_CATEGORIES.find(({ id }) => id === categoryId);
  if (category) return category.keys;
  const allKeys = PICTURE_CATEGORIES.flatMap(({ keys }) => keys);
  return [...new Set([...picturesInTitle(itemTitle, LANGUAGES), ...allKeys])];
}

/** The picture picker. It is visible while mounted, and unmounting cancels an upload. */
export function PictureSheet({ value, itemTitle, onSelect, onClose }: Props) {
  const { t, i18n } = useTranslation();
  // A search covers all categories, so setting one of the two filters clears the other.
  const [{ search, categoryId }, setFilter] = useState<Filter>({ search: '', categoryId: null });
  const { uploads, startUpload } = useUpload({ kinds: ['image'], onUploaded: ({ path }) => onSelect(path) });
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
        pictureKeys={listPictures({ search, categoryId }, itemTitle)}
        header={
          <View style={styles.ownPhoto}>
            <PhotoSourceButtons onPicked={startUpload} />
            {uploads.map((upload) => (
              <UploadStatus key={upload.id} upload={upload} />
            ))}
          </View>
        }
        value={value}
        onSelect={onSelect}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  ownPhoto: { gap: space.sm, padding: space.sm },
});
