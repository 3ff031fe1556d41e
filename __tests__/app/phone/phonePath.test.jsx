// The phone's own path: the whole app on the real engine and platform code. Only
// the native modules are stand-ins. The recorder, and the programs that read the
// URL handed to the native player or the web view, are in a child process.
import {fork, spawnSync} from 'node:child_process';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createBirpc} from 'birpc';
import {Linking, Platform} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {App} from '../../../App.jsx';
import {TileStreams} from '../../../src/hooks/video/TileStreams';
import {playerRuns} from '../../../src/platform/players/playerLog';
import {storage} from '../../../src/platform/storage';
import {nativeVideos, sendEvent, showPicture} from '../../support/nativeVideo';
import {
  nativeWebViews,
  sendFromPage,
  webViewNative,
} from '../../support/nativeWebView';
import {tcpSockets, videoManager} from '../../support/phoneModules';
import {setAppState} from '../../support/renderScreen';
import {startApp} from '../../support/savedPhone';
import {until} from '../../support/until';

jest.mock('react-native-webview', () =>
  require('../../support/nativeWebView').loadLibrary(),
);
// What Metro would build.
jest.mock(
  '../../../dist/player/script.json',
  () =>
    require('node:child_process').execFileSync(
      process.execPath,
      [
        '-e',
        "import('./scripts/playerScript.js').then(async ({buildPlayerScript}) => process.stdout.write(await buildPlayerScript()))",
      ],
      {encoding: 'utf8'},
    ),
  {virtual: true},
);

const isIos = Platform.OS === 'ios';
const PASSWORD = 'p@ss#1&x=+';
const MIDNIGHT = Date.parse('2026-03-01T00:00+09:00');
const HOUR_MS = 3600000;
const TIMELINE_WIDTH = 240;
const LEAD_IN_FRAMES = isIos ? 6 : 0;

const isInstalled = name => !spawnSync('which', [name]).status;
const testWithPrograms = [
  'ffmpeg',
  'chromium',
  'WebKitWebDriver',
  'Xvfb',
].every(isInstalled)
  ? test
  : test.skip;

let child;
let outside;

beforeAll(async () => {
  child = fork(require.resolve('./outsideWorld.js'), {
    execArgv: [],
    serialization: 'advanced',
  });
  outside = createBirpc(
    {onPageMessage: sendFromPage},
    {
      post: data => child.send(data),
      on: listener => child.on('message', listener),
      timeout: -1,
    },
  );
  const connection = await outside.startRecorder({
    type: 'onvif',
    channels: 4,
    password: PASSWORD,
    timeZone: 'Asia/Seoul',
    now: MIDNIGHT + 12 * HOUR_MS,
    footage: [{startMs: MIDNIGHT, endMs: MIDNIGHT + 11 * HOUR_MS}],
  });
  await (await startApp()).add('Shop', PASSWORD, connection);
});
afterAll(() => child.kill());
// Each test starts from a 4-split, wherever the last one left off.
beforeEach(() => storage.removeItem('views'));

/** The engine's events reach React in their own time, so they are waited for outside `act`. */
const inRealTime = async work => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    return await work();
  } finally {
    global.IS_REACT_ACT_ENVIRONMENT = true;
  }
};
const waitUntil = (...args) => inRealTime(() => until(...args));

const press = async name => {
  const target = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(target));
};

const openScreen = async name => {
  await setAppState('active');
  render(<App />);
  await press(/^Shop,/);
  await press(name);
};

/** On iOS these are the fallback, as on a phone from before WebCodecs. */
const fourVideos = async () => {
  if (isIos) {
    await waitUntil(() => nativeWebViews().length === 1);
    await act(async () => sendFromPage('{"type": "noWebCodecs"}'));
  }
  return waitUntil(() => nativeVideos().length === 4 && nativeVideos());
};

const fireTap = (testId, point) =>
  act(async () =>
    fireGestureHandler(
      getByGestureTestId(testId),
      [State.BEGAN, State.ACTIVE, State.END].map(state => ({state, ...point})),
    ),
  );

const playHalfPastEight = async () => {
  await openScreen('Search');
  fireEvent(await screen.findByLabelText('Timeline'), 'layout', {
    nativeEvent: {layout: {width: TIMELINE_WIDTH}},
  });
  await screen.findByText(/Tap the timeline/);
  await fireTap('timeline-tap', {x: (8.5 / 24) * TIMELINE_WIDTH, y: 0});
};

const readAll = (videos, count) => {
  const read = isIos ? outside.readHls : outside.readMp4;
  return inRealTime(() =>
    Promise.all(videos.map(({src}) => read(src.uri, count + LEAD_IN_FRAMES))),
  );
};

const expectAllClosed = async () => {
  await waitUntil(
    async () =>
      tcpSockets.openCount() + (await outside.openConnections()) === 0,
  );
  expect(tcpSockets.lostCalls).toEqual([]);
};

testWithPrograms(
  'Live hands each player a URL that plays its channel',
  async () => {
    await openScreen('Live');
    const videos = await fourVideos();
    expect(screen.queryAllByLabelText(/Playing$/)).toHaveLength(0);
    for (const video of videos) {
      await showPicture(video);
    }
    if (isIos) {
      // The lead-in holds the first picture still for 3 s.
      const playTo = async currentTime => {
        for (const video of nativeVideos()) {
          await sendEvent(video, 'onVideoProgress', {currentTime});
        }
      };
      await playTo(2.9);
      expect(screen.queryAllByLabelText(/Playing$/)).toHaveLength(0);
      expect(screen.getAllByText(/^Connecting/)).toHaveLength(4);
      await playTo(3);
    }
    expect(screen.queryAllByText(/^Connecting/)).toHaveLength(0);
    expect(screen.getAllByLabelText(/Playing$/)).toHaveLength(4);
    videos.forEach(video =>
      expect(video).toMatchObject(
        isIos
          ? {
              src: {
                uri: expect.stringMatching(
                  /^http:\/\/127\.0\.0\.1:\d+\/\w{32}\/\w+\.m3u8$/,
                ),
              },
              automaticallyWaitsToMinimizeStalling: false,
            }
          : {
              src: {
                uri: expect.stringMatching(
                  /^http:\/\/127\.0\.0\.1:\d+\/\w{32}\/\w+\.mp4$/,
                ),
                type: 'mp4',
                bufferConfig: {
                  bufferForPlaybackMs: 200,
                  bufferForPlaybackAfterRebufferMs: 400,
                  minBufferMs: 5000,
                  maxBufferMs: 10000,
                },
              },
              disableFocus: true,
              controlsStyles: {hideLiveBadge: true},
            },
      ),
    );
    expect(videos.map(({muted, paused}) => [muted, paused])).toEqual(
      Array(4).fill([true, false]),
    );
    expect(videos[0].preferredForwardBufferDuration).toBeUndefined();

    const results = await readAll(videos, 10);
    results.forEach(({stamps, checksums, headers, playlist}, index) => {
      expect(stamps[0].key).toBe(true);
      stamps.forEach(stamp =>
        expect(stamp).toMatchObject({
          channel: index + 1,
          stream: 'sub',
          live: true,
        }),
      );
      expect(checksums).toHaveLength(stamps.length);
      expect(new Set(checksums).size).toBeGreaterThan(5);
      if (isIos) {
        expect(playlist).toMatchObject({target: 1, hasEnded: false});
        playlist.segments.forEach(({seconds}) =>
          expect(Math.abs(seconds - 0.55)).toBeLessThan(0.1),
        );
      } else {
        expect(headers['content-length']).toBeUndefined();
      }
    });

    if (isIos) {
      const {frames, stamps} = await inRealTime(() =>
        outside.playHls(videos[2].src.uri, 4),
      );
      expect(frames.length).toBeGreaterThan(1);
      expect(new Set(stamps.map(({channel}) => channel))).toEqual(new Set([3]));
    }

    // iOS takes a suspended app's sockets away, so all are made anew on return.
    await setAppState('background');
    await expectAllClosed();
    await setAppState('active');
    const isNew = ({src}) => videos.every(old => old.src.uri !== src.uri);
    await waitUntil(() => nativeVideos().filter(isNew).length === 4);
    const [again] = await readAll(nativeVideos().filter(isNew).slice(0, 1), 1);
    expect(again.stamps[0]).toMatchObject({channel: 1, key: true});

    screen.unmount();
    await expectAllClosed();
  },
);

testWithPrograms(
  'a tap on the timeline plays that moment, and the readout follows the player',
  async () => {
    await playHalfPastEight();

    const videos = await fourVideos();
    videoManager.getCurrentPosition.mockResolvedValue(0);
    for (const video of videos) {
      await showPicture(video);
    }
    const results = await readAll(videos, 25);
    results.forEach(({stamps, checksums}, index) => {
      expect(stamps[0]).toMatchObject({
        channel: index + 1,
        live: false,
        key: true,
        timeMs: MIDNIGHT + 8.5 * HOUR_MS,
      });
      expect(checksums).toHaveLength(stamps.length);
    });

    videoManager.getCurrentPosition.mockResolvedValue(2.1);
    for (const [index, video] of isIos ? nativeVideos().entries() : []) {
      const leadIn = (LEAD_IN_FRAMES - results[index].firstSequence) / 2;
      await sendEvent(video, 'onVideoProgress', {currentTime: leadIn + 2.1});
    }
    expect(await screen.findByText(/08:30:02/)).toBeOnTheScreen();

    screen.unmount();
    await expectAllClosed();
  },
);

describe.each(isIos ? ['WebKit', 'Chromium'] : ['Chromium'])(
  'with %s as the web view',
  name => {
    let attachPlayer;
    beforeEach(() => {
      attachPlayer = jest.spyOn(TileStreams.prototype, 'attachPlayer');
      return outside.launchWebView(name);
    });
    afterEach(() => {
      webViewNative.postMessage.mockReset();
      return outside.closeWebView();
    });

    const loadPage = async () => {
      const {newSource} = await waitUntil(() => nativeWebViews()[0]);
      webViewNative.postMessage.mockImplementation((view, text) =>
        outside.postToPage(text, Platform.OS),
      );
      await inRealTime(() => outside.loadPage(newSource.uri));
    };
    const canvasesOnce = isReady =>
      waitUntil(async () => {
        const canvases = await outside.readCanvases();
        return isReady(canvases) && canvases;
      });
    const playingCount = () => screen.queryAllByLabelText(/Playing$/).length;
    const takePicture = channel =>
      attachPlayer.mock.contexts.at(-1).takePicture(channel);

    if (isIos) {
      testWithPrograms(
        'Live draws the whole grid in one page, and AVPlayer takes over when that dies',
        async () => {
          await openScreen('Live');
          await loadPage();
          const canvases = await canvasesOnce(
            all => all.filter(({count}) => count > 5).length === 4,
          );
          canvases.sort((a, b) => a.y - b.y || a.x - b.x);
          expect(canvases).toMatchObject(
            [1, 2, 3, 4].map(channel => ({channel, stream: 'sub', live: true})),
          );
          await waitUntil(() => playingCount() === 4);
          expect([nativeWebViews().length, nativeVideos().length]).toEqual([
            1, 0,
          ]);
          expect(await inRealTime(() => takePicture(2))).toMatchObject({
            width: 320,
            height: 180,
          });

          const [webView] = nativeWebViews();
          const elsewhere = {
            url: 'https://elsewhere.example/',
            lockIdentifier: 5,
          };
          await sendEvent(webView, 'onShouldStartLoadWithRequest', elsewhere);
          expect(
            webViewNative.shouldStartLoadWithLockIdentifier,
          ).toHaveBeenLastCalledWith(false, 5);
          expect(Linking.canOpenURL).not.toHaveBeenCalled();

          await sendEvent(webView, 'onContentProcessDidTerminate');
          expect([nativeVideos().length, playingCount()]).toEqual([4, 0]);
          const [{stamps}] = await readAll(nativeVideos().slice(0, 1), 1);
          expect(stamps[0]).toMatchObject({channel: 1, key: true});
          await showPicture(nativeVideos()[0]);
          expect(playerRuns()).toEqual(
            expect.arrayContaining([
              expect.objectContaining({
                player: 'framePlayer',
                outcome: 'played',
              }),
              expect.objectContaining({
                player: 'AVPlayer',
                fellBackFor: 'pageLost',
              }),
            ]),
          );
          screen.unmount();
          await expectAllClosed();
        },
      );
    } else {
      testWithPrograms(
        'Live needs no page until a still is made of what ExoPlayer shows',
        async () => {
          await openScreen('Live');
          const [video] = await fourVideos();
          await readAll([video], 3);
          await showPicture(video);
          expect(nativeWebViews()).toEqual([]);
          const taking = takePicture(1);
          await loadPage();
          const {jpegBase64, ...facts} = await inRealTime(() => taking);
          expect(facts).toMatchObject({
            width: 320,
            height: 180,
            recordedAt: null,
          });
          expect(jpegBase64).toMatch(/^\/9j\/.{999}/);
          screen.unmount();
          await expectAllClosed();
        },
      );
    }

    testWithPrograms(
      'a paused single view stands on an exact frame, and steps',
      async () => {
        await playHalfPastEight();
        await fireTap('video-double-tap', {x: 60, y: 100});
        if (isIos) {
          await loadPage();
        } else {
          const [video] = await waitUntil(
            () => nativeVideos().length === 1 && nativeVideos(),
          );
          await readAll([video], 30);
          videoManager.getCurrentPosition.mockResolvedValue(1.1);
          await showPicture(video);
        }
        await waitUntil(() => screen.queryByText(/08:30:(?!00)\d\d/));
        await press('Pause');
        if (!isIos) {
          await loadPage();
        }
        const standing = isWanted => {
          const tile = () =>
            attachPlayer.mock.contexts.at(-1).getTiles().get(1);
          let picture;
          return waitUntil(
            async () => {
              const {feed, hasPicture} = tile();
              picture = feed?.isPaused && hasPicture && (await takePicture(1));
              return picture && isWanted(picture.recordedAt) && picture;
            },
            () => [picture?.recordedAt, tile(), playerRuns()],
          );
        };
        const {recordedAt, width} = await standing(Boolean);
        await press('Previous frame');
        await standing(instant => instant === recordedAt - 40);
        expect(await canvasesOnce(all => all.length === 1)).toMatchObject([
          {channel: 1, stream: 'main', timeMs: recordedAt - 40},
        ]);
        expect([width, nativeVideos().length]).toEqual([640, 0]);
        screen.unmount();
        await expectAllClosed();
      },
    );
  },
);
