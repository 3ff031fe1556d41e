// Properties of paging, pinch zoom and the timeline.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {dayBounds, parsePosixZone} from '../../src/core/zone.js';
import {DEFAULT_VIEW, fitView} from '../../src/store/gridState.js';
import {liveActions, liveReducer} from '../../src/store/liveSlice.js';
import {
  playbackActions,
  playbackReducer,
} from '../../src/store/playbackSlice.js';
import * as paging from '../../src/store/paging.js';
import {layOutTiles, NAME_HEIGHT, slotAt} from '../../src/store/tileFrames.js';
import * as timeline from '../../src/hooks/search/timeline.js';
import {panBy, pinchBy, UNZOOMED} from '../../src/hooks/video/zoom.js';

const {HOUR_MS} = timeline;
const check = (...args) =>
  fc.assert(fc.property(...args), {seed: 7, numRuns: 300});
const between = (min, max) => fc.double({min, max, noNaN: true});
const layouts = fc.constantFrom(...paging.LIVE_LAYOUTS);
const channelLists = fc.uniqueArray(fc.integer({min: 1, max: 256}), {
  minLength: 1,
  maxLength: 64,
  size: 'max',
});
const sizes = fc.record({
  width: fc.integer({min: 200, max: 2000}),
  height: fc.integer({min: 120, max: 1200}),
});
const NEW_YORK = parsePosixZone('EST5EDT,M3.2.0,M11.1.0');
const days = fc
  .constantFrom('2026-03-08', '2026-07-01', '2026-11-01')
  .map(date => dayBounds(NEW_YORK, date));
const views = fc
  .tuple(days, between(0, 30), between(-2, 27))
  .map(([day, hours, at]) => ({
    day,
    range: timeline.rangeAround(
      day,
      hours * HOUR_MS,
      day.startMs + at * HOUR_MS,
    ),
  }));

test('pages hold every channel once, in order, and none is empty', () =>
  check(channelLists, layouts, (channels, layout) => {
    const pages = Array.from(
      {length: paging.pageCount(channels.length, layout)},
      (_, page) => paging.channelsOnPage(channels, layout, page),
    );
    assert.deepEqual(pages.flat(), [...channels]);
    assert.ok(pages.every(page => page.length > 0 && page.length <= layout));
  }));

test('changing layout keeps the first visible channel', () =>
  check(
    channelLists,
    layouts,
    layouts,
    fc.nat(63),
    (channels, layout, next, request) => {
      const page = paging.clampPage(request, channels.length, layout);
      const [first] = paging.channelsOnPage(channels, layout, page);
      const state = liveReducer({layout, page}, liveActions.layoutChosen(next));
      assert.ok(
        paging.channelsOnPage(channels, next, state.page).includes(first),
      );
    },
  ));

test('two double taps return to the same page, with the audio off', () =>
  check(fc.constantFrom(4, 9, 16), fc.nat(63), (layout, index) => {
    const page = Math.floor(index / layout);
    const toggle = liveActions.singleViewToggled({index, channel: index + 1});
    const single = [
      liveActions.layoutChosen(layout),
      liveActions.pageChosen(page),
      toggle,
    ].reduce(liveReducer, undefined);
    assert.deepEqual([single.layout, single.page], [1, index]);
    const back = [liveActions.audioToggled(), toggle].reduce(
      liveReducer,
      single,
    );
    assert.deepEqual(
      [back.layout, back.page, back.audioOn],
      [layout, page, false],
    );
  }));

test('tiles and their names stay inside the grid, and a touch finds the tile under it', () =>
  check(layouts, sizes, fc.option(between(0.5, 4)), (layout, size, aspect) => {
    const tiling = layOutTiles(layout, size, aspect);
    const nameRoom = tiling.naming === 'below' ? NAME_HEIGHT : 0;
    assert.equal(tiling.frames.length, layout);
    tiling.frames.forEach(({left, top, width, height}, slot) => {
      const [right, bottom] = [left + width, top + height + nameRoom];
      assert.ok(left >= 0 && right <= size.width);
      assert.ok(top >= 0 && bottom <= size.height);
      assert.equal(slotAt({x: left + 1, y: top + 1}, tiling), slot);
      assert.equal(slotAt({x: right - 2, y: bottom - 2}, tiling), slot);
    });
  }));

test('an upright phone’s splits fill its height, with no name on a 16-split’s pictures', () => {
  const size = {width: 360, height: 530};
  for (const layout of [4, 9, 16]) {
    const {frames} = layOutTiles(layout, size);
    const last = frames.at(-1);
    assert.ok(last.top + last.height - frames[0].top > size.height * 0.9);
    assert.ok(last.width > (size.width / Math.sqrt(layout)) * 1.25);
  }
  assert.equal(layOutTiles(16, size).naming, 'below');
  assert.equal(layOutTiles(16, {width: 740, height: 360}).naming, 'number');
});

test('a remembered view fits any list of channels, and follows its camera', () =>
  check(
    channelLists,
    channelLists,
    layouts,
    fc.nat(63),
    (then, now, layout, page) => {
      const listOf = numbers => numbers.map(number => ({number}));
      const left = fitView({...DEFAULT_VIEW, layout, page}, listOf(then));
      const view = fitView(left, listOf(now));
      const shown = paging.channelsOnPage(now, view.layout, view.page);
      assert.ok(shown.length > 0);
      assert.deepEqual(fitView(view, listOf(now)), view);
      if (now.includes(left.camera)) {
        assert.deepEqual(shown, [left.camera]);
      }
    },
  ));

test('Auto is the main stream alone and the sub stream in a split; the others are fixed', () => {
  const kinds = type =>
    paging.LIVE_LAYOUTS.map(layout => paging.streamKindFor(type, layout));
  assert.deepEqual(kinds('auto'), ['main', 'sub', 'sub', 'sub']);
  assert.deepEqual(kinds('main'), Array(4).fill('main'));
  assert.deepEqual(kinds('network'), Array(4).fill('sub'));
});

test('any pinching and panning stays within 1x to 4x and keeps the frame covered', () =>
  check(
    sizes,
    fc.array(
      fc.tuple(between(0.01, 50), between(-3000, 3000), between(-3000, 3000)),
    ),
    (size, moves) => {
      let view = UNZOOMED;
      for (const [factor, x, y] of moves) {
        view = panBy(pinchBy(view, factor, {x, y}, size), y, x, size);
        assert.ok(view.scale >= 1 && view.scale <= 4);
        assert.ok(Math.abs(view.x) <= ((view.scale - 1) * size.width) / 2);
        assert.ok(Math.abs(view.y) <= ((view.scale - 1) * size.height) / 2);
      }
    },
  ));

test('zooming in keeps the point between the fingers in place', () =>
  check(
    sizes,
    between(0, 1),
    fc.array(between(1, 3)),
    (size, across, factors) => {
      const focus = {x: across * size.width, y: 0};
      const view = factors.reduce(
        (last, factor) => pinchBy(last, factor, focus, size),
        UNZOOMED,
      );
      const fromCentre = focus.x - size.width / 2;
      assert.ok(Math.abs(fromCentre * view.scale + view.x - fromCentre) < 1e-6);
    },
  ));

test('the timeline shows one hour up to the whole day, and never leaves the day', () =>
  check(views, ({day, range}) => {
    assert.ok(range.startMs >= day.startMs && range.endMs <= day.endMs);
    assert.ok(timeline.spanOf(range) >= HOUR_MS);
  }));

test('a tap picks the second drawn under it', () =>
  check(views, between(-20, 380), ({range}, x) => {
    const time = timeline.timeAt(range, 360, x);
    assert.ok(timeline.holds(range, time) && time % 1000 === 0);
    assert.ok(
      Math.abs(
        timeline.xOf(range, 360, time) - Math.max(0, Math.min(360, x)),
      ) <= 0.11,
    );
  }));

test('the zoom buttons step from the whole day to one hour and back', () => {
  const hours = (step, from) =>
    [1, 2, 3, 4]
      .reduce(spans => [...spans, step(spans.at(-1))], [from * HOUR_MS])
      .map(span => span / HOUR_MS);
  assert.deepEqual(hours(timeline.spanZoomedIn, 25), [25, 12, 6, 3, 1]);
  assert.deepEqual(hours(timeline.spanZoomedOut, 1), [1, 3, 6, 12, Infinity]);
});

test('a 23-hour day has no 02:00, and a 25-hour day has 01:00 twice', () => {
  const labels = date => {
    const day = dayBounds(NEW_YORK, date);
    return timeline.ticksFor(NEW_YORK, day, day, 1250).map(({label}) => label);
  };
  assert.deepEqual(labels('2026-03-08').slice(0, 3), [
    '00:00',
    '01:00',
    '03:00',
  ]);
  assert.equal(labels('2026-03-08').length, 23);
  assert.deepEqual(labels('2026-11-01').slice(0, 4), [
    '00:00',
    '01:00',
    '01:00',
    '02:00',
  ]);
  assert.equal(labels('2026-11-01').length, 25);
});

test('each of 5,000 events in view is painted, in fewer bars than the row has points', () =>
  check(views, fc.integer({min: 1, max: 15}), ({day, range}, seconds) => {
    const events = Array.from({length: 5000}, (_, index) => {
      const start = day.startMs + index * 16000;
      return {start, end: start + seconds * 1000, kind: 'event'};
    });
    const bars = timeline.barsFor(events, 'event', range, 360);
    assert.ok(bars.length <= 241);
    const painted = x => bars.some(({from, to}) => from <= x && x <= to);
    assert.ok(
      events
        .filter(({start}) => timeline.holds(range, start))
        .every(({start}) => painted(timeline.xOf(range, 360, start))),
    );
    assert.deepEqual(timeline.barsFor(events, 'normal', range, 360), []);
  }));

test('a gap in the footage is left unpainted', () => {
  const range = {startMs: 0, endMs: 100};
  const segments = [
    [-5, 20],
    [20, 30],
    [60, 140],
  ].map(([start, end]) => ({start, end, kind: 'normal'}));
  assert.deepEqual(timeline.barsFor(segments, 'normal', range, 100), [
    {from: 0, to: 30},
    {from: 60, to: 100},
  ]);
});

test('footage reaches to the end of a long segment that holds the last event', () => {
  const segments = [
    {start: 10, end: 90, kind: 'normal'},
    {start: 20, end: 30, kind: 'event'},
  ];
  assert.deepEqual(timeline.footageRange([segments, []]), {
    startMs: 10,
    endMs: 90,
  });
});

test('fast forward steps through 2x, 4x and 8x, and a split ends reverse', () => {
  const {played, layoutChosen} = playbackActions;
  let state = playbackReducer(undefined, layoutChosen(1));
  const speeds = [1, 2, 3, 4].map(() => {
    state = playbackReducer(state, played({direction: 'forward', fast: true}));
    return state.speed;
  });
  assert.deepEqual(speeds, [2, 4, 8, 2]);
  state = [played({direction: 'reverse', fast: true}), layoutChosen(4)].reduce(
    playbackReducer,
    state,
  );
  assert.deepEqual([state.direction, state.speed], ['forward', 1]);
});
