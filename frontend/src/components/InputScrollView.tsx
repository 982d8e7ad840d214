import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { space } from '../theme/metrics';

/** Fits the label above an input, or one line of its hint or error below it. */
const MAX_INPUT_MARGIN = space.xxl;

/** A vertical range in the coordinates of the scroll view's content. */
export interface Range {
  top: number;
  height: number;
}

const overlaps = (a: Range, b: Range) => a.top < b.top + b.height && b.top < a.top + a.height;

/** The scroll offset nearest to `viewport.top` at which all of `input` is visible. */
function getRevealOffset(input: Range, viewport: Range): number {
  const margin = Math.min(MAX_INPUT_MARGIN, (viewport.height - input.height) / 2);
  const minOffset = input.top + input.height + margin - viewport.height;
  const maxOffset = input.top - margin;
  return Math.max(0, minOffset, Math.min(viewport.top, maxOffset));
}

export interface InputScrollViewHandle {
  /** Scrolls `range` into view, or its bottom part if it is taller than the viewport. */
  revealRange(range: Range): void;
  scrollToEnd(): void;
}

interface Props extends Omit<ScrollViewProps, 'onLayout' | 'onScroll' | 'onFocus' | 'onContentSizeChange'> {
  ref?: Ref<InputScrollViewHandle>;
}

/** Keeps its focused input visible. A KeyboardAvoidingView around it only resizes it, and does not scroll. */
export function InputScrollView({ ref, ...props }: Props) {
  const scrollView = useRef<ScrollView>(null);
  const viewport = useRef<Range>({ top: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    revealRange({ top, height }) {
      const excessHeight = Math.max(0, height - viewport.current.height);
      const range = { top: top + excessHeight, height: height - excessHeight };
      scrollView.current?.scrollTo({ y: getRevealOffset(range, viewport.current), animated: false });
    },
    scrollToEnd: () => scrollView.current?.scrollToEnd({ animated: false }),
  }));

  /** With `requiredRange`, an input that the user has scrolled out of that range stays out of view. */
  function revealFocusedInput(requiredRange?: Range): void {
    const container = scrollView.current?.getNativeScrollRef();
    if (!container || !Keyboard.isVisible()) return;
    // measureLayout ignores the scroll offset, and does not call back for an input outside `container`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(container, (_left, top, _width, height) => {
      if (requiredRange && !overlaps({ top, height }, requiredRange)) return;
      const offset = getRevealOffset({ top, height }, viewport.current);
      if (offset === viewport.current.top) return;
      // Not animated, because on Android a resize follows at once and needs the final offset.
      viewport.current.top = offset;
      scrollView.current?.scrollTo({ y: offset, animated: false });
    });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const previousViewport = viewport.current;
    viewport.current = { ...previousViewport, height: nativeEvent.layout.height };
    revealFocusedInput(previousViewport);
  }

  const handleKeyboardShown = useEffectEvent(() => revealFocusedInput());
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      onFocus={() => revealFocusedInput()}
      onContentSizeChange={() => revealFocusedInput(viewport.current)}
    />
  );
}
