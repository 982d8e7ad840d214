import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useCramped } from '../../hooks/useCramped';
import { space } from '../../theme/metrics';

interface Props {
  /** A Picture or an Avatar. */
  image: ReactNode;
  title: string;
  /** One line each. Empty values are skipped. */
  details: (string | null | undefined)[];
  trailing?: ReactNode;
  /** Rendered below `details`. */
  children?: ReactNode;
}

/** The image, title and details at the top of a card. With large text, the text moves below the image. */
export function ItemSummary({ image, title, details, trailing, children }: Props) {
  const isStacked = useCramped();
  const textBlock = (
    <View style={styles.textBlock}>
      <Text variant="subheading">{title}</Text>
      {details.filter(Boolean).map((detail, index) => (
        <Text key={index} variant="small" color="secondary">
          {detail}
        </Text>
      ))}
      {children}
    </View>
  );
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        {image}
        <View style={styles.middle}>{!isStacked && textBlock}</View>
        {trailing}
      </View>
      {isStacked && textBlock}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, paddingLeft: space.md },
  textBlock: { gap: 2 },
});
