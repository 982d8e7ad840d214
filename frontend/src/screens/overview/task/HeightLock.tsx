import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** While `isLocked`, keeps at least the last unlocked height, so the rows below do not move up. */
export function HeightLock({ isLocked, children }: { isLocked: boolean; children: ReactNode }) {
  const [unlockedHeight, setUnlockedHeight] = useState(0);
  return (
    <View
      style={[styles.container, isLocked && { minHeight: unlockedHeight }]}
      onLayout={({ nativeEvent }) => {
        if (!isLocked) setUnlockedHeight(nativeEvent.layout.height);
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { justifyContent: 'center' } });
