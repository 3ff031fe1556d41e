// Plays a feed's sound through Web Audio, and tells the clock when it will be heard.
// Whatever goes wrong here costs those packets only: it must never stop the video.
import {ignore} from '../../core/waiting.js';
import {createSoundDecoder} from './decoders.js';
import {createSoundSchedule} from './schedule.js';

const MAX_WAITING_PACKETS = 25;

const openSoundOutput = (format, clock, timers) => {
  const {sampleRate} = format;
  // Sound is on only because the user turned it on, so an iPhone's silent switch does not count.
  if (navigator.audioSession) {
    navigator.audioSession.type = 'playback';
  }
  // At the sound's own rate, packets join without a click.
  const context = new AudioContext({sampleRate});
  const decode = createSoundDecoder(context, format);
  const schedule = createSoundSchedule();
  const scheduled = new Set();
  const toSeconds = ms => Math.round((ms * sampleRate) / 1000) / sampleRate;

  const start = (buffer, timeMs) => {
    const nowMs = context.currentTime * 1000;
    const latency = context.baseLatency + (context.outputLatency ?? 0);
    const toHeardMs = timers.steadyNow() + latency * 1000 - nowMs;
    const durationMs = buffer.duration * 1000;
    const pictureMs = clock.seenAt(timeMs) - toHeardMs;
    const {startMs, skipMs, cutsIn} = schedule({nowMs, pictureMs, durationMs});
    if (cutsIn) {
      scheduled.forEach(node => node.stop());
    }
    if (skipMs < durationMs) {
      const node = new AudioBufferSourceNode(context, {buffer});
      scheduled.add(node);
      node.onended = () => {
        scheduled.delete(node);
        node.disconnect();
      };
      node.connect(context.destination);
      node.start(toSeconds(startMs), toSeconds(skipMs));
      clock.soundScheduled(timeMs + skipMs, startMs + toHeardMs);
    }
  };

  return {
    async play(packets) {
      const buffer = await decode(packets.map(({data}) => data));
      if (context.state === 'running') {
        start(buffer, packets[0].timeMs);
      } else {
        // As after a phone call. It stays pending for as long as sound is not allowed.
        context.resume().catch(ignore);
      }
    },
    close: () => context.close().catch(ignore),
  };
};

export const createSpeaker = (format, clock, timers) => {
  const waiting = [];
  let output = null;
  let isDecoding = false;

  const playWaiting = async () => {
    const packets = waiting.splice(0);
    output ??= openSoundOutput(format, clock, timers);
    await output.play(packets);
  };

  const keepDecoding = async () => {
    isDecoding = true;
    while (waiting.length > 0) {
      await playWaiting().catch(ignore);
    }
    isDecoding = false;
  };

  return {
    play(packet) {
      waiting.push(packet);
      waiting.splice(0, waiting.length - MAX_WAITING_PACKETS);
      if (!isDecoding) {
        keepDecoding();
      }
    },
    close() {
      waiting.length = 0;
      output?.close();
    },
  };
};
