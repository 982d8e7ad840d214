import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space, TARGET } from '../../theme/metrics';

export function AddFieldButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="plus-circle-outline" color="primary" />
      <Text weight="semibold" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    // The touch target extends into the form's gap.
    marginVertical: -space.sm,
  },
  label: { flex: 1 },
});
