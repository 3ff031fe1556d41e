// Live video goes on, whatever happens to its stream. These read what the real
// media server hands to a player.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {readStamps} from '../../simulator/frameStamp.js';
import {slowClips} from '../support/footage.js';
import {startReading} from '../support/mediaOutput.js';
import {readMp4} from '../support/mp4Samples.js';

const STALL_MS = 3000;
const JUMP_MS = 60000;
const HALF_SECOND_TO_WRAP = 2 ** 32 - 45000;

export const steadinessContract = ({open}) => {
  const openPlayer = async (t, {quirks, link} = {}) => {
    const opened = await open(t, {
      format: 'mp4',
      link,
      quirks: {keyFrameOnOpen: true, ...quirks},
    });
    const {client, recorder, tile, until} = opened;
    const id = await client.liveStream(1, 'main', {audio: true});
    let url, reading;
    // As a player does, it follows the tile to a new URL.
    const newestMs = async () => {
      const {feed} = tile(id);
      if (feed && feed.url !== url) {
        url = feed.url;
        reading = await startReading(url);
      }
      return reading && readStamps(reading.bytes()).at(-1)?.timeMs;
    };
    const goesOn = (forMs = 1000) => {
      const wantedMs = recorder.now() + forMs;
      return until(async () => (await newestMs()) >= wantedMs);
    };
    await goesOn();
    return {
      ...opened,
      id,
      newestMs,
      goesOn,
      mp4: () => readMp4(reading.bytes()),
    };
  };

  test('video goes on when timestamps wrap and jump, and when audio goes quiet', async t => {
    const {recorder, id, history, goesOn, mp4} = await openPlayer(t, {
      quirks: {firstRtpTimestamp: HALF_SECOND_TO_WRAP},
    });
    recorder.quirks.timestampJumpMs = -JUMP_MS;
    await goesOn();
    const {now} = recorder;
    recorder.now = () => now() + JUMP_MS;
    await goesOn();
    recorder.quirks.audioSilent = true;
    await goesOn(2000);

    assert.equal(history(id).length, 2, 'one stream throughout');
    const {video, audio, isUnbroken} = mp4();
    assert.ok(isUnbroken);
    const endMs = video.at(-1).endMs;
    assert.ok(Math.abs(endMs / video.length - 40) < 20, 'a jump takes no time');
    // A player stops where its shortest track does.
    assert.ok(Math.abs(endMs - audio.at(-1).endMs) < 1000);
  });

  test('a new resolution plays on, from a new URL', async t => {
    const {recorder, id, tile, history, goesOn, until} = await openPlayer(t);
    recorder.quirks.clip = slowClips(t, 10);
    await until(() => tile(id).feed?.width === 320);
    await goesOn();
    assert.deepEqual(
      history(id).map(({feed}) => feed?.width),
      [undefined, 640, 320],
    );
  });

  test('after a 3 s stall the delay is back where it was', async t => {
    const link = {};
    const {recorder, newestMs, until} = await openPlayer(t, {link});
    link.isStalled = true;
    await sleep(STALL_MS);
    link.isStalled = false;
    await until(async () => recorder.now() - (await newestMs()) < 500, 10000);
  });
};
