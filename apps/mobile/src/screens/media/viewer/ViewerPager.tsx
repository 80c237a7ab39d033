import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import type { AttachmentTransfer } from '../../../domain/media/transferDescription';
import type { Size } from './useZoomGesture';
import { ViewerPage } from './ViewerPage';

interface ViewerPagerProps {
  transfers: AttachmentTransfer[];
  currentIndex: number;
  pageSize: Size;
  onIndexChange(index: number): void;
}

export function ViewerPager({
  transfers,
  currentIndex,
  pageSize,
  onIndexChange,
}: ViewerPagerProps): ReactElement {
  const listRef = useRef<FlatList<AttachmentTransfer>>(null);
  const [initialIndex] = useState(currentIndex);
  const scrolledIndex = useRef(currentIndex);
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const currentId = transfers[currentIndex]?.attachment.id;
  if (zoomedId !== null && zoomedId !== currentId) setZoomedId(null);

  useEffect(() => {
    if (scrolledIndex.current === currentIndex) return;
    listRef.current?.scrollToIndex({ index: currentIndex, animated: false });
  }, [currentIndex]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrolledIndex.current = Math.max(0, Math.round(nativeEvent.contentOffset.x / pageSize.width));
    onIndexChange(scrolledIndex.current);
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      scrollEnabled={zoomedId === null}
      showsHorizontalScrollIndicator={false}
      data={transfers}
      keyExtractor={({ attachment }) => attachment.id}
      getItemLayout={(_data, index) => ({
        index,
        length: pageSize.width,
        offset: index * pageSize.width,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      onScroll={handleScroll}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== currentIndex} style={pageSize}>
          <ViewerPage
            transfer={item}
            isCurrent={index === currentIndex}
            pageSize={pageSize}
            isZoomed={zoomedId === item.attachment.id}
            onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.attachment.id : null)}
          />
        </View>
      )}
    />
  );
}
