import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: Props) {
  return (
    <View style={styles.box}>
      <IconTile icon={icon} size={80} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" center>
          {title}
        </Text>
        {hint ? (
          <Text color="secondary" center>
            {hint}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 420, gap: space.xs },
  action: { minWidth: 160 },
});
