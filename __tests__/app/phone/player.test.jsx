// The phone's native player, through the library's own JavaScript, on scripted native events.
import {act, render} from '@testing-library/react-native';
import {Platform, View} from 'react-native';
import {NativePlayer} from '../../../src/platform/players/NativePlayer';
import {nativeVideos, sendEvent, showPicture} from '../../support/nativeVideo';
import {videoManager} from '../../support/phoneModules';

const isIos = Platform.OS === 'ios';
const FEED = {
  url: 'http://127.0.0.1:1/a/v',
  progressUrl: 'http://127.0.0.1:1/a/progress',
};

const video = () => nativeVideos()[0];
const send = (name, event) => sendEvent(video(), name, event);
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

let calls;
let sentSeconds;
let frameSeconds;
const player = props => (
  <View>
    <NativePlayer key={props?.feed?.url} feed={FEED} {...calls} {...props} />
  </View>
);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  calls = {onPicture: jest.fn(), onPosition: jest.fn(), onFailure: jest.fn()};
  sentSeconds = 0;
  frameSeconds = 0.04;
  global.fetch = jest.fn(async () => ({
    json: async () => ({seconds: sentSeconds, frameSeconds}),
  }));
});

test('the picture is reported once for each stream', async () => {
  const {rerender} = render(player());
  await showPicture(video());
  await showPicture(video());
  await pass(20000);
  expect(calls.onPicture).toHaveBeenCalledTimes(1);
  rerender(player({feed: {...FEED, url: 'http://127.0.0.1:1/b/v'}}));
  await showPicture(video());
  expect(calls.onPicture).toHaveBeenCalledTimes(2);
  expect(calls.onFailure).not.toHaveBeenCalled();
});

test('a player that stays blank has failed', async () => {
  render(player());
  await pass(8000);
  expect(calls.onFailure.mock.calls).toEqual([
    [isIos ? 'noDecoder' : 'stalled'],
  ]);
});

test.each([
  ['noDecoder', {code: -11839}, {errorCode: '24001'}],
  ['unsupportedCodec', {code: -11833}, {errorCode: '24005'}],
  ['unsupportedCodec', {code: -11828}, {errorCode: '24003'}],
  ['stalled', {code: -12888}, {errorCode: '22001'}],
])(
  'a native error is named %s, unless the picture is held',
  async (reason, ios, android) => {
    const {rerender} = render(player());
    const error = isIos ? ios : android;
    await showPicture(video());
    await send('onVideoError', {error});
    rerender(player({paused: true}));
    await send('onVideoError', {error});
    expect(calls.onFailure.mock.calls).toEqual([[reason]]);
  },
);

test('the position comes ten times a second', async () => {
  render(player());
  await showPicture(video());
  if (isIos) {
    expect(video().progressUpdateInterval).toBe(100);
    await send('onVideoProgress', {currentTime: 1.5});
  } else {
    expect(video().onVideoProgress).toBeUndefined();
    videoManager.getCurrentPosition.mockResolvedValue(1.5);
    await pass(100);
  }
  expect(calls.onPosition.mock.calls).toEqual([[1.5]]);
});

test('a paused picture is played to its end, and stands there', async () => {
  const feed = {url: FEED.url, isPaused: true};
  render(player({feed, paused: true}));
  await showPicture(video());
  expect(video().paused).toBe(false);
  await send('onVideoEnd');
  await pass(20000);
  expect(calls.onPosition.mock.calls).toEqual([[0]]);
  expect(calls.onFailure).not.toHaveBeenCalled();
});

if (isIos) {
  test('Control Centre does not pause it', () => {
    render(player());
    expect(video().playWhenInactive).toBe(true);
  });

  test('a stalled player is started again, but not a paused or finished one', async () => {
    const restarts = videoManager.setPlayerPauseStateCmd.mock;
    const {rerender} = render(player());
    await showPicture(video());
    await send('onVideoPlaybackStateChanged', {isPlaying: true});
    await pass(2000);
    expect(restarts.calls).toHaveLength(0);
    await send('onVideoPlaybackStateChanged', {isPlaying: false});
    await pass(1000);
    expect(restarts.calls.map(([, paused]) => paused)).toEqual([false, false]);
    rerender(player({paused: true}));
    await pass(2000);
    rerender(player());
    await send('onVideoEnd');
    await pass(2000);
    expect(restarts.calls).toHaveLength(2);
  });
} else {
  test('a player that is ready without a video track lacks the codec', async () => {
    render(player());
    await send('onVideoLoad', {naturalSize: {orientation: 'square'}});
    expect(calls.onFailure.mock.calls).toEqual([['unsupportedCodec']]);
    expect(calls.onPicture).not.toHaveBeenCalled();
  });

  test('the delay of a 3 s stall is won back within 10 s, and the checks then stop', async () => {
    let position = 0;
    videoManager.getCurrentPosition.mockImplementation(async () => position);
    const play = async seconds => {
      for (let step = 0; step < seconds * 10; step++) {
        sentSeconds += 0.1;
        position += 0.1 * video().rate;
        await pass(100);
      }
    };
    sentSeconds = 0.3;
    render(player());
    await showPicture(video());
    await play(3);
    await send('onVideoBuffer', {isBuffering: true});
    sentSeconds += 3;
    await send('onVideoBuffer', {isBuffering: false});
    await play(10);
    expect(sentSeconds - position).toBeCloseTo(0.3, 1);
    await play(2);
    expect(video().rate).toBe(1);
    fetch.mockClear();
    await play(3);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('key frames alone, as at 4x and in reverse, are not hurried until they run dry', async () => {
    let position = 0;
    let leastBuffered = Infinity;
    videoManager.getCurrentPosition.mockImplementation(async () => position);
    [sentSeconds, frameSeconds] = [2, 0.25];
    render(player());
    await showPicture(video());
    for (let step = 1; step <= 400; step++) {
      position += 0.05 * video().rate;
      // ExoPlayer's buffer ends where its newest frame starts.
      leastBuffered = Math.min(
        leastBuffered,
        sentSeconds - frameSeconds - position,
      );
      sentSeconds += step % 5 === 0 ? frameSeconds : 0;
      await pass(50);
    }
    expect(leastBuffered).toBeGreaterThan(frameSeconds);
    expect(sentSeconds - position).toBeLessThan(1.2);
  });

  test('a decoder that fails after long is only started again', async () => {
    render(player());
    await showPicture(video());
    await pass(31000);
    await send('onVideoError', {error: {errorCode: '24003'}});
    expect(calls.onFailure.mock.calls).toEqual([['stalled']]);
  });

  test('a stream that ends with no successor has failed', async () => {
    render(player());
    await showPicture(video());
    await send('onVideoEnd');
    expect(calls.onFailure).not.toHaveBeenCalled();
    await pass(2000);
    expect(calls.onFailure.mock.calls).toEqual([['stalled']]);
  });
}
