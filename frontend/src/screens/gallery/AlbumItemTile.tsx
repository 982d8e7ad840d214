import type { AlbumItem } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../theme/metrics';

export function AlbumItemTile({
  item,
  index,
  onPress,
}: {
  item: AlbumItem;
  index: number;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const isHidden = item.visibility === 'members';
  const labelParts = [
    `${t(`files.kind.${item.kind}`)} ${index + 1}`,
    item.title,
    isHidden && t('gallery.hidden'),
  ];
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.tile}>
      {item.kind === 'image' ? (
        <RemoteImage path={item.path} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <GradientFill />
          <Icon name="play-circle" size={48} color="white" />
        </>
      )}
      {isHidden && (
        <View style={styles.hiddenBadge}>
          <IconTile icon="eye-off-outline" tone="neutral" size={28} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
  },
  hiddenBadge: { position: 'absolute', top: space.xs, right: space.xs },
});
