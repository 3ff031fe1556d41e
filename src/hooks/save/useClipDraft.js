// Search's Save clip button: holds the picture, and proposes a clip of that moment.
import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {tidySegments} from '../../core/segments';
import {dateAt} from '../../core/zone';
import {proposeClip, reachFrom} from './clipRange';

/**
 * @typedef {object} ClipDraft
 * @property {number} channel
 * @property {{startMs: number, endMs: number}} range
 * @property {{startMs: number, endMs: number}} reach
 * @property {object} zone The recorder's.
 * @property {{number: number, name: string}[]} cameras Those on screen.
 * @property {Map<number, object[] | null>} rows The footage of each, by number.
 */

/** `segments` is the timeline's search of `date`. */
export const useClipDraft = (
  {client, info, active},
  {visible, numbers, focusedChannel},
  {date, segments, pause},
) => {
  const store = useStore();
  const hasMoment = useSelector(({playback}) => playback.position !== null);
  const [busy, setBusy] = useState(false);
  const [draft, setDraft] = useState(null);

  /** Near midnight, a clip can reach into a date that the timeline does not show. */
  const footageOf = async (channel, reach, fresh) => {
    const dates = new Set(
      [reach.startMs, reach.endMs].map(time => dateAt(info.zone, time)),
    );
    const lists = await Promise.all(
      [...dates].map(
        each =>
          (each === date && !fresh && segments.found.get(channel)) ||
          client.segments(each, [channel], {fresh}),
      ),
    );
    const found = lists
      .flat()
      .map(({start, end, kind}) => ({startMs: start, endMs: end, kind}));
    return tidySegments(found, reach);
  };

  const onPress = async () => {
    const {position} = store.getState().playback;
    const nowMs = Date.now() + info.skewMs;
    const reach = reachFrom(position, nowMs);
    // The timeline's list lacks the latest seconds, which would pass for a gap.
    const fresh = reach.endMs === nowMs;
    setBusy(true);
    pause();
    const likeliestFirst = [...numbers].sort(
      (a, b) => (b === focusedChannel) - (a === focusedChannel),
    );
    const rows = new Map(
      await Promise.all(
        likeliestFirst.map(async channel => [
          channel,
          // The save searches again, and tells of a failure.
          await footageOf(channel, reach, fresh).catch(() => null),
        ]),
      ),
    );
    setDraft({
      ...proposeClip(rows, position, reach),
      reach,
      rows,
      cameras: visible,
      zone: info.zone,
    });
    setBusy(false);
  };

  return {
    button: {onPress, busy, disabled: !active || !hasMoment},
    /** @type {ClipDraft | null} */
    draft,
    close: () => setDraft(null),
  };
};
