// When the frame player draws each frame and plays each sound, over links of all kinds.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createPacer} from '../../src/player/pacer.js';
import {createPlayoutClock} from '../../src/player/playoutClock.js';
import {createSoundSchedule} from '../../src/player/sound/schedule.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const FRAME_MS = 40;
const SOUND_MS = 128;

/** `lateMs(sentMs, random)` is the link's delay. Nothing overtakes, as on TCP. */
const watch = async ({
  seconds,
  lateMs = () => 0,
  stamp = ms => ms,
  soundShiftMs = null,
  decodeMs = 0,
}) => {
  const timers = createVirtualTimers();
  const now = timers.steadyNow;
  const clock = createPlayoutClock(now);
  const schedule = createSoundSchedule();
  const [drawn, heard] = [[], []];
  let freeAt = 0;
  const decode = ({timeMs, sentMs, isHidden}) => {
    freeAt = now() + decodeMs;
    if (decodeMs > 0) {
      timers.after(decodeMs, pacer.release);
    }
    if (!isHidden) {
      clock.frameDrawn(timeMs);
      drawn.push({at: now(), sentMs, delayMs: now() - sentMs});
    }
  };
  const decoder = {decode, isBusy: () => now() < freeAt};
  const pacer = createPacer({timers, clock, decoder});

  const playSound = sentMs => {
    const timeMs = sentMs + soundShiftMs;
    const {startMs, skipMs} = schedule({
      nowMs: now(),
      pictureMs: clock.seenAt(timeMs),
      durationMs: SOUND_MS,
    });
    if (skipMs < SOUND_MS) {
      clock.soundScheduled(timeMs + skipMs, startMs);
      heard.push({sentMs, delayMs: startMs - skipMs - sentMs});
    }
  };

  let soundMs = 0;
  for (let sentMs = 0; sentMs < seconds * 1000; sentMs += FRAME_MS) {
    const waitMs = sentMs + lateMs(sentMs, timers.random) - now();
    await timers.advance(Math.max(0, waitMs));
    pacer.add({timeMs: stamp(sentMs), sentMs, key: sentMs % 2000 === 0});
    if (soundShiftMs !== null && soundMs + SOUND_MS <= sentMs) {
      playSound(soundMs);
      soundMs += SOUND_MS;
    }
  }
  await timers.advance(3000);
  return {drawn, heard};
};

const after = (seconds, items) =>
  items.filter(({sentMs}) => sentMs >= seconds * 1000);
const longestDelay = items => Math.max(...items.map(({delayMs}) => delayMs));
const longestFreeze = drawn =>
  Math.max(...drawn.slice(1).map(({at}, index) => at - drawn[index].at));
const worstSync = ({drawn, heard}, seconds) => {
  const delays = new Map(drawn.map(({sentMs, delayMs}) => [sentMs, delayMs]));
  return Math.max(
    ...after(seconds, heard)
      .filter(({sentMs}) => delays.has(sentMs))
      .map(({sentMs, delayMs}) => Math.abs(delayMs - delays.get(sentMs))),
  );
};
const jitter = (ms, random) => random() * 200;
const stall = ms => (ms >= 5000 && ms < 8000 ? 8000 - ms : 0);

test('an even link is drawn on arrival', async () => {
  const lateMs = ms => ms % 27;
  const {drawn} = await watch({seconds: 20, lateMs});
  assert.equal(drawn.length, 500);
  assert.ok(drawn.every(({sentMs, delayMs}) => delayMs === lateMs(sentMs)));
});

test('ten minutes of 200 ms jitter: no freeze, and sound in step', async () => {
  const seen = await watch({seconds: 600, lateMs: jitter, soundShiftMs: 0});
  assert.equal(seen.drawn.length, 15000);
  assert.ok(longestFreeze(seen.drawn) < 300);
  assert.ok(longestFreeze(after(6, seen.drawn)) < 100);
  assert.ok(longestDelay(seen.drawn) < 450);
  assert.ok(worstSync(seen, 2) < 100, `${worstSync(seen, 2)}`);
  assert.ok(seen.heard.length > (0.99 * 600000) / SOUND_MS);
});

test('the buffer is no deeper than the jitter, and goes when that does', async () => {
  const lateMs = (ms, random) => (ms < 15000 ? jitter(ms, random) : 0);
  const {drawn} = await watch({seconds: 30, lateMs});
  assert.ok(longestDelay(drawn) < 280);
  assert.equal(longestDelay(after(26, drawn)), 0);
});

test('one stall leaves no delay behind', async () => {
  const {drawn} = await watch({seconds: 15, lateMs: stall});
  assert.equal(longestDelay(after(8, drawn)), 0);
  const seen = await watch({seconds: 25, lateMs: stall, soundShiftMs: 0});
  assert.ok(longestDelay(after(16, seen.drawn)) < 260);
  assert.ok(worstSync(seen, 9.5) < 100, `${worstSync(seen, 9.5)}`);
});

test('a recorder that sends a second at a time is played smoothly', async () => {
  const {drawn} = await watch({seconds: 30, lateMs: ms => 1000 - (ms % 1000)});
  assert.ok(longestFreeze(after(12, drawn)) < 100);
});

const BAD_CLOCKS = {
  'jumps back': ms => (ms < 8000 ? ms + 1e7 : ms),
  'jumps ahead': ms => (ms < 8000 ? ms : ms + 1e7),
  'runs at half speed': ms => ms / 2,
  'runs at twice the speed': ms => ms * 2,
  stands: () => 5,
};
for (const [fault, stamp] of Object.entries(BAD_CLOCKS)) {
  test(`a camera's clock that ${fault} freezes nothing`, async () => {
    const {drawn} = await watch({seconds: 20, stamp, lateMs: jitter});
    assert.ok(drawn.length > 400, `${drawn.length}`);
    assert.ok(longestFreeze(drawn) < 300, `${longestFreeze(drawn)}`);
    assert.ok(longestDelay(drawn) < 1500);
  });
}

for (const soundShiftMs of [-60000, 60000]) {
  test(`sound stamped ${soundShiftMs} ms off is heard, and holds no picture up`, async () => {
    const {drawn, heard} = await watch({seconds: 10, soundShiftMs});
    assert.equal(longestDelay(drawn), 0);
    assert.ok(heard.length > 75 && longestDelay(heard) < 300);
  });
}

test('a decoder that cannot keep up stays within a GOP or so', async () => {
  const {drawn} = await watch({seconds: 30, decodeMs: 70});
  assert.ok(longestDelay(drawn) < 3000 && longestFreeze(drawn) < 200);
});
