// The Live screen on the scripted client.
import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {fakeInfo} from '../../support/fakeClient';
import {shareText} from '../../../src/platform/share';
import {LiveScreen} from '../../../src/screens/LiveScreen';
import {setAppState, setNetwork} from '../../support/renderScreen';
import {
  button,
  openScreen,
  pass,
  players,
  press,
  showPictures,
  tapGesture,
  tileNames,
  turnPhone,
} from '../../support/videoScreens';

jest.mock('../../../src/platform/engine', () => ({
  engine: {passwords: {sweep: async () => {}}},
}));
jest.mock('../../../src/platform/players/Player', () => ({Player: 'Player'}));
jest.mock('../../../src/platform/share', () => ({shareText: jest.fn()}));
jest.useFakeTimers({now: Date.UTC(2026, 10, 10, 20)});

const openLive = (script, device) => openScreen(LiveScreen, script, device);
const kinds = client =>
  [...client.streams.values()].map(({channel, kind}) => `${channel} ${kind}`);
const doubleTapTopRight = () => tapGesture('video-double-tap', {x: 300, y: 60});
const hasButton = name => screen.queryByRole('button', {name}) !== null;

describe('the grid', () => {
  test('the first picture is announced while the login is under way', async () => {
    const client = await openLive({silent: ['connect']});
    expect(client.callsOf('prepareLive')).toEqual([[]]);
  });

  test('pages run over the recorder’s own numbers, and say when some are left out', async () => {
    const channels = [1, 2, 5, 9, 33].map(number => ({
      number,
      name: number === 33 ? 'Gate' : null,
    }));
    const client = await openLive({
      info: fakeInfo({channels, hiddenChannelCount: 3, route: 'relay'}),
    });
    expect(client.openChannels()).toEqual([1, 2, 5, 9]);
    await press('Next page');
    expect(tileNames()).toEqual(['Channel 33, Gate, Connecting']);
    expect(screen.getByText('2/2')).toBeOnTheScreen();
    expect(button('Next page')).toBeDisabled();
    expect(
      screen.getByText('Showing the first 5 of 8 channels.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Live · Through a relay')).toBeOnTheScreen();
  });

  test('the old page is released before the new one opens, and a layout keeps its first channel', async () => {
    const client = await openLive();
    client.calls.length = 0;
    await press('Next page');
    expect(client.calls.map(([name]) => name)).toEqual([
      ...Array(4).fill('closeStream'),
      ...Array(4).fill('liveStream'),
    ]);
    await press('Single view');
    expect(kinds(client)).toEqual(['5 main']);
    await press('9-split');
    expect(client.openChannels()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('only the tapped tile’s stream stays until the new one has a picture, both ways', async () => {
    const client = await openLive();
    await showPictures();
    const tapped = players()[1];
    await doubleTapTopRight();
    expect(kinds(client)).toEqual(['2 sub', '2 main']);
    expect(players().at(-1) === tapped).toBe(true);
    await showPictures();
    expect(kinds(client)).toEqual(['2 main']);

    await doubleTapTopRight();
    expect(kinds(client)).toEqual([
      '2 main',
      '1 sub',
      '2 sub',
      '3 sub',
      '4 sub',
    ]);
    await showPictures();
    expect(kinds(client)).toEqual(['1 sub', '2 sub', '3 sub', '4 sub']);
  });

  test('a held picture gives up its decoder before the new stream is called undecodable', async () => {
    const client = await openLive();
    await showPictures();
    await doubleTapTopRight();
    const refuse = () =>
      act(async () => players()[0].props.onFailure('noDecoder'));
    await refuse();
    expect(kinds(client)).toEqual(['2 main']);
    expect(client.callsOf('reportPlayerFailure')).toEqual([]);
    await refuse();
    expect(client.callsOf('reportPlayerFailure')).toEqual([
      ['stream-5', 'noDecoder'],
    ]);
  });

  test('a stream that opens after its page has gone is closed', async () => {
    const client = await openLive({silent: ['liveStream']});
    await press('Next page');
    client.answer();
    await pass();
    expect(client.openChannels()).toEqual([5, 6, 7, 8]);
  });

  test('a single camera opens alone, stays so, and is asked for no other stream', async () => {
    const client = await openLive({info: fakeInfo({channelCount: 1})});
    await doubleTapTopRight();
    expect([hasButton('4-split'), hasButton('Next page')]).toEqual([
      false,
      false,
    ]);
    expect(kinds(client)).toEqual(['1 main']);
    expect(client.callsOf('liveStream')).toHaveLength(1);
  });
});

describe('tile states', () => {
  test('a tile is connecting until it has a picture, and loses the picture with the signal', async () => {
    const client = await openLive();
    expect(tileNames()[0]).toBe('Channel 1, Connecting');
    await showPictures();
    expect(tileNames()[0]).toBe('Channel 1, Playing');
    const others = players()
      .slice(1)
      .map(({props}) => props);
    await act(async () =>
      client.setStreamState('stream-1', {
        state: 'noSignal',
        failure: {code: 'noSignal'},
      }),
    );
    expect(tileNames()[0]).toBe('Channel 1, No signal');
    expect(players().map(({props}, index) => props === others[index])).toEqual([
      true,
      true,
      true,
    ]);
  });

  test('a 16-split gives each cause once, and Retry reopens only the failed tiles', async () => {
    const busy = {state: 'noSignal', failure: {code: 'busy'}};
    const client = await openLive({states: {11: busy, 12: busy}});
    await press('16-split');
    expect(screen.getByText('No signal: CH 11, 12')).toBeOnTheScreen();
    expect(screen.getByText(/The recorder is busy/)).toBeOnTheScreen();
    client.script.states = {};
    client.calls.length = 0;
    await press('Retry');
    expect(client.callsOf('liveStream').map(([channel]) => channel)).toEqual([
      11, 12,
    ]);
    expect(hasButton('Retry')).toBe(false);
  });

  test('two causes of one state each get their own line', async () => {
    const failed = reason => ({
      state: 'noSignal',
      failure: {code: 'noSignal', reason},
    });
    await openLive({states: {1: failed(), 2: failed('keyFrame')}});
    expect(screen.getByText(/cable and power/)).toBeOnTheScreen();
    expect(screen.getByText(/I-frame interval/)).toBeOnTheScreen();
  });

  test('stills are marked as such, with their cause', async () => {
    const failure = {code: 'streamPortClosed', port: 554};
    await openLive({states: {1: {stillUrl: 'fake://still', failure}}});
    expect(tileNames()[0]).toBe('Channel 1, Stills');
    expect(screen.getByTestId('still').props.source).toEqual({
      uri: 'fake://still',
    });
    expect(screen.getByText(/Video port 554 is closed/)).toBeOnTheScreen();
  });

  test('a notice is told once, with its channels, and shows itself in landscape', async () => {
    const client = await openLive();
    await turnPhone('landscape');
    for (const id of ['stream-2', 'stream-3']) {
      await act(async () => client.setStreamState(id, {notices: ['slowLink']}));
    }
    expect(screen.getByText('CH 2, 3')).toBeOnTheScreen();
    expect(screen.getByText(/link is too slow/)).toBeOnTheScreen();
  });

  test.each(['passwordNeeded', 'consentNeeded'])(
    '%s is no failed login',
    async code => {
      await openLive({failures: {connect: {code}}});
      const anywhere = {includeHiddenElements: true};
      expect(screen.getAllByText('Not connected', anywhere)).not.toEqual([]);
      expect(screen.queryByText('Auth failed', anywhere)).toBeNull();
    },
  );

  test('an unreachable recorder is offline, and Retry connects again', async () => {
    const client = await openLive({failures: {connect: {code: 'unreachable'}}});
    expect(tileNames()[3]).toBe('Channel 4, Offline');
    client.script.failures = {};
    await press('Retry');
    expect(client.openChannels()).toEqual([1, 2, 3, 4]);
  });

  test('a fault offers its report, and a question has none', async () => {
    const failure = {code: 'noSignal'};
    await openLive({states: {2: {state: 'noSignal', failure}}});
    await press('Share report');
    expect(shareText.mock.calls[0][0].text).toMatch(/A scripted trace$/);
    screen.unmount();
    await openLive({failures: {connect: {code: 'passwordNeeded'}}});
    expect(
      screen.queryByLabelText('Share report', {includeHiddenElements: true}),
    ).toBeNull();
  });

  test('a refused login offers Edit and no Retry, in a split and alone', async () => {
    const client = await openLive({failures: {connect: {code: 'authFailed'}}});
    expect([hasButton('Edit'), hasButton('Retry')]).toEqual([true, false]);
    await press('Single view');
    expect(tileNames()).toEqual(['Channel 1, Auth failed']);
    expect([hasButton('Edit'), hasButton('Retry')]).toEqual([true, false]);
    expect(client.callsOf('liveStream')).toEqual([]);
  });
});

describe('single view', () => {
  test('audio starts off, plays on one channel, and stops on leaving', async () => {
    const client = await openLive();
    const heard = () => players().filter(({props}) => !props.muted).length;
    expect([hasButton('Audio'), hasButton('PTZ'), heard()]).toEqual([
      false,
      false,
      0,
    ]);
    await press('Single view');
    expect(heard()).toBe(0);
    await press('Audio');
    expect(client.callsOf('liveStream').at(-1)).toEqual([
      1,
      'main',
      {audio: true, adapts: true},
    ]);
    expect(heard()).toBe(1);
    await press('4-split', 'Single view');
    expect(heard()).toBe(0);
  });

  test('a fixed camera has no PTZ', async () => {
    await openLive({
      info: fakeInfo({channels: [{number: 1, name: null, ptz: false}]}),
    });
    expect([hasButton('Audio'), hasButton('PTZ')]).toEqual([true, false]);
  });

  test('PTZ and alarm outputs that are unknown are not shown as none', async () => {
    const channels = [{number: 1, name: null, ptz: null}];
    const client = await openLive({
      info: fakeInfo({channels, alarmOutputCount: null}),
    });
    await press('Alarm');
    expect(screen.getByText(/not yet said which alarm/)).toBeOnTheScreen();
    expect(screen.getByText(/whether this camera can move/)).toBeOnTheScreen();
    const info = fakeInfo({channelCount: 1});
    await act(async () => client.emit({type: 'info', info}));
    expect(hasButton('PTZ')).toBe(true);
    expect(screen.getAllByRole('switch')).toHaveLength(2);
  });

  test('presets are asked for until they come, and a tap goes to one', async () => {
    const client = await openLive({
      presets: [
        {id: 1, name: 'Gate'},
        {id: 7, name: null},
      ],
      failures: {presets: {code: 'busy'}},
    });
    await press('Single view', 'PTZ');
    expect(screen.getByText(/presets could not be read/)).toBeOnTheScreen();
    client.script.failures = {};
    await pass(1000);
    await press('Gate', 'Preset 7');
    expect(client.callsOf('goToPreset')).toEqual([
      [1, 1],
      [1, 7],
    ]);
  });

  const upLeft = () => getByGestureTestId('ptz-arrow-top-left').handlers;
  test.each([
    ['release', () => act(async () => upLeft().onFinalize())],
    ['rotation', () => turnPhone('landscape')],
    ['leaving single view', () => press('4-split')],
    ['the next page', () => press('Next page')],
    ['leaving the app', () => setAppState('background')],
  ])('a held PTZ button stops on %s', async (name, end) => {
    const client = await openLive();
    await press('Single view', 'PTZ');
    await act(async () => upLeft().onBegin());
    await end();
    expect(client.callsOf('ptz')).toEqual([
      [1, {pan: -1, tilt: 1, zoom: 0}],
      [1, 'stop'],
    ]);
  });
});

describe('alarm outputs', () => {
  const output = () => screen.getByRole('switch', {name: 'Alarm output 2'});
  const switchOn = async script => {
    const client = await openLive(script);
    await press('Alarm');
    fireEvent.press(output());
    await pass();
    return client;
  };

  test('show what the recorder reports back', async () => {
    await switchOn();
    await pass(6000);
    expect(output()).toBeChecked();
    expect(screen.queryByText(/did not answer/)).toBeNull();
  });

  test('follow the recorder on opening and while open, and are unknown when it does not say', async () => {
    const client = await openLive();
    client.alarms[1] = true;
    await press('Alarm');
    expect(output()).toBeChecked();
    client.alarms[1] = false;
    await pass(1000);
    expect(output()).not.toBeChecked();

    client.script.silent = ['readAlarms'];
    await pass(6000);
    expect(screen.getAllByText('Unknown')).toHaveLength(2);
    await press('Turn off, Alarm output 2');
    expect(client.callsOf('setAlarm')).toEqual([[1, false]]);
    expect(screen.queryByText('Unknown')).toBeNull();
  });

  test('colour the Alarm button while one is on, with the panel closed', async () => {
    const client = await openLive();
    const alerting = {backgroundColor: '#c62828'};
    expect(button('Alarm')).not.toHaveStyle(alerting);
    client.alarms[0] = true;
    await pass(5000);
    expect(button('Alarm')).toHaveStyle(alerting);
  });

  test('go back after 5 s of silence, and a late answer corrects them', async () => {
    const client = await switchOn({silent: ['setAlarm']});
    await pass(4999);
    expect(output()).toBeChecked();
    await pass(1);
    expect(output()).not.toBeChecked();
    expect(screen.getByText(/did not answer/)).toBeOnTheScreen();
    client.answer();
    await pass();
    expect(output()).toBeChecked();
  });

  test('go back at once when refused, with the cause', async () => {
    await switchOn({failures: {setAlarm: {code: 'forbidden'}}});
    expect(output()).not.toBeChecked();
    expect(screen.getByText(/This user may not do that/)).toBeOnTheScreen();
  });
});

describe('the phone', () => {
  test('landscape hides the controls, restarts no player, and a tap shows them for 5 s', async () => {
    await openLive();
    const [before] = players();
    await turnPhone('landscape');
    expect(players()[0] === before).toBe(true);
    expect(hasButton('Alarm')).toBe(false);
    await tapGesture('video-tap', {x: 10, y: 10});
    await pass(4999);
    expect(hasButton('Alarm')).toBe(true);
    await pass(1);
    expect(hasButton('Alarm')).toBe(false);
  });

  test('opened in landscape, it shows the controls for the first 5 s', async () => {
    await openScreen(LiveScreen, {}, {}, 'landscape');
    expect(hasButton('Alarm')).toBe(true);
    await pass(5000);
    expect(hasButton('Alarm')).toBe(false);
  });

  test('the background closes everything; the same page returns with no new login', async () => {
    const client = await openLive();
    await press('Next page');
    await setAppState('inactive');
    expect(client.openChannels()).toEqual([5, 6, 7, 8]);
    await setAppState('background');
    expect(client.callsOf('suspend')).toHaveLength(1);
    expect(players()).toEqual([]);
    await setAppState('active');
    expect(client.openChannels()).toEqual([5, 6, 7, 8]);
    expect(client.callsOf('connect')).toHaveLength(1);
  });

  test('"No network" replaces the grid, and another network reconnects', async () => {
    const client = await openLive();
    await press('Next page');
    setNetwork('none');
    expect(screen.getByText('No network')).toBeOnTheScreen();
    expect(client.openChannels()).toEqual([]);
    setNetwork('cellular');
    await pass();
    expect(client.callsOf('reconnect')).toHaveLength(1);
    expect(client.openChannels()).toEqual([5, 6, 7, 8]);
  });

  test('a recorder that was out of reach is tried again on coming back to the app', async () => {
    const client = await openLive({failures: {connect: {code: 'unreachable'}}});
    await setAppState('background');
    client.script.failures = {};
    await setAppState('active');
    await pass();
    expect(client.openChannels()).toEqual([1, 2, 3, 4]);
  });

  test('a recorder that was out of reach returns when the client finds it again', async () => {
    const client = await openLive({failures: {connect: {code: 'unreachable'}}});
    await act(async () =>
      client.emit({type: 'info', info: client.script.info}),
    );
    expect(client.openChannels()).toEqual([1, 2, 3, 4]);
  });
});
