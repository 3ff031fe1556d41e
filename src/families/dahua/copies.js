// A Dahua lists each stream's files. Many record the sub stream all day, and the main one on motion.
import {tidySegments} from '../../core/segments.js';
import {overlayEvents} from '../shared/overlayEvents.js';

// The two streams' files are not cut at the same instant.
const CUT_APART_MS = 5000;
const ALL_TIME = {startMs: -Infinity, endMs: Infinity};
// So that no source runs on from one stream's files into the other's.
const SUB_TIMELINE = 1;

const uncoveredParts = (file, covered) =>
  overlayEvents([file], covered)
    .filter(
      ({startMs, endMs, kind}) =>
        kind === 'normal' &&
        (covered.length === 0 || endMs - startMs > CUT_APART_MS),
    )
    .map(({startMs, endMs}) => ({
      ...file,
      startMs,
      endMs,
      timeline: SUB_TIMELINE,
      file,
    }));

/** The main stream's files, and of the sub stream's the parts that no main file covers. */
export const bestCopies = files => {
  const [main, sub] = ['main', 'sub'].map(name =>
    files.filter(({stream}) => stream === name),
  );
  const covered = tidySegments(
    main.map(file => ({...file, kind: 'normal'})),
    ALL_TIME,
  );
  let first = 0;
  const rest = sub
    .sort((a, b) => a.startMs - b.startMs)
    .flatMap(file => {
      while (covered[first]?.endMs <= file.startMs) {
        first++;
      }
      let end = first;
      while (covered[end]?.startMs < file.endMs) {
        end++;
      }
      return uncoveredParts(file, covered.slice(first, end));
    });
  return [...main, ...rest];
};
