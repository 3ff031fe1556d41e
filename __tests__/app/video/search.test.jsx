// The Search screen on the scripted client. The recorder is in New York; today is 10 November 2026.
import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {i18n} from '../../../src/locales';
import {fakeInfo} from '../../support/fakeClient';
import {fixedZone, parsePosixZone} from '../../../src/core/zone';
import {SearchScreen} from '../../../src/screens/SearchScreen';
import {setAppState} from '../../support/renderScreen';
import {
  button,
  openScreen,
  pass,
  players,
  press,
  showPictures,
  tapGesture,
} from '../../support/videoScreens';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('../../../src/platform/engine', () => ({
  engine: {passwords: {sweep: async () => {}}},
}));
jest.mock('../../../src/platform/players/Player', () => ({Player: 'Player'}));
jest.useFakeTimers({now: Date.UTC(2026, 10, 10, 20)});

const WIDTH = 240;
const zone = parsePosixZone('EST5EDT,M3.2.0,M11.1.0');
const today = time => Date.parse(`2026-11-10T${time}-05:00`);
const recordings = [
  {
    channel: 1,
    start: Date.parse('2026-11-01T12:00Z'),
    end: Date.parse('2026-11-01T13:00Z'),
    kind: 'normal',
  },
  {channel: 1, start: today('06:00'), end: today('12:00'), kind: 'normal'},
  {channel: 2, start: today('08:00'), end: today('09:00'), kind: 'event'},
  {
    channel: 16,
    start: Date.parse('2026-11-04T12:00Z'),
    end: Date.parse('2026-11-04T13:00Z'),
    kind: 'normal',
  },
];

const openSearch = async (script, facts) => {
  const client = await openScreen(SearchScreen, {
    info: fakeInfo({zone, ...facts}),
    recordings,
    ...script,
  });
  const timeline = screen.queryByLabelText('Timeline');
  if (timeline) {
    fireEvent(timeline, 'layout', {nativeEvent: {layout: {width: WIDTH}}});
    await pass();
  }
  return client;
};
const xOfHour = hour => (hour / 24) * WIDTH;
/** In the first row. */
const tapHour = hour => tapGesture('timeline-tap', {x: xOfHour(hour), y: 25});
const lastPlayback = client => client.callsOf('playback').at(-1);
const tick = (client, time) =>
  act(async () => client.emit({type: 'clock', time}));
const pickDate = async name => {
  await press(/^Date/);
  await pass(1000);
  await press(name);
  await pass(1000);
};
const pickTime = async (hour, minute) => {
  await press(/^Start time/);
  await pass(1000);
  const {props} = screen.UNSAFE_getByType(DateTimePicker);
  await act(async () =>
    props.onValueChange({}, new Date(2010, 0, 20, hour, minute)),
  );
  if (Platform.OS === 'ios') {
    await press('Play from this time');
  }
  return props.value;
};
const drawn = id => screen.getByTestId(`timeline-${id}`).props.d;

describe('finding footage', () => {
  test('each visible channel has a row, where events differ from normal footage in shape', async () => {
    const client = await openSearch();
    expect(client.callsOf('segments')).toEqual(
      [1, 2, 3, 4].map(channel => ['2026-11-10', [channel], {fresh: false}]),
    );
    const [, from, to, normalHeight] = /M([\d.]+) .*H([\d.]+)v([\d.]+)/
      .exec(drawn('1-normal'))
      .map(Number);
    expect([from, to]).toEqual([60, 120]);
    expect(Number(/v([\d.]+)/.exec(drawn('2-event'))[1])).toBeGreaterThan(
      normalHeight * 2,
    );
    expect(drawn('3-normal')).toBe('');
  });

  test('the calendar fills as channels answer, and does not hold up a day', async () => {
    const client = await openSearch({silent: ['searchDays']});
    await press(/^Date/);
    await pass(1000);
    expect(button('November 1st, 2026')).toBeOnTheScreen();
    client.answer();
    await pass();
    expect(button('November 4th, 2026')).toBeOnTheScreen();
    expect(button('November 11th, 2026')).toBeDisabled();
    await press('November 1st, 2026, has recordings');
    expect(drawn('1-normal')).not.toBe('');
    expect(screen.getByText('25 h')).toBeOnTheScreen();
  });

  test('an empty day says so, and the calendar marks days of every channel', async () => {
    await openSearch();
    await press(/^Date/);
    await pass(1000);
    expect(button('November 4th, 2026, has recordings')).toBeOnTheScreen();
    await press('November 3rd, 2026');
    await pass(1000);
    expect(screen.getByText('No recordings on this date')).toBeOnTheScreen();
    expect(button('Play')).toBeDisabled();
  });

  test('a failed search is an error with Retry, never an empty day', async () => {
    const client = await openSearch({failures: {segments: {code: 'busy'}}});
    expect(screen.getByText('Search failed')).toBeOnTheScreen();
    expect(screen.queryByText('No recordings on this date')).toBeNull();
    client.script.failures = {};
    await press('Retry');
    expect(drawn('1-normal')).not.toBe('');
  });

  test('the first rows are asked for while the login is under way', async () => {
    const client = await openSearch({silent: ['connect']});
    expect(client.callsOf('prepareSearch')).toEqual([[[1, 2, 3, 4]]]);
  });

  test('a part of a row is drawn as such, and goes if the search fails', async () => {
    const client = await openSearch({silent: ['segments']});
    const report = (channel, date) =>
      act(async () =>
        client.emit({
          type: 'searchProgress',
          channel,
          date,
          segments: [recordings[1]],
        }),
      );
    await report(1, '2026-11-10');
    await report(2, '2026-11-09');
    expect(screen.getByTestId('partial-1-normal').props.d).toMatch(/^M60/);
    expect(screen.queryByTestId('partial-2-normal')).toBeNull();
    expect(screen.queryByTestId('timeline-1-normal')).toBeNull();
    expect(screen.queryByText('No recordings on this date')).toBeNull();
    client.script.failures = {segments: {code: 'busy'}};
    client.answer();
    await pass();
    expect(screen.getByText('Search failed')).toBeOnTheScreen();
    expect(screen.queryByTestId('partial-1-normal')).toBeNull();
  });

  test('zooming in before a time is chosen keeps footage in view', async () => {
    await openSearch({recordings: [recordings[2]]});
    await press(...Array(4).fill('Zoom timeline in'));
    expect(screen.getByText('1 h')).toBeOnTheScreen();
    expect(drawn('2-event')).not.toBe('');
  });

  test('a live-only device says so and is not searched', async () => {
    const client = await openSearch({}, {supportsPlayback: false});
    expect(button('Open Live')).toBeOnTheScreen();
    expect(client.callsOf('segments')).toEqual([]);
  });

  test.each([
    [0, false],
    [-60, true],
  ])(
    'a recorder %i minutes from the phone’s zone has its time labelled: %s',
    async (minutes, labelled) => {
      await openSearch(
        {},
        {zone: fixedZone(minutes - new Date().getTimezoneOffset())},
      );
      expect(
        screen.queryByText(/Recorder time \(UTC[+-]\d\d:\d\d\)/) !== null,
      ).toBe(labelled);
    },
  );

  test('dates are in the phone’s language', async () => {
    await openSearch();
    await act(() => i18n.changeLanguage('ko'));
    expect(screen.getByText('2026. 11. 10. (화)')).toBeOnTheScreen();
    await act(() => i18n.changeLanguage('en'));
  });
});

describe('playing', () => {
  test('a tap on the timeline plays that moment, also zoomed to one hour around it', async () => {
    const client = await openSearch();
    await tapHour(8.5);
    expect(lastPlayback(client)).toEqual([
      today('08:30'),
      'forward',
      1,
      {
        channels: [1, 2, 3, 4],
        audio: null,
        exact: false,
        paused: false,
        latest: today('23:59:59.999'),
      },
    ]);
    await press(...Array(4).fill('Zoom timeline in'));
    expect(button('Zoom timeline in')).toBeDisabled();
    await tapGesture('timeline-tap', {x: WIDTH / 4});
    expect(lastPlayback(client)[0]).toBe(today('08:15'));
  });

  test('the time picker plays from the recorder’s local time', async () => {
    const client = await openSearch();
    expect((await pickTime(7, 45)).getHours()).toBe(6);
    expect(lastPlayback(client)[0]).toBe(today('07:45'));
  });

  test('the old pictures stay across a seek until the new ones show', async () => {
    const client = await openSearch();
    await press('Single view');
    await tapHour(7);
    await showPictures();
    await tapHour(9);
    expect(players().map(({props}) => [props.feed.url, props.paused])).toEqual([
      ['fake://stream-2', false],
      ['fake://stream-1', true],
    ]);
    await showPictures();
    expect([...client.streams.keys()]).toEqual(['stream-2']);
  });

  test('the clock moves the readout, and the date at midnight, but re-renders no player', async () => {
    const client = await openSearch();
    await press('Play');
    expect(lastPlayback(client)[0]).toBe(today('06:00'));
    await showPictures();
    const {props} = players()[0];
    props.onPosition(1.5);
    expect(client.callsOf('reportPosition')).toEqual([['stream-1', 1.5]]);
    await tick(client, today('06:00:07'));
    expect(screen.getByText('06:00:07')).toBeOnTheScreen();
    expect(players()[0].props).toBe(props);
    await tick(client, today('00:00') - 1000);
    expect(screen.getByText('Mon, Nov 9, 2026')).toBeOnTheScreen();
    expect(client.callsOf('playback')).toHaveLength(1);
  });

  test('pause holds its place, on another page too, and play carries on exactly', async () => {
    const client = await openSearch();
    await tapHour(7);
    await showPictures();
    await tick(client, today('07:00:09'));
    await press('Pause');
    expect(client.callsOf('pause')).toHaveLength(1);
    expect(players().map(({props}) => props.paused)).toEqual(
      Array(4).fill(true),
    );
    await press('Next page');
    expect(lastPlayback(client)[3]).toMatchObject({
      channels: [5, 6, 7, 8],
      paused: true,
    });
    await press('Play');
    expect(lastPlayback(client)).toMatchObject([
      today('07:00:09'),
      'forward',
      1,
      {exact: true, paused: false},
    ]);
  });

  test('the fast buttons step through 2x, 4x and 8x', async () => {
    const client = await openSearch();
    await press('Single view');
    await tapHour(7);
    await press('Fast forward', 'Fast forward', 'Fast forward');
    expect(screen.getByText('8×')).toBeOnTheScreen();
    await press('Reverse', 'Fast reverse', '4-split');
    expect(
      client
        .callsOf('playback')
        .map(([, direction, speed]) => `${direction} ${speed}`),
    ).toEqual([
      'forward 1',
      'forward 2',
      'forward 4',
      'forward 8',
      'reverse 1',
      'reverse 2',
      'forward 1',
    ]);
  });

  test.each([
    ['4-split', true],
    ['Single view', false],
  ])(
    'reverse is disabled in %s when the recorder’s support is %s',
    async (layout, supportsReverse) => {
      await openSearch({}, {supportsReverse});
      await press(layout);
      await tapHour(7);
      expect(button('Reverse')).toBeDisabled();
      expect(button('Fast reverse')).toBeDisabled();
      expect(button('Fast forward')).toBeEnabled();
    },
  );

  test('audio plays on one channel, the one last tapped, and only at 1x', async () => {
    const client = await openSearch();
    const heard = () => players().map(({props}) => !props.muted);
    await tapHour(8);
    await press('Audio');
    expect(heard()).toEqual([true, false, false, false]);
    await tapGesture('video-tap', {x: 300, y: 60});
    expect(heard()).toEqual([false, true, false, false]);
    expect(lastPlayback(client)[3].audio).toBe(2);
    await press('Fast forward');
    expect(heard()).not.toContain(true);
  });

  test('after the background, playback carries on where it was', async () => {
    const client = await openSearch();
    await tapHour(7);
    await tick(client, today('07:00:09'));
    await setAppState('background');
    expect(client.openChannels()).toEqual([]);
    await setAppState('active');
    expect(lastPlayback(client)).toMatchObject([
      today('07:00:09'),
      'forward',
      1,
      {exact: true},
    ]);
  });

  test('the last footage ends in a pause that says why', async () => {
    const client = await openSearch();
    await tapHour(11);
    await showPictures();
    await act(async () =>
      client.emit({type: 'playbackEnded', time: today('12:00')}),
    );
    expect(
      screen.getByText('No more footage in this direction'),
    ).toBeOnTheScreen();
    expect(button('Pause')).toBeSelected();
  });
});

describe('keeping the time true', () => {
  test('today’s timeline grows by itself, and at once when the date is picked again', async () => {
    const client = await openSearch();
    const recordUntil = time => {
      client.script.recordings = [{...recordings[1], end: today(time)}];
    };
    recordUntil('13:00');
    await pass(21000);
    expect(drawn('1-normal')).toMatch(/H130/);
    recordUntil('14:00');
    await pickDate(/November 10th/);
    expect(drawn('1-normal')).toMatch(/H140/);
    expect(client.callsOf('segments').at(-1)[2]).toEqual({fresh: true});
  });

  test('“Search failed” goes when the outage does', async () => {
    const client = await openSearch({
      failures: {segments: {code: 'unreachable'}},
    });
    await pass(20000);
    expect(screen.getByText('Search failed')).toBeOnTheScreen();
    client.script.failures = {};
    await pass(8000);
    expect(screen.queryByText('Search failed')).toBeNull();
    expect(drawn('1-normal')).not.toBe('');
  });

  test('a recorder that does not tell its time has no date, and says why', async () => {
    const failures = {readClock: {code: 'badReply', reason: 'clock'}};
    const client = await openSearch({failures}, {zone: null, skewMs: null});
    expect(
      screen.getByText(i18n.t('failures.badReply_clock')),
    ).toBeOnTheScreen();
    expect(client.callsOf('segments')).toEqual([]);
    await act(async () => client.emit({type: 'info', info: fakeInfo({zone})}));
    expect(screen.getByText('Tue, Nov 10, 2026')).toBeOnTheScreen();
  });

  test('a page with nothing at this moment offers to jump, and the page before is as it was', async () => {
    const client = await openSearch();
    const meetGap = () =>
      act(async () =>
        client.emit({
          type: 'playbackGap',
          time: today('07:00'),
          nextTime: today('11:30'),
        }),
      );
    await tapHour(7);
    await press('Next page');
    await meetGap();
    expect(screen.getByText('Next: Nov 10, 2026 11:30:00')).toBeOnTheScreen();
    await press('Previous page');
    expect(lastPlayback(client)).toMatchObject([
      today('07:00'),
      'forward',
      1,
      {exact: true, paused: false},
    ]);
    await press('Next page');
    await meetGap();
    await press('Jump');
    expect(lastPlayback(client)[0]).toBe(today('11:30'));
  });

  test('Skip plays on beyond footage that cannot be read', async () => {
    const failure = {code: 'unreadable', skipTo: today('08:00')};
    const client = await openSearch({
      states: {1: {state: 'noSignal', failure}},
    });
    await tapHour(7);
    await press('Skip');
    expect(lastPlayback(client)[0]).toBe(today('08:00'));
  });

  test('“Play from this time” ends fast reverse', async () => {
    const client = await openSearch();
    await press('Single view', 'Play', 'Fast reverse');
    await pickTime(7, 45);
    expect(lastPlayback(client).slice(0, 3)).toEqual([
      today('07:45'),
      'forward',
      1,
    ]);
  });
});

describe('finding the moment', () => {
  const eventAt = start => ({
    channel: 1,
    start,
    end: start + 30000,
    kind: 'event',
  });
  const LAST_NIGHT = today('00:00') - 3600000;
  const events = [LAST_NIGHT, today('03:00'), today('09:00')].map(eventAt);

  test('Previous event counts from the present, and each press goes one further', async () => {
    const client = await openSearch({recordings: events});
    await press('Previous event', 'Previous event');
    await tick(client, today('03:00:10'));
    await press('Previous event');
    expect(screen.getByText('Mon, Nov 9, 2026')).toBeOnTheScreen();
    await press('Previous event', 'Next event');
    expect(client.callsOf('playback').map(([time]) => time + 3000)).toEqual([
      today('09:00'),
      today('03:00'),
      LAST_NIGHT,
      today('03:00'),
    ]);
  });

  test('a tap beside a short event plays that event', async () => {
    const client = await openSearch({recordings: events});
    await tapHour(3.4);
    expect(lastPlayback(client)[0]).toBe(today('02:59:57'));
  });

  test('ten seconds either way become frame steps in a paused single view, and a seek stays paused', async () => {
    const client = await openSearch();
    await press('Single view');
    await tapHour(7);
    await press('Back 10 s', 'Back 10 s', 'Forward 10 s');
    expect(lastPlayback(client)).toMatchObject([
      today('06:59:50'),
      'forward',
      1,
      {near: true},
    ]);
    await press('Pause', 'Previous frame', 'Next frame');
    expect(client.callsOf('stepFrame')).toEqual([['reverse'], ['forward']]);
    await tapHour(10);
    expect(lastPlayback(client)[3].paused).toBe(true);
  });

  test('dragging the playhead scrubs, and plays on where it is let go', async () => {
    const client = await openSearch();
    await tapHour(7);
    const at = (hour, state) => ({
      state,
      x: xOfHour(hour),
      translationX: xOfHour(hour - 7),
    });
    await act(async () =>
      fireGestureHandler(getByGestureTestId('timeline-drag'), [
        at(7, State.BEGAN),
        at(8, State.ACTIVE),
        at(10, State.ACTIVE),
        at(10, State.END),
      ]),
    );
    expect(client.callsOf('scrub').flat()).toEqual([
      today('08:00'),
      today('10:00'),
    ]);
    expect(lastPlayback(client)).toMatchObject([
      today('10:00'),
      'forward',
      1,
      {paused: false},
    ]);
  });

  test('a newly picked date opens on its footage', async () => {
    await openSearch();
    await press(...Array(4).fill('Zoom timeline in'));
    await pickDate(/November 1st/);
    expect(screen.getByText('1 h')).toBeOnTheScreen();
    expect(drawn('1-normal')).not.toBe('');
  });
});
