import { useEffect, useRef, useState } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { ViewerPage, type ViewerItem } from './ViewerPage';

interface Props {
  items: readonly ViewerItem[];
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  height: number;
}

/** A controlled, virtualised list of full-screen pages. */
export function ViewerPager({ items, index, onIndexChange, width, height }: Props) {
  const list = useRef<FlatList<ViewerItem>>(null);
  const [initialIndex] = useState(index);
  const scrolledIndex = useRef(index);
  const [hasMoved, setHasMoved] = useState(false);
  if (index !== initialIndex && !hasMoved) setHasMoved(true);

  // `index` also changes through the buttons, and when an item is added before the current one.
  useEffect(() => {
    if (scrolledIndex.current === index) return;
    scrolledIndex.current = index;
    list.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (nearestIndex === scrolledIndex.current || !items[nearestIndex]) return;
    scrolledIndex.current = nearestIndex;
    onIndexChange(nearestIndex);
  }

  return (
    <FlatList
      ref={list}
      data={items}
      horizontal
      pagingEnabled
      tabIndex={0}
      // A single PDF needs horizontal gestures for panning.
      scrollEnabled={items.length > 1}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={index}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_items, itemIndex) => ({ index: itemIndex, length: width, offset: itemIndex * width })}
      onScroll={handleScroll}
      renderItem={({ item, index: itemIndex }) => (
        <View aria-hidden={itemIndex !== index} style={{ width, height }}>
          {(itemIndex === index || item.kind === 'image') && <ViewerPage item={item} autoPlay={!hasMoved} />}
        </View>
      )}
    />
  );
}
