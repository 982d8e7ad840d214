import { View } from 'react-native';
import { inkOf, type Ink, type Tone } from '../theme/colors';
import { roundedSquare, TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** The colour of a plain button's icon. */
  color?: Ink;
  /** The side of the square. A small one keeps the full target around it. */
  size?: number;
  selected?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, onPress, tone, color, size = TARGET, selected, ...rest }: Props) {
  const { colors } = useTheme();
  const backgroundColor = selected ? inkOf(colors, tone ?? 'primary') : tone && colors.tones[tone].tint;
  return (
    <Touchable
      {...rest}
      selected={selected}

      onPress={() => onPress()}
      style={roundedSquare(Math.max(size, TARGET))}
    >
      <View style={[roundedSquare(size), { backgroundColor }]}>
        <Icon
          name={icon}
          size={Math.max(20, Math.round(size * 0.52))}
          color={selected ? 'onPrimary' : (tone ?? color)}
        />
      </View>
    </Touchable>
  );
}
