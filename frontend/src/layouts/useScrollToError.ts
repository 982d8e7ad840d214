import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { space } from '../theme/metrics';

function measureField(field: View, content: View): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    field.measureLayout(content, (_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/**
 * For each new `submitError`, scrolls to the first of `invalidFields`. If there is none, it scrolls to the end,
 * where the form renders the error's text. `contentRef` is for the scroll view's only child.
 */
export function useScrollToError(submitError: object | null) {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const content = contentRef.current;
    if (!submitError || !content) return;
    const frameId = requestAnimationFrame(async () => {
      const bounds = await Promise.all([...invalidFields].map((field) => measureField(field, content)));
      const [first] = bounds.sort((a, b) => a.top - b.top);
      if (!first) return scrollViewRef.current?.scrollToEnd({ animated: false });
      // A field's error is below it, so a field taller than the viewport is aligned by its bottom.
      const y = Math.max(first.top, first.bottom + space.lg - viewportHeight.current);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
    return () => cancelAnimationFrame(frameId);
  }, [submitError, invalidFields]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
  }

  return { invalidFields, contentRef, scrollViewProps: { ref: scrollViewRef, onLayout: handleLayout } };
}
