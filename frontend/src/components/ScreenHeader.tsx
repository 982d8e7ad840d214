import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../hooks/useCramped';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { space, TARGET } from '../theme/metrics';
import { Aside } from './Aside';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header does not scroll, so it must leave room for the screen under it. */
const MAX_SCALE = 1.5;
const COMPACT_MAX_SCALE = 1.15;

interface Props {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
  /** A cross in place of the arrow, for a form. */
  closeIcon?: boolean;
}

/** Has its own side padding. Keeping clear of the status bar is the layout's job. */
export function ScreenHeader({ title, subtitle, actions, onBack, closeIcon }: Props) {
  const { t } = useTranslation();
  const inner = onBack !== undefined;
  const isCramped = useCramped();
  const isShortWindow = useIsShortWindow();
  const maxScale = isShortWindow || (isCramped && actions) ? COMPACT_MAX_SCALE : MAX_SCALE;
  return (
    <View style={[styles.header, inner ? styles.inner : styles.root, isShortWindow && styles.compact]}>
      {inner && (
        <View style={styles.side}>
          <IconButton
            icon={closeIcon ? 'close' : 'arrow-left'}
            label={t(closeIcon ? 'controls.close' : 'controls.back')}
            onPress={onBack}
          />
        </View>
      )}
      <View style={styles.words}>
        <Text
          role="heading"
          aria-level={1}
          variant={inner ? 'heading' : 'display'}
          center={inner}
          maxScale={maxScale}
        >
          {title}
        </Text>
        <Aside center={inner} maxScale={maxScale}>
          {subtitle}
        </Aside>
      </View>
      <View style={[styles.side, styles.actions, !actions && styles.spacer]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  root: { minHeight: TARGET + 2 * space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  inner: { padding: space.sm },
  compact: { minHeight: TARGET, paddingVertical: space.xs },
  words: { flexShrink: 1 },
  side: { flexGrow: 1, minWidth: TARGET, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end', gap: space.sm },
  // Balances the back button, which centres the title.
  spacer: { width: TARGET },
});
