// Says when each frame is due: on arrival while the link is even, and as much
// later as its jitter demands. An offset is a moment here less a frame's `timeMs`.

const SPELL_MS = 1000;
const REMEMBERED_SPELLS = 10;
// One stall, which may straddle two spells, is no reason to buffer.
const FORGIVEN_SPELLS = 2;
const EVEN_WITHIN_MS = 60;
const MAX_BUFFER_MS = 2000;
// The buffer grows and shrinks by playing this much slower or faster.
const SLEW = 0.2;
// Sound that is later than this is stamped wrongly, and the picture goes ahead.
const MAX_WAIT_FOR_SOUND_MS = 800;
const SOUND_GONE_MS = 1500;
const LAG_SMOOTHING = 8;

const clamp = (value, low, high) => Math.max(low, Math.min(high, value));

export const createPlayoutClock = now => {
  let spells = [];
  let jitterMs = 0;
  let bufferMs = 0;
  let quickestOffset = 0;
  let offset = -Infinity;
  let arrivedAt = now();
  let decoderLagMs = 0;
  let sound = null;

  const startSpell = at => {
    const spreads = spells.map(({least, most}) => most - least);
    const spread = spreads.sort((a, b) => b - a)[FORGIVEN_SPELLS];
    jitterMs = spread > EVEN_WITHIN_MS ? Math.min(spread, MAX_BUFFER_MS) : 0;
    const spell = {at, least: Infinity, most: -Infinity};
    spells = [spell, ...spells].slice(0, REMEMBERED_SPELLS);
  };

  const wantedOffset = at => {
    const own = quickestOffset + bufferMs;
    const isHeard = sound !== null && at - sound.at < SOUND_GONE_MS;
    const waitMs = isHeard ? sound.offset - decoderLagMs - own : 0;
    return waitMs > 0 && waitMs < MAX_WAIT_FOR_SOUND_MS ? own + waitMs : own;
  };

  return {
    frameArrived(timeMs) {
      const at = now();
      if (!(at - spells[0]?.at < SPELL_MS)) {
        startSpell(at);
      }
      const [spell, before = spell] = spells;
      spell.least = Math.min(spell.least, at - timeMs);
      spell.most = Math.max(spell.most, at - timeMs);
      quickestOffset = Math.min(spell.least, before.least);

      const stepMs = (at - arrivedAt) * SLEW;
      arrivedAt = at;
      bufferMs = Math.max(jitterMs, bufferMs - stepMs);
      // A wait that this frame has had anyway deepens the buffer unseen.
      const reachable = Math.max(offset + stepMs, at - timeMs);
      offset = Math.min(reachable, wantedOffset(at));
    },

    frameDrawn(timeMs) {
      const lagMs = clamp(now() - timeMs - offset, 0, MAX_WAIT_FOR_SOUND_MS);
      decoderLagMs += (lagMs - decoderLagMs) / LAG_SMOOTHING;
    },

    /** No frame waits longer than the buffer is deep, however its time has jumped. */
    dueAt: (timeMs, cameAt) =>
      Math.min(timeMs + offset, cameAt + offset - quickestOffset),

    /** When the picture of `timeMs` would be seen if it did not wait for sound. */
    seenAt: timeMs => timeMs + quickestOffset + bufferMs + decoderLagMs,

    soundScheduled(timeMs, heardAt) {
      sound = {offset: heardAt - timeMs, at: now()};
    },
  };
};
