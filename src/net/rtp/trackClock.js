// Turns one track's RTP timestamps into times. A timestamp starts anywhere, so
// each track joins the session's timeline where that stands at its first packet.

// A live step longer than this must be borne out by the time that has passed.
const LONGEST_TRUSTED_STEP_MS = 3000;
const NTP_TO_UNIX_SECONDS = 2208988800;

/**
 * @typedef {object} PacketTime
 * @property {number} timestamp The packet's own.
 * @property {number} timeMs
 * @property {number} [recordedAt]
 * @property {boolean} [isLast] The recording ends with this frame.
 */

/** A signed difference survives the wrap at 32 bits, B-frames and reverse play. */
const ticksBetween = (earlier, later) => (later - earlier) | 0;

/**
 * A camera's clock jumps when it is set, or its encoder restarts. One picture in
 * 16 s looks the same, but for the 16 s that pass here too.
 */
export const createLiveClock = (clockRate, start, timers) => {
  const ticksPerMs = clockRate / 1000;
  const startMs = start.timeMs;
  let time = start;
  let ticks = 0;
  let arrivedMs = timers.steadyNow();
  // How far the stream's time was ahead of ours when the link was at its quickest.
  let bestLeadMs = startMs - arrivedMs;

  return ({timestamp}) => {
    if (timestamp === time.timestamp) {
      return time;
    }
    const nowMs = timers.steadyNow();
    const step = ticksBetween(time.timestamp, timestamp);
    const stepMs = step / ticksPerMs;
    const earlyMs = time.timeMs + stepMs - nowMs - bestLeadMs;
    const isJump =
      stepMs < -LONGEST_TRUSTED_STEP_MS || earlyMs > LONGEST_TRUSTED_STEP_MS;
    ticks += isJump ? Math.ceil((nowMs - arrivedMs) * ticksPerMs) || 1 : step;
    time = {
      timestamp,
      timeMs: startMs + ticks / ticksPerMs,
      recordedAt: undefined,
    };
    arrivedMs = nowMs;
    bestLeadMs = Math.max(bestLeadMs, time.timeMs - nowMs);
    return time;
  };
};

/** Uniview writes whole Unix seconds where ONVIF has NTP time, and other data after them. */
const readStamp = ({seconds, fraction, isLast}, countedAt, isFirst) => {
  // Unsigned, so that the count's wrap in 2036 reads as 2036.
  const ntpMs = Math.round(
    (((seconds - NTP_TO_UNIX_SECONDS) >>> 0) + fraction) * 1000,
  );
  const unixMs = seconds * 1000;
  // Started late in its second, the count would stand still at that second's end.
  const latestMs = isFirst ? unixMs : unixMs + 999;
  return Math.abs(unixMs - countedAt) < Math.abs(ntpMs - countedAt)
    ? {recordedAt: Math.min(Math.max(countedAt, unixMs), latestMs)}
    : {recordedAt: ntpMs, isLast};
};

/** `recordedAt` is the packet's own, or counts on from the last one known at `rtpScale`. */
export const createReplayClock = (clockRate, start, rtpScale = 1) => {
  const ticksPerMs = clockRate / 1000;
  const startMs = start.timeMs;
  let lastTimestamp = start.timestamp;
  let ticks = 0;
  let anchorMs = startMs;
  let anchoredAt = start.recordedAt;
  let isLast = false;

  return ({timestamp, stamp}) => {
    ticks += ticksBetween(lastTimestamp, timestamp);
    lastTimestamp = timestamp;
    const timeMs = startMs + ticks / ticksPerMs;
    let recordedAt = anchoredAt + (timeMs - anchorMs) * rtpScale;
    if (stamp) {
      const own = readStamp(stamp, recordedAt, ticks === 0);
      anchorMs = timeMs;
      anchoredAt = recordedAt = own.recordedAt;
      // The flag can be on the last frame's first packet alone.
      isLast ||= own.isLast === true;
    }
    return {timestamp, timeMs, recordedAt, isLast};
  };
};
