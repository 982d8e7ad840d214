import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Aside } from './Aside';
import { Text } from './Text';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
        {title}
      </Text>
      <Aside>{trailing}</Aside>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
