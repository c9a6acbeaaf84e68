import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

/** A field calls it when it gains an error. */
export const RevealContext = createContext<((field: View) => void) | null>(null);

/** Clears the toast that reports the refusal. */
const MARGIN = 64;

/** Scrolls to the first wrong field, since a refused form whose error is out of sight looks as if nothing happened. */
export function useRevealErrors(scrollView: RefObject<ScrollView | null>, frame: RefObject<View | null>) {
  const offset = useRef(0);
  const pending = useRef(false);

  const reveal = useCallback(
    (field: View) => {
      // Fields that fail together call from top to bottom.
      if (pending.current) return;
      pending.current = true;
      requestAnimationFrame(() => {
        pending.current = false;
        frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
          field.measureInWindow((_fieldX, top, _fieldWidth, height) => {
            if (top >= frameTop && top + height <= frameTop + frameHeight) return;
            scrollView.current?.scrollTo({ y: offset.current + top - frameTop - MARGIN });
          }),
        );
      });
    },
    [frame, scrollView],
  );
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    void (offset.current = event.nativeEvent.contentOffset.y);

  return { reveal, onScroll };
}
