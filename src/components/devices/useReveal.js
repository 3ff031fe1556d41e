import {useEffect, useMemo, useRef} from 'react';

const MARGIN = 8;
const ROW_RENDER_MS = 100;

/**
 * `reveal(view)` scrolls a list just far enough to show the foot of `view`.
 * `revealRow(item)` centres a row, with `onRowNotReady` as onScrollToIndexFailed.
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
    let wantedRow;
    const revealRow = item => {
      wantedRow = item;
      listRef.current?.scrollToItem({item, viewPosition: 0.5});
    };
    // A far row is drawn, and so measured, only once the list has come near it.
    const onRowNotReady = ({index, averageItemLength}) => {
      const offset = index * averageItemLength;
      listRef.current.scrollToOffset({offset, animated: false});
      setTimeout(() => revealRow(wantedRow), ROW_RENDER_MS);
    };
    const onScroll = offset => {
      scrolled.current = offset;
    };
    return {frameRef, listRef, reveal, revealRow, onRowNotReady, onScroll};
  }, []);
};
