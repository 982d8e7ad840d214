import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { roundedSquare, TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'lilac', size = TARGET }: Props) {
  const { colors } = useTheme();
  return (
    <View style={[roundedSquare(size), { backgroundColor: colors.tones[tone].tint }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}
