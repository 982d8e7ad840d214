import type { NewsPost } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { RemoteImage } from '../../components/RemoteImage';
import { Text } from '../../components/Text';
import { useCramped } from '../../hooks/useCramped';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { radius, space } from '../../theme/metrics';
import { joinLabelParts } from '../../utils/joinText';

interface Props {
  post: NewsPost;
  showsVisibility: boolean;
  onPress: () => void;
}

export function NewsCard({ post, showsVisibility, onPress }: Props) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter(post.serviceId);
  const isCramped = useCramped();
  const publishedText = formatTimestamp(post.publishedAt);
  const sharedText =
    showsVisibility && post.visibility === 'relatives' ? t('news.sharedWithRelatives') : null;

  return (
    <Card padded={false} label={joinLabelParts([post.title, publishedText, sharedText])} onPress={onPress}>
      {post.imagePath && <RemoteImage path={post.imagePath} style={styles.image} />}
      <View style={styles.row}>
        {!post.imagePath && !isCramped && <IconTile icon="newspaper-variant" tone="sky" size={52} />}
        <View style={styles.textColumn}>
          <Text variant="subheading">{post.title}</Text>
          <View style={styles.details}>
            <Text variant="small" color="secondary">
              {publishedText}
            </Text>
            {sharedText && <Chip tone="amber" icon="account-heart" label={sharedText} />}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 2, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  textColumn: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});
