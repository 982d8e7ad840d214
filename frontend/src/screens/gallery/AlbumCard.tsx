import type { Album } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/metrics';
import { joinLabelParts } from '../../utils/joinText';

interface Props {
  album: Album;
  showsSharing: boolean;
  onPress: () => void;
}

export function AlbumCard({ album, showsSharing, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countText = t('gallery.itemCount', { count: album.itemCount });
  const isShared = showsSharing && album.visibility === 'relatives';
  const label = joinLabelParts([album.title, countText, isShared && t('gallery.audience.relatives')]);
  return (
    <Card padded={false} label={label} onPress={onPress} style={styles.card}>
      {album.coverPath ? (
        <RemoteImage path={album.coverPath} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.emptyCover]}>
          <Icon name="image-multiple-outline" size={48} color="pink" />
        </View>
      )}
      <View style={styles.details}>
        <Text weight="bold">{album.title}</Text>
        <Text variant="small" color="secondary">
          {countText}
        </Text>
        {isShared && <Chip tone="amber" icon="account-heart" label={t('gallery.audience.relatives')} />}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  cover: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  emptyCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tones.pink.tint },
  details: { gap: space.xs, padding: space.md },
}));
