import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Ink } from '../../../theme/colors';
import { space } from '../../../theme/metrics';

export function Overline({ text, color = 'secondary' }: { text: string; color?: Ink }) {
  return (
    <Text variant="caption" weight="bold" color={color} style={styles.overline}>
      {text}
    </Text>
  );
}

/** The picture and title of what follows the current entry or step. */
export function NextRow({
  overline,
  picture,
  title,
}: {
  overline: string;
  picture: ReactNode;
  title: string;
}) {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.textColumn}>
        <Overline text={overline} />
        <Text weight="bold">{title}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overline: { textTransform: 'uppercase', letterSpacing: 0.6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  textColumn: { flex: 1 },
});
