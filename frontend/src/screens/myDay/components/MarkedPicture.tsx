import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Picture } from '../../../components/Picture';
import type { Tone } from '../../../theme/colors';
import { roundedSquare, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import type { DayEntry } from '../model/dayEntries';

export interface PictureBadge {
  icon: IconName;
  tone: Tone;
}

export const DONE_BADGE: PictureBadge = { icon: 'check-bold', tone: 'success' };
const AWAY_BADGE: PictureBadge = { icon: 'bag-suitcase', tone: 'sky' };
const MIN_BADGE_SIZE = 22;

interface Props {
  picture: string;
  size?: number;
  crossedOut?: boolean;
  dimmed?: boolean;
  badge?: PictureBadge;
}

/** A picture whose state is recognisable without text. */
export function MarkedPicture({ picture, size = 64, crossedOut, dimmed, badge }: Props) {
  const { colors } = useTheme();
  const badgeSize = Math.max(MIN_BADGE_SIZE, Math.round(size * 0.38));
  return (
    <View aria-hidden testID={`picture-${picture}`}>
      <View style={dimmed && styles.dimmed}>
        <Picture picture={picture} size={size} />
      </View>
      {crossedOut && (
        <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d="M14 14 86 86M86 14 14 86" stroke={colors.badge} strokeWidth={7} strokeLinecap="round" />
        </Svg>
      )}
      {badge && (
        <View
          style={[roundedSquare(badgeSize), styles.badge, { backgroundColor: colors.tones[badge.tone].ink }]}
        >
          <Icon name={badge.icon} size={Math.round(badgeSize * 0.72)} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

function getEntryBadge({ task, away }: DayEntry): PictureBadge | undefined {
  if (task?.status === 'done') return DONE_BADGE;
  return away ? AWAY_BADGE : undefined;
}

export function EntryPicture({
  entry,
  size = 64,
  dimmed,
}: { entry: DayEntry } & Pick<Props, 'size' | 'dimmed'>) {
  if (entry.type === 'busy') return <IconTile icon="lock-outline" tone="neutral" size={size} />;
  return (
    <MarkedPicture
      picture={entry.picture}
      size={size}
      dimmed={dimmed}
      crossedOut={entry.cancelled || entry.task?.status === 'skipped'}
      badge={getEntryBadge(entry)}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
  badge: { position: 'absolute', right: -space.xs, bottom: -space.xs },
});
