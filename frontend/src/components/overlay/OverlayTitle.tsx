import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** Is spoken and takes the focus as its overlay opens, since the control that had it is now shut off. */
export function OverlayTitle({ title }: { title: string }) {
  const heading = useRef<View>(null);
  useAnnouncement(title);
  // A layout effect runs before a field's `autoFocus` further down, which then wins.
  useLayoutEffect(() => {
    heading.current?.focus();
  }, []);
  return (
    <View ref={heading} tabIndex={-1} style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" maxScale={1.75}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 } });
