import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCramped } from '../hooks/useCramped';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useKeyboard } from '../hooks/useKeyboard';
import { space } from '../theme/metrics';
import { IconButton } from './IconButton';
import { InputScrollView } from './InputScrollView';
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
  /** Fixed below the content, unless that would leave the content too little height. */
  footer?: ReactNode;
}

function OpenSheet({
  children,
  scroll = true,
  tall,
  padded = true,
  footer,
  ...overlay
}: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboard();
  const isCramped = useCramped();
  const isShortWindow = useIsShortWindow();
  const isFooterInScrollView = scroll && (isCramped || isShortWindow);
  const paddingBottom = keyboard.isVisible ? 0 : insets.bottom;
  const barStyle = keyboard.isSpaceLimited && styles.hidden;
  const content = [styles.content, padded && styles.padded, keyboard.isSpaceLimited && styles.withoutHeader];
  return (
    <Overlay {...overlay} kind="sheet" style={[tall && styles.tall, { paddingBottom }]}>
      <View style={[styles.header, barStyle]}>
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
        <InputScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={content}>
          {children}
          {isFooterInScrollView && footer}
        </InputScrollView>
      ) : (
        <View style={[styles.fixed, content]}>{children}</View>
      )}
      {footer && !isFooterInScrollView ? <View style={[styles.footer, barStyle]}>{footer}</View> : null}
    </Overlay>
  );
}

export function Sheet({ visible, ...props }: Props) {
  return visible ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  withoutHeader: { paddingTop: space.md },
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
