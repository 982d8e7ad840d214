import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFilePicker } from '../../hooks/useFilePicker';
import type { PickedFile } from '../../services/device/types';
import { space } from '../../theme/metrics';
import { Button } from '../Button';

export function PhotoSourceButtons({ onPicked }: { onPicked: (file: PickedFile) => void }) {
  const { t } = useTranslation();
  const { pickFromLibrary, pickFromCamera } = useFilePicker(onPicked);
  return (
    <View style={styles.row}>
      <Button
        kind="tonal"
        icon="image-outline"
        label={t('files.choosePhoto')}
        onPress={pickFromLibrary}
        style={styles.button}
      />
      <Button
        kind="tonal"
        icon="camera-outline"
        label={t('files.takePhoto')}
        onPress={pickFromCamera}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
