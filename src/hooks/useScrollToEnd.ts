import { type RefObject, useRef } from 'react';
import type { ScrollView } from 'react-native';

interface ScrollControls {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Waits one frame, so that content from the pending render is included. */
  scrollToEnd(): void;
}

export function useScrollToEnd(): ScrollControls {
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToEnd(): void {
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  return { scrollViewRef, scrollToEnd };
}
