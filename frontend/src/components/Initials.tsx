import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import { roundedSquare, TARGET, typeScale } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { getInitials } from '../utils/names';
import { Text } from './Text';

const PASTELS = ['sky', 'amber', 'pink', 'lilac'] as const;

function pastelOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return PASTELS[sum % PASTELS.length] ?? 'lilac';
}

/** Hidden from screen readers, which get the name from the text or label beside it. */
export function Initials({ name, size = TARGET }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const tone = pastelOf(name);
  const fontSize = Math.max(typeScale.caption.size, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[roundedSquare(size), { backgroundColor: colors.tones[tone].tint }]}>
      <Text weight="bold" color={tone} maxScale={1} style={{ fontSize, lineHeight: fontSize * 1.25 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
