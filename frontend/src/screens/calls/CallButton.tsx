import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const SIZES = {
  normal: { diameter: 60, textVariant: 'caption', maxTextScale: 1.2 },
  large: { diameter: 92, textVariant: 'subheading', maxTextScale: 1.75 },
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  background: ColorName;
  labelColor?: ColorName;
  size?: keyof typeof SIZES;
  selected?: boolean;
  disabled?: boolean;
}

/** A round button with its label below, as in the phone's own call screen. */
export function CallButton({ icon, background, labelColor = 'white', size = 'normal', ...button }: Props) {
  const { colors } = useTheme();
  const { diameter, textVariant, maxTextScale } = SIZES[size];
  return (
    <Touchable {...button} style={styles.button}>
      <View
        style={[styles.circle, { width: diameter, height: diameter, backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={diameter / 2} color={background === 'white' ? 'stage' : 'white'} />
      </View>
      <Text variant={textVariant} weight="bold" color={labelColor} maxScale={maxTextScale} center>
        {button.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 150, alignItems: 'center', gap: space.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
