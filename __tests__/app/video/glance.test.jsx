// The whole app on the scripted client: what a device reopens on, and the ways between Live and Search.
import {render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {engine} from '../../../src/platform/engine';
import {storage} from '../../../src/platform/storage';
import {createFakeClient, fakeInfo} from '../../support/fakeClient';
import {
  DEVICE,
  pass,
  press,
  tapGesture,
  turnPhone,
} from '../../support/videoScreens';

jest.mock('../../../src/platform/engine', () => ({
  engine: {passwords: {sweep: async () => {}}},
}));
jest.mock('../../../src/platform/players/Player', () => ({Player: 'Player'}));
jest.useFakeTimers({now: Date.UTC(2026, 10, 10, 20)});

let clients;
const callsOf = method =>
  clients
    .flatMap(({calls}) => calls)
    .filter(([name]) => name === method)
    .map(call => call.slice(1));
const askedLive = () => callsOf('liveStream').map(([channel]) => channel);
const openChannels = () =>
  [...clients.at(-1).streams.values()].map(({channel}) => channel);
const doubleTapTopRight = () => tapGesture('video-double-tap', {x: 300, y: 60});

const start = async facts => {
  clients = [];
  engine.demoDevices = async () => [DEVICE];
  engine.createClient = () => {
    clients.push(createFakeClient({info: fakeInfo(facts)}));
    return clients.at(-1);
  };
  await turnPhone('portrait');
  render(<App />);
  await pass(1000);
  await press(/^Shop,/);
};
const restart = facts => {
  screen.unmount();
  return start(facts);
};
const watchChannel6 = async facts => {
  await start(facts);
  await press('Live', 'Next page');
  await doubleTapTopRight();
};

beforeEach(() => storage.removeItem('views'));

describe('a device reopens', () => {
  test('on its camera after a restart, in two taps, and asks for no other', async () => {
    await watchChannel6();
    await restart();
    await press('Live');
    expect(askedLive()).toEqual([6]);
    await doubleTapTopRight();
    expect(openChannels()).toEqual([5, 6, 7, 8]);
  });

  test('on the same camera when one before it has gone', async () => {
    await watchChannel6();
    await restart({channels: [1, 6, 7].map(number => ({number, name: null}))});
    await press('Live');
    expect(askedLive()).toEqual([6]);
    await press('Next page');
    expect(openChannels()).toEqual([7]);
  });

  test('on the layout and page that each screen had', async () => {
    await start();
    await press('Live', '16-split', 'Back');
    await press('Search', '9-split', 'Next page', 'Back', 'Search');
    expect(screen.getByText('2/2')).toBeOnTheScreen();
    await press('Live');
    expect(openChannels()).toHaveLength(16);
  });

  test.each([
    '{"version":1,"vie',
    '{"version":2,"views":{"shop":{"live":{"layout":1,"earlierLayout":4,"page":0}}}}',
    '{"version":1,"views":{"shop":{"live":{"layout":7,"page":"x"}}}}',
  ])('on its first four channels if the phone holds %s', async saved => {
    await storage.setItem('views', saved);
    await start();
    await press('Live');
    expect(askedLive()).toEqual([1, 2, 3, 4]);
  });
});

describe('Last minute', () => {
  test('replays that camera by the recorder’s clock, and Live returns, on one login', async () => {
    await watchChannel6({skewMs: -300000});
    await press('Last minute');
    expect(callsOf('playback')).toMatchObject([
      [Date.now() - 360000, 'forward', 1, {channels: [6], paused: false}],
    ]);
    expect(callsOf('segments').map(([, channels]) => channels)).toEqual([[6]]);
    expect(openChannels()).toEqual([6]);

    await press('Next page', 'Live');
    expect(askedLive().slice(-2)).toEqual([6, 7]);
    expect(openChannels()).toEqual([7]);
    expect([callsOf('connect').length, callsOf('close').length]).toEqual([
      1, 0,
    ]);
    await press('Back');
    expect(callsOf('close')).toHaveLength(1);
  });

  test('takes nine of a 16-split along, and Back finds all sixteen', async () => {
    await start();
    await press('Live', '16-split', 'Last minute');
    expect(openChannels()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
    await press('Back');
    expect(openChannels()).toHaveLength(16);
  });

  test('is not offered by a device without recordings', async () => {
    await start({supportsPlayback: false});
    await press('Live');
    expect(screen.queryByRole('button', {name: 'Last minute'})).toBeNull();
  });
});
