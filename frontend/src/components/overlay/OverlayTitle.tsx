import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/device';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** Is announced and takes the focus as its overlay opens, since the control that had it is now hidden. */
export function OverlayTitle({ title }: { title: string }) {
  const { accessibility } = useDevice();
  const heading = useRef<View>(null);
  useAnnouncement(title);
  useLayoutEffect(() => {
    if (heading.current) accessibility.moveFocus(heading.current);
  }, [accessibility]);
  return (
    <View ref={heading} accessible role="heading" aria-level={2} tabIndex={-1} style={styles.heading}>
      <Text variant="heading" maxScale={1.75}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 } });
