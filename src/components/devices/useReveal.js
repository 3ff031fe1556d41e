import {useEffect, useMemo, useRef} from 'react';

const MARGIN = 8;

/**
 * `reveal(view)` scrolls a list just far enough to show the foot of `view`.
 * `frameRef` goes on the view around the list, and `listRef` on the list.
 * `listKey` changes when another list, scrolled to its top, takes its place.
 */
export const useReveal = listKey => {
  const frameRef = useRef(null);
  const listRef = useRef(null);
  const scrolled = useRef(0);
  useEffect(() => {
    scrolled.current = 0;
  }, [listKey]);

  return useMemo(() => {
    const footOf = view =>
      new Promise(resolve =>
        view.measureInWindow((x, y, width, height) => resolve(y + height)),
      );
    const reveal = async view => {
      const [foot, limit] = await Promise.all(
        [view, frameRef.current].map(footOf),
      );
      if (foot > limit) {
        listRef.current?.scrollToOffset({
          offset: scrolled.current + foot - limit + MARGIN,
        });
      }
    };
    const onScroll = offset => {
      scrolled.current = offset;
    };
    return {frameRef, listRef, reveal, onScroll};
  }, []);
};
