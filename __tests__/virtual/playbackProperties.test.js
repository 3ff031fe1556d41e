// Thousands of seeded runs that mix faults of the link and the recorder with what
// a user does, and check the rules that make footage fit for evidence.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  at,
  framesOf,
  openScripted,
  secondsOf,
} from '../support/scriptedFootage.js';

const RUNS = Number(process.env.DVR_PROPERTY_RUNS ?? 1000);
const FRAME_MS = 1000;
// How far from the time shown a tile's picture may be, at 1x.
const APART_SECONDS = 6;
const BRIEF_TROUBLE_MS = 7000;

const upTo = max => fc.integer({min: 1, max});
const tagged = (name, ...args) => fc.tuple(fc.constant(name), ...args);

/** Two channels' files, each after no gap, a short one or a long one. */
const disks = fc
  .array(fc.tuple(upTo(2), fc.constantFrom(0, 0, 4, 9, 4000), upTo(12)), {
    minLength: 1,
    maxLength: 6,
  })
  .map(parts => {
    const ends = {1: 0, 2: 0};
    return parts.map(([channel, gap, length]) => {
      ends[channel] += gap + length;
      return [ends[channel] - length, ends[channel], channel];
    });
  });
const recorders = fc.record({
  files: disks,
  endsBySilence: fc.boolean(),
  sendsFast: fc.boolean(),
  gopFrames: fc.constantFrom(2, 4),
  seekMs: fc.constantFrom(50, 900),
  slots: fc.constantFrom(1, 4, 4),
  // Today's lists are asked for again sooner.
  nowMs: fc.constantFrom(undefined, at(30000)),
  seed: fc.nat(),
});
const faults = fc.oneof(
  tagged('stall', fc.constantFrom(1600, 6000, 25000), fc.nat(2)),
  tagged('drop'),
  tagged('refuse', fc.constantFrom(500, 5000)),
  tagged('restart', fc.constantFrom(1000, 8000), fc.constantFrom(0, 5000)),
);
const actions = fc.oneof(
  tagged('seek', fc.nat(30)),
  tagged('page', fc.constantFrom([1], [2], [1, 2], [3])),
  tagged('pause'),
  tagged('play'),
);
const scripts = steps => fc.array(fc.tuple(upTo(4000), steps), {maxLength: 6});

const recordedOf = (files, channel) =>
  files
    .filter(file => file[2] === channel)
    .flatMap(([start, end]) => framesOf(start, end, FRAME_MS));

const checkPlayback = async (options, script) => {
  const {files} = options;
  const view = {channels: [1, 2], paused: false, seconds: 0};
  const broken = [];
  const check = (isSo, rule) =>
    isSo || broken.push(`${rule}, at ${view.seconds}`);
  const recordedBetween = (channel, from, until) =>
    recordedOf(files, channel).filter(
      seconds => seconds > from && seconds < until,
    );

  const opened = await openScripted({
    ...options,
    frameMs: FRAME_MS,
    onDrawn: ({channel, seconds}) => {
      check(seconds > view.seconds - APART_SECONDS, `old picture ${seconds}`);
      check(
        !view.paused || seconds < view.seconds + APART_SECONDS,
        `paused picture ${seconds}`,
      );
      if (view.channels.length === 1) {
        check(
          recordedBetween(channel, view.seconds, seconds).length === 0,
          `skipped to ${seconds}`,
        );
      }
    },
    onEvent: ({type, time, failure}) => {
      check(failure?.code !== 'internal', failure?.cause);
      if (type === 'clock') {
        const seconds = secondsOf(time);
        const isDrawn = opened.drawn.some(each => each.seconds === seconds);
        const isAwaited =
          view.paused &&
          files.some(([start, end]) => seconds >= start && seconds < end);
        check(
          isDrawn || isAwaited || seconds === view.seconds,
          `no picture of ${seconds}`,
        );
        check(
          view.channels.some(
            channel =>
              recordedBetween(channel, view.seconds, seconds).length <
              APART_SECONDS,
          ),
          `moved to ${seconds}`,
        );
        check(!view.isInGap || seconds === view.seconds, `left for ${seconds}`);
        view.seconds = seconds;
      }
    },
  });
  const {client, recorder, play, status, last, pass, until} = opened;
  const recordedAround = channel =>
    recordedBetween(channel, view.seconds - 3, view.seconds + 4);
  const show = exact => {
    view.isInGap = exact && view.channels.flatMap(recordedAround).length === 0;
    return play(view.seconds, {...view, exact});
  };
  const user = {
    seek: seconds => Object.assign(view, {seconds}) && show(false),
    page: channels => Object.assign(view, {channels}) && show(true),
    pause: () => Object.assign(view, {paused: true}) && client.pause(),
    play: () => Object.assign(view, {paused: false}) && show(true),
  };

  await show(false);
  for (const [waitMs, [name, ...args]] of script) {
    await (user[name] ?? recorder[name])(...args);
    await pass(waitMs);
    for (const channel of view.channels) {
      check(
        status(channel) !== 'noRecording' || recordedAround(channel).length < 6,
        `no recording on ${channel}`,
      );
    }
  }

  // Once the faults are over, it plays on to the last frame, or stands where nothing is recorded.
  opened.events.length = 0;
  await user.play();
  await until(() => last('playbackEnded') || last('playbackGap'));
  const recorded = view.channels.flatMap(channel => recordedOf(files, channel));
  if (last('playbackGap')) {
    check(!recorded.includes(view.seconds), 'a false gap');
  } else {
    check(
      view.seconds >
        Math.max(...recorded) - APART_SECONDS * (view.channels.length - 1) - 1,
      'an early end',
    );
  }
  await opened.timers.resultOf(client.close());
  assert.deepEqual(
    [broken, recorder.sources.size, opened.timers.pendingCount()],
    [[], 0, 0],
  );
};

const checkSave = async (options, script, [from, length], awayAtMs) => {
  const {timers, recorder, save, picturesIn} = await openScripted({
    ...options,
    frameMs: FRAME_MS,
  });
  const wanted = recordedOf(options.files, 1).filter(
    s => s >= from && s < from + length,
  );
  let faultAtMs = 0;
  for (const [waitMs, [name, ...args]] of script) {
    faultAtMs += waitMs;
    timers.after(faultAtMs, () => recorder[name](...args));
  }
  timers.after(faultAtMs + (awayAtMs ?? Infinity), () =>
    recorder.restart(Infinity),
  );

  const result = await timers
    .resultOf(save({from: at(from), until: at(from + length)}))
    .catch(error => error);
  const troubleMs = script
    .flatMap(([, [, ...lengths]]) => lengths)
    .reduce((sum, ms) => sum + ms, awayAtMs === null ? 0 : Infinity);
  const mustBeWhole =
    wanted.length > 0 && troubleMs < BRIEF_TROUBLE_MS && script.length < 3;
  if (result instanceof Error) {
    assert.ok(!mustBeWhole && !wanted.includes(recorder.lastSent), 'no file');
    assert.match(
      result.code,
      wanted.length > 0
        ? /unreachable|busy|unreadable/
        : /unreachable|busy|noRecording/,
    );
    return;
  }
  const times = picturesIn().map(({seconds}) => seconds);
  const isListed = seconds =>
    result.missing.some(
      ({start, end}) => at(seconds) >= start && at(seconds) < end,
    );
  assert.deepEqual(
    wanted.filter(seconds => !times.includes(seconds) && !isListed(seconds)),
    [],
  );
  assert.ok(
    times.every((seconds, n) => n === 0 || seconds > times[n - 1]),
    `${times}`,
  );
  assert.equal(result.start, at(times[0]));
  assert.equal(result.failure !== null, result.missing.length > 0);
  assert.ok(!(mustBeWhole && result.failure), 'gave up');
  const lastsMs = result.end - at(times.at(-1));
  assert.ok(lastsMs > 0 && lastsMs <= FRAME_MS, `ends ${lastsMs} ms later`);
  assert.equal(
    Math.round(result.seconds * 1000),
    Math.round(picturesIn().at(-1).showMs + lastsMs),
  );
};

const failureOf = (...property) =>
  fc
    .assert(fc.asyncProperty(...property), {seed: 11, numRuns: RUNS})
    .catch(error => error);

// Outside `test`, whose tracking of every promise would double their time.
const playbackFailure = await failureOf(
  recorders,
  scripts(fc.oneof(faults, actions)),
  checkPlayback,
);
const saveFailure = await failureOf(
  recorders,
  scripts(faults),
  fc.tuple(fc.nat(10), upTo(30)),
  fc.option(fc.nat(9000), {freq: 2}),
  checkSave,
);

test('playback skips no footage, calls none absent, and shows none under another time', () =>
  assert.ifError(playbackFailure));

test('a save holds each frame asked for, or lists it as missing, and says truly what it holds', () =>
  assert.ifError(saveFailure));
