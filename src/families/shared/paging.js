// Lists that come in pages, from recorders that may stop short or repeat themselves.
import {RecorderError} from '../../core/RecorderError.js';

const MAX_PAGES = 2000;
const MAX_LISTS = 400;

const unfinished = () =>
  new RecorderError('badReply', 'The recorder does not finish its list.');

/** Gives a function that tells whether a page has come before. */
export const createRepeatCheck = () => {
  const seen = new Set();
  return items => {
    if (seen.size === MAX_PAGES) {
      throw unfinished();
    }
    const ends = JSON.stringify([items[0], items[items.length - 1]]);
    return seen.size === seen.add(ends).size;
  };
};

/** The part of `range` that comes after these files, in the order in which they are listed. */
const rangeBeyond = (files, {startMs, endMs}) => {
  const last = files[files.length - 1];
  return last.startMs < files[0].startMs
    ? {startMs, endMs: Math.min(endMs, last.endMs)}
    : {startMs: Math.max(startMs, last.startMs), endMs};
};

/** Of files that start together the longest stands, as one that is being written grows between lists. */
export const distinctFiles = files => {
  const longest = new Map();
  for (const file of files) {
    const key = `${file.startMs} ${file.kind} ${file.stream}`;
    if (!(longest.get(key)?.endMs >= file.endMs)) {
      longest.set(key, file);
    }
  }
  return [...longest.values()];
};

/**
 * Every file in a range. `list(range)` gives `{files, rest}`, where `rest` is 'none',
 * 'some' or 'unknown'. A list that may have a rest is asked for again from its last file on.
 */
export const listWhole = async ({startMs, endMs}, list) => {
  let found = [];
  let range = {startMs, endMs};
  for (let count = 0; count < MAX_LISTS; count++) {
    const {files, rest} = await list(range);
    const lengthBefore = found.length;
    found = distinctFiles([...found, ...files]);
    const hasAdvanced = found.length > lengthBefore;
    if (rest === 'none' || (rest === 'unknown' && !hasAdvanced)) {
      return found;
    }
    if (!hasAdvanced) {
      break;
    }
    range = rangeBeyond(files, range);
  }
  throw unfinished();
};
