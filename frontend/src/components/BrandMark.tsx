import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { GradientFill } from './GradientFill';

const SUNRISE =
  'M7.25 13.5a4.75 4.75 0 0 1 9.5 0M12 3.5v2M6.26 5.31l1.15 1.64M17.74 5.31l-1.15 1.64M2.73 9.75l1.85 0.75M21.27 9.75l-1.85 0.75M2 13.5h20M5.5 17h13M9 20.5h6';

export function BrandMark({ size = 56 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}>
      <GradientFill />
      <View>
        <Svg width={size} height={size} viewBox="-8 -8 40 40">
          <Path d={SUNRISE} fill="none" stroke={colors.white} strokeWidth={1.7} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}
