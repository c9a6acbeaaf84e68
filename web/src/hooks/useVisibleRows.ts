import { defaultRangeExtractor, useWindowVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { ROW_GAP } from '../components/tableStyle';

const SHORT_LIST = 40;
const ROWS_AHEAD = 6;

/** A short list is drawn whole, for printing and finding in the page. Of a long one, only the rows near the screen. */
export function useVisibleRows(items: { id: string }[]) {
  const bodyRef = useRef<HTMLTableSectionElement>(null);
  const [scrollMargin, setScrollMargin] = useState(0);
  useLayoutEffect(() => {
    if (bodyRef.current) setScrollMargin(Math.round(bodyRef.current.getBoundingClientRect().top + scrollY));
  }, [items]);
  const virtualizer = useWindowVirtualizer({
    count: items.length,
    estimateSize: () => 62,
    getItemKey: useCallback((i: number) => items[i]?.id ?? i, [items]),
    gap: ROW_GAP,
    overscan: ROWS_AHEAD,
    rangeExtractor: (range) =>
      range.count > SHORT_LIST ? defaultRangeExtractor(range) : [...Array(range.count).keys()],
    scrollMargin,
    useFlushSync: false,
  });
  const visible = virtualizer.getVirtualItems();
  return {
    bodyRef,
    visible,
    measure: virtualizer.measureElement,
    above: (visible[0]?.start ?? scrollMargin) - scrollMargin,
    below: virtualizer.getTotalSize() - ((visible.at(-1)?.end ?? scrollMargin) - scrollMargin),
  };
}
