// A clip on the phone's own engine, sockets and files, from a recorder in a child process.
import {fork} from 'node:child_process';
import {createBirpc} from 'birpc';
import {readStamps} from '../../../simulator/frameStamp';
import {saveClip} from '../../../src/hooks/save/saveClip';
import {engine} from '../../../src/platform/engine';
import {freeBytes, releaseClip, shareClip} from '../../../src/platform/share';
import {readMp4} from '../../support/mp4Samples';
import {phoneDisk, tcpSockets} from '../../support/phoneModules';
import {until} from '../../support/until';

const NOON = Date.parse('2026-03-01T12:00Z');

test('the app that is handed a clip reads each frame that was asked for', async () => {
  const child = fork(require.resolve('./outsideWorld.js'), {execArgv: []});
  const outside = createBirpc(
    {},
    {
      post: child.send.bind(child),
      on: hear => child.on('message', hear),
      timeout: -1,
    },
  );
  try {
    const device = await outside.startRecorder({
      type: 'onvif',
      channels: 4,
      password: 'secret',
      timeZone: 'UTC',
      footage: [{startMs: NOON - 60000, endMs: NOON + 60000}],
    });
    const client = engine.createClient({...device, trust: {}});
    await client.connect({password: 'secret'});
    const {file} = await saveClip(
      {client, freeBytes, releaseClip},
      {
        channel: 2,
        range: {startMs: NOON, endMs: NOON + 4000},
        recordedMs: 4000,
        signal: new AbortController().signal,
        onProgress: () => {},
      },
    );
    await client.close();
    await until(
      async () =>
        tcpSockets.openCount() + (await outside.openConnections()) === 0,
    );
    await shareClip({file, name: 'Shop.mp4'});
  } finally {
    child.kill();
  }

  const {video} = readMp4(phoneDisk.shared[0].read());
  expect(video.map(({data}) => readStamps(data)[0])).toMatchObject(
    Array.from({length: 100}, (_, index) => ({
      channel: 2,
      stream: 'main',
      timeMs: NOON + index * 40,
    })),
  );
});
