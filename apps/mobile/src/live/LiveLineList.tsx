import type { LiveLine } from '@earmark/contract/live';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { LiveLineRow } from './LiveLineRow';
import { LiveWarnings } from './LiveWarnings';
import { useLiveState } from './use-live';

/** Scrolling back to within this distance of the end resumes following. */
const FOLLOW_DISTANCE = 40;

function renderLine({ item }: { item: LiveLine }) {
  return <LiveLineRow line={item} />;
}

/** Keeps the newest line and the warnings in view, unless the user has scrolled up to read. */
export function LiveLineList() {
  const finals = useLiveState((state) => state.finals);
  const partial = useLiveState((state) => state.partial);
  const isListening = useLiveState((state) => state.audioOnlyCause === null);
  const listRef = useRef<FlashListRef<LiveLine>>(null);
  const scrollStateRef = useRef({ offset: 0, isFollowing: true });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const previous = scrollStateRef.current;
    const isNearEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_DISTANCE;
    scrollStateRef.current = {
      offset: contentOffset.y,
      isFollowing: isNearEnd || (previous.isFollowing && contentOffset.y >= previous.offset),
    };
  }

  function followContent() {
    if (scrollStateRef.current.isFollowing) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={partial ? [...finals, partial] : finals}
      renderItem={renderLine}
      ListEmptyComponent={
        isListening ? <LiveLineRow line={{ type: 'partial', text: 'Listening…' }} /> : null
      }
      ListFooterComponent={LiveWarnings}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={handleScroll}
      onContentSizeChange={followContent}
    />
  );
}
