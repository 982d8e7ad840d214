import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';
import { OverlayTitle } from './overlay/OverlayTitle';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Switch it off for content that scrolls by itself, such as a FlatList. */
  scroll?: boolean;
  /** As tall as the screen allows, so that a list does not jump while it is searched. */
  tall?: boolean;
  /** Switch it off for rows that bring their own side padding. */
  padded?: boolean;
  footer?: ReactNode;
}

export function Sheet({ visible, children, scroll = true, tall, padded = true, footer, ...overlay }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const content = [styles.content, padded && styles.padded];
  return (
    <Overlay {...overlay} kind="sheet" style={[tall && styles.tall, { paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <OverlayTitle title={overlay.title} />
        <IconButton
          icon="close"
          tone="neutral"
          size={36}
          label={t('controls.close')}
          onPress={overlay.onClose}
        />
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixed, content]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: 10,
    paddingLeft: space.lg,
  },
  content: { paddingBottom: space.lg },
  padded: { gap: space.md, paddingHorizontal: space.lg },
  fixed: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
