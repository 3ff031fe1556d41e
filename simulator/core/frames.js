// Turns a place in a looping clip into the frames that feeds hand to a family.
import {writeStamp} from '../frameStamp.js';

export const isKeyAt = (clip, index) =>
  clip.pictures[index % clip.pictures.length].key;

/** The nearest key frame's index: `step` is -1 for at or before, 1 for after. */
export const keyIndexFrom = (clip, index, step) => {
  let found = index;
  while (!isKeyAt(clip, found)) {
    found += step;
  }
  return found;
};

export const videoFrame = (clip, index, {channel, stream, live, timeMs}) => {
  const {codec, width, height, fps, pictures, parameterSets} = clip;
  const {key, slices} = pictures[index % pictures.length];
  const stamp = writeStamp(codec, {channel, stream, live, key, timeMs});
  const nals = [...(key ? parameterSets : []), stamp, ...slices];
  return {kind: 'video', codec, width, height, fps, key, nals, timeMs};
};

/** The audio that starts during one video frame. */
export const audioFrames = (tone, startMs, durationMs) => {
  const {codec, frameMs, packets} = tone;
  const frames = [];
  const end = Math.ceil((startMs + durationMs) / frameMs);
  for (let index = Math.ceil(startMs / frameMs); index < end; index++) {
    const data = packets[index % packets.length];
    frames.push({kind: 'audio', codec, data, timeMs: index * frameMs});
  }
  return frames;
};

/** Sends whatever `write` writes to the outlet as one piece. */
export const writeTogether = (outlet, write) => {
  outlet.cork();
  write();
  outlet.uncork();
};
