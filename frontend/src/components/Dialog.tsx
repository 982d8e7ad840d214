import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { InputScrollView } from './InputScrollView';
import { Overlay } from './overlay/Overlay';
import { OverlayTitle } from './overlay/OverlayTitle';
import { Text } from './Text';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Stacked under the message. One of them should be a button that closes the dialog. */
  children: ReactNode;
}

export function Dialog({ visible, message, children, ...overlay }: Props) {
  if (!visible) return null;
  return (
    <Overlay {...overlay} kind="dialog">
      <InputScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <OverlayTitle title={overlay.title} />
        {message ? <Text color="secondary">{message}</Text> : null}
        <View style={styles.actions}>{children}</View>
      </InputScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.xl },
  actions: { gap: space.sm, marginTop: space.md },
});
