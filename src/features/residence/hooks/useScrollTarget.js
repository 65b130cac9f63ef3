import { useRef } from 'react';

// Keeps the title of a section in view above its first item.
const TOP_MARGIN = 48;

/** Scrolls the ScrollView of `scrollViewProps` to the view of `targetRef`, when it first appears. */
export function useScrollTarget() {
  const scrollViewRef = useRef(null);
  const targetRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function scrollToTarget() {
    if (!targetRef.current || hasScrolledRef.current) return;
    hasScrolledRef.current = true;

    const scrollView = scrollViewRef.current;
    targetRef.current.measureLayout(scrollView.getInnerViewRef(), (_left, top) => {
      scrollView.scrollTo({ y: Math.max(0, top - TOP_MARGIN) });
    });
  }

  return {
    targetRef,
    scrollViewProps: { ref: scrollViewRef, onContentSizeChange: scrollToTarget },
  };
}
