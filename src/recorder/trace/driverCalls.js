// Notes a driver's calls with their outcomes, and the headers of each stream's first frames.
import {toFailure} from '../../core/RecorderError.js';
import {h264} from '../../media/codecs/h264.js';
import {h265} from '../../media/codecs/h265.js';
import {toText} from '../../net/bytes.js';
import {nalType} from '../../net/videoFrames.js';

const FIRST_FRAMES = 6;
const FIRST_NALS = 8;
const SPS_TYPES = {h264: h264.spsType, h265: h265.spsType};
const MAX_SPS_BYTES = 128;

/** An object's plain values, and the length of each of its lists. */
const fieldsOf = source =>
  Object.fromEntries(
    Object.entries(source ?? {})
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? value.length : value,
      ])
      .filter(([, value]) => value !== Object(value)),
  );

export const failureFields = error => {
  const {cause, ...failure} = toFailure(error);
  // A folder's name may be the user's.
  const places = cause
    ?.match(/[\w.]+:\d+:\d+/g)
    ?.slice(0, 8)
    .join(' ');
  return {...fieldsOf(failure), cause: places};
};

const resultFields = result => {
  if (result?.length !== undefined) {
    return {count: result.length};
  }
  const {audio, clock} = result ?? {};
  return {
    ...fieldsOf(result),
    ...fieldsOf(audio),
    ...fieldsOf(clock),
    ...fieldsOf(clock?.zone),
  };
};

const describeFrame = ({codec, key, nals, data, timeMs, recordedAt}) => {
  const sps = nals?.find(nal => nalType(codec, nal) === SPS_TYPES[codec]);
  const units = nals
    ?.slice(0, FIRST_NALS)
    .map(nal => `${nalType(codec, nal)}:${nal.length}`);
  return [
    units
      ? `${codec}${key ? ' key' : ''} frame, NAL type:bytes ${units.join(' ')}`
      : `audio frame, ${data.length} bytes`,
    ...(sps?.length <= MAX_SPS_BYTES ? [`SPS ${toText(sps, 'base64')}`] : []),
    `at ${Math.round(timeMs)} ms`,
    ...(recordedAt ? [`recorded ${Math.round(recordedAt)}`] : []),
  ].join(', ');
};

const watchSink = (sink, note) => {
  let count = 0;
  const watched = {
    ...sink,
    frame: frame => {
      if (count++ < FIRST_FRAMES) {
        note(describeFrame(frame));
      } else {
        watched.frame = sink.frame;
      }
      sink.frame(frame);
    },
    end: error => {
      note('ended', error && failureFields(error));
      sink.end(error);
    },
  };
  return watched;
};

export const watchDriver = (driver, log) => {
  let callCount = 0;

  const watchCall =
    name =>
    (...args) => {
      const label = `${name} (call ${++callCount})`;
      const note = (what, fields) =>
        log.add({title: `${label} ${what}`, fields});
      const [request, sink] = args;
      note('began', fieldsOf(request));
      const result = driver[name](
        ...(sink?.frame ? [request, watchSink(sink, note)] : args),
      );
      Promise.resolve(result).then(
        value => note('done', resultFields(value)),
        error => note('failed', failureFields(error)),
      );
      return result;
    };

  // Its other properties stay the driver's own, since some change after the login.
  return Object.assign(
    Object.create(driver),
    Object.fromEntries(
      Object.entries(Object.getOwnPropertyDescriptors(driver))
        .filter(([, {value}]) => typeof value === 'function')
        .map(([name]) => [name, watchCall(name)]),
    ),
  );
};
