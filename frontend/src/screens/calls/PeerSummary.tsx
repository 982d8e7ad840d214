import type { Person } from '@dagsro/contract';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useCramped } from '../../hooks/useCramped';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { space } from '../../theme/metrics';

interface Props {
  peer: Person;
  statusText: string;
  /** Shows the status to someone who cannot read `statusText`. */
  statusIcon?: IconName;
}

export function PeerSummary({ peer, statusText, statusIcon }: Props) {
  const isCramped = useCramped();
  const isShortWindow = useIsShortWindow();
  const avatarSize = isCramped || isShortWindow ? 96 : 144;
  return (
    <View style={styles.summary}>
      <View>
        <Avatar person={peer} size={avatarSize} />
        {statusIcon && (
          <View style={styles.statusIcon}>
            <IconTile icon={statusIcon} tone="neutral" size={avatarSize * 0.4} />
          </View>
        )}
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant="display"
        color="white"
        maxScale={1.5}
        center
        style={styles.name}
      >
        {peer.displayName}
      </Text>
      <Text variant="subheading" weight="regular" color="white" center>
        {statusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  statusIcon: { position: 'absolute', right: -space.lg, bottom: -space.md },
  name: { marginTop: space.lg },
});
