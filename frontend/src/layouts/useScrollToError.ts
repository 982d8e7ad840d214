import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { InputScrollViewHandle, Range } from '../components/InputScrollView';

function measureField(field: View, content: View): Promise<Range> {
  return new Promise((resolve) =>
    field.measureLayout(content, (_left, top, _width, height) => resolve({ top, height })),
  );
}

/**
 * For each new `submitError`, scrolls to the first of `invalidFields`. If there is none, it scrolls to the end,
 * where the form renders the error's text. `contentRef` is for the scroll view's only child.
 */
export function useScrollToError(submitError: object | null) {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollViewRef = useRef<InputScrollViewHandle>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (!submitError || !content) return;
    const frameId = requestAnimationFrame(async () => {
      const ranges = await Promise.all([...invalidFields].map((field) => measureField(field, content)));
      const [firstRange] = ranges.sort((a, b) => a.top - b.top);
      if (firstRange) scrollViewRef.current?.revealRange(firstRange);
      else scrollViewRef.current?.scrollToEnd();
    });
    return () => cancelAnimationFrame(frameId);
  }, [submitError, invalidFields]);

  return { invalidFields, contentRef, scrollViewRef };
}
