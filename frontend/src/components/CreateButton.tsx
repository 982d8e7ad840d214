import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The room that a list leaves at its end, so that the button covers none of the last row. */
export const CREATE_BUTTON_CLEARANCE = 96;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

export function CreateButton({ label, onPress, icon = 'plus', disabled }: Props) {
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <View style={styles.face}>
        <GradientFill />
        <Icon name={icon} color="white" />
        <Text weight="bold" color="white" maxScale={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    maxWidth: '90%',
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
  face: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xl,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
