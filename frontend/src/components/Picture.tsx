import type { PictureKey } from '@dagsro/contract';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PICTURE_IMAGES } from '../assets/pictures/images';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/metrics';
import { RemoteImage } from './RemoteImage';

const isBundled = (picture: string): picture is PictureKey => picture in PICTURE_IMAGES;

/** An item's picture on its white tile. Hidden from screen readers, which get the title beside it. */
export const Picture = memo(function Picture({ picture, size = 64 }: { picture: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {picture.startsWith('image/') ? (
        <RemoteImage path={picture} style={StyleSheet.absoluteFill} />
      ) : (
        <Image
          source={PICTURE_IMAGES[isBundled(picture) ? picture : 'appointment']}
          recyclingKey={picture}
          alt=""
          contentFit="contain"
          style={styles.image}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.button,
    backgroundColor: colors.pictureTile,
  },
  image: { width: '92%', height: '92%' },
}));
