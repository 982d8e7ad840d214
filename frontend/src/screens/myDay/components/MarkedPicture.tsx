import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconTile } from '../../../components/IconTile';
import { Picture } from '../../../components/Picture';
import { useTheme } from '../../../theme/ThemeProvider';
import type { DayEntry } from '../model/dayEntries';
import { CornerBadge, type PictureBadge } from './CornerBadge';

export const DONE_BADGE: PictureBadge = { icon: 'check-bold', tone: 'success' };
const AWAY_BADGE: PictureBadge = { icon: 'bag-suitcase', tone: 'sky' };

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
      {badge && <CornerBadge {...badge} parentSize={size} />}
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

const styles = StyleSheet.create({ dimmed: { opacity: 0.45 } });
