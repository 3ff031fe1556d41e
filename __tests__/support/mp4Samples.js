// Reads an MP4 with mp4box, a parser that shares nothing with ours.
import {createFile, MP4BoxBuffer} from 'mp4box';

/** `{info, video, audio}`, with each track's samples timed in milliseconds. */
export const readMp4 = bytes => {
  const file = createFile(true);
  const {buffer} = Uint8Array.from(bytes);
  file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(buffer, 0));
  const info = file.getInfo();
  const samplesOf = ([track]) =>
    track &&
    file.getTrackSamplesInfo(track.id).map(sample => ({
      isKey: sample.is_sync,
      showMs: (sample.cts * 1000) / track.timescale,
      decodeMs: (sample.dts * 1000) / track.timescale,
      endMs: ((sample.dts + sample.duration) * 1000) / track.timescale,
      data: bytes.subarray(sample.offset, sample.offset + sample.size),
    }));
  const declaredStarts = (file.moofs ?? []).map(({trafs: [{tfhd, tfdt}]}) => ({
    trackId: tfhd.track_id,
    ticks: tfdt.baseMediaDecodeTime,
  }));
  // mp4box adds durations up; a player also obeys each fragment's own start.
  const isUnbroken = info.tracks.every(({id}) => {
    const samples = file.getTrackSamplesInfo(id);
    let next = 0;
    return declaredStarts
      .filter(({trackId}) => trackId === id)
      .every(({ticks}, index) => {
        const follows = ticks === next && samples[index].duration > 0;
        next += samples[index].duration;
        return follows;
      });
  });
  return {
    info,
    isUnbroken,
    video: samplesOf(info.videoTracks),
    audio: samplesOf(info.audioTracks),
  };
};
