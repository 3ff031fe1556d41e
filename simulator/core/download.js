// Recorded footage as a file over the web port, as fast as the disk reads
// unless the span has a `speed`.
const ADTS_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000,
];

/** An audio frame as containers hold it: AAC gains its ADTS header. */
export const framedAudio = ({codec, data}, {sampleRate}) => {
  if (codec !== 'aac') {
    return data;
  }
  const header = Buffer.from('fff14040001ffc', 'hex');
  header[2] |= ADTS_RATES.indexOf(sampleRate) << 2;
  const lengthBits = (header.length + data.length) << 5;
  header.writeUInt32BE(header.readUInt32BE(2) | lengthBits, 2);
  return Buffer.concat([header, data]);
};

/** Streams `pack(frame)` after `opening`. False if no playback slot is free. */
export const sendDownload = (recorder, response, span, {opening, pack}) => {
  if (response.destroyed) {
    return true;
  }
  const release = recorder.hold('playbacks');
  if (!release) {
    return false;
  }
  response.on('close', release);
  response.writeHead(200, {'Content-Type': 'application/octet-stream'});
  response.write(opening ?? '');
  recorder.openPlayback(
    {speed: Infinity, ...span, audio: true, outlet: response},
    frame => response.write(pack(frame)),
    () => response.end(),
  );
  return true;
};
