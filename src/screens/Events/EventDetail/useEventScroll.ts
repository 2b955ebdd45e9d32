import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { MIN_TARGET_SIZE } from '../../../config/layout';
import type { EventSegment, StackRoutes } from '../../navigation/routes';
import { STATUS_BUTTON_HEIGHT } from './status/StatusPanel';

const END_TOLERANCE = 32;
const SHORTCUT_CLEARANCE = MIN_TARGET_SIZE + 8;

interface EventScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  scrollViewProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
  >;
  /** For the view that holds everything above the status buttons. */
  onSummaryLayout: (event: LayoutChangeEvent) => void;
  /** True when the status buttons have scrolled out of view. */
  isPastStatus: boolean;
  isAtEnd: boolean;
  /** For the view that starts with the segment switch. */
  onSegmentLayout: (event: LayoutChangeEvent) => void;
  scrollToTop: () => void;
  followEnd: () => void;
}

/** Follows new messages only for a reader who has gone to the end of the conversation. */
export function useEventScroll(
  segment: EventSegment,
  arrival: StackRoutes['EventDetail'],
): EventScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const metrics = useRef({
    offset: 0,
    viewportHeight: 0,
    contentHeight: 0,
    summaryHeight: Infinity,
  });
  const isFollowing = useRef(false);
  const laidOutSegment = useRef(segment);
  const [isPastStatus, setIsPastStatus] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(false);

  useEffect(() => {
    isFollowing.current = arrival.segment === 'conversation';
    if (isFollowing.current) scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [arrival]);

  useEffect(() => {
    if (segment !== 'conversation') isFollowing.current = false;
  }, [segment]);

  /** Returns whether the end is in view. */
  function updateMetrics(changes: Partial<typeof metrics.current>): boolean {
    const { offset, viewportHeight, contentHeight, summaryHeight } = Object.assign(
      metrics.current,
      changes,
    );
    const isEndVisible =
      contentHeight > 0 && offset + viewportHeight >= contentHeight - END_TOLERANCE;
    setIsPastStatus(offset > summaryHeight + STATUS_BUTTON_HEIGHT);
    setIsAtEnd(isEndVisible);
    return isEndVisible;
  }

  function followEnd(): void {
    isFollowing.current = true;
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return {
    scrollRef,
    scrollViewProps: {
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        const isEndVisible = updateMetrics({ offset: contentOffset.y });
        isFollowing.current = segment === 'conversation' && isEndVisible && contentOffset.y > 0;
      },
      onContentSizeChange: (_width, contentHeight) => {
        updateMetrics({ contentHeight });
        if (isFollowing.current) followEnd();
      },
    },
    onSummaryLayout: ({ nativeEvent }) =>
      updateMetrics({ summaryHeight: nativeEvent.layout.height }),
    onSegmentLayout: ({ nativeEvent }) => {
      // The segment is usually below the fold, so choosing one would otherwise seem to do nothing.
      if (laidOutSegment.current !== segment && segment !== arrival.segment) {
        scrollRef.current?.scrollTo({
          y: nativeEvent.layout.y - SHORTCUT_CLEARANCE,
          animated: false,
        });
      }
      laidOutSegment.current = segment;
    },
    isPastStatus,
    isAtEnd,
    scrollToTop: () => {
      isFollowing.current = false;
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    },
    followEnd,
  };
}
