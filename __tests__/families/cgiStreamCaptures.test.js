// How real Hikvision, Dahua and Hanwha devices describe and set up their streams.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readDescription, readSetup} from '../../src/net/rtsp/sdp.js';
import {skipWithoutCaptures as skip} from '../support/needs.js';
import {rtspRepliesIn} from '../support/rtspCaptures.js';

// File, codec and number of parameter sets, audio, and how the video's path ends.
const DESCRIPTIONS = [
  [
    'hikvision/playback-camera.sdp',
    'h265 3',
    'pcmu 8000',
    '/trackID=1?starttime=20260922T152742Z&endtime=20260922T152801Z',
  ],
  [
    'hikvision/playback-guide.sdp',
    'h265 0',
    'pcma 8000',
    '/asked/trackID=video',
  ],
  ['hikvision/live-recorder.sdp', 'h264 2', 'pcma 8000'],
  ['hikvision/live-recorder-malformed.sdp', 'h264 2', null],
  ['hikvision/live-camera-pcm.sdp', 'h264 2', 'pcm16le 48000'],
  ['hikvision/live-camera-describe.txt', 'h264 2', null],
  [
    'dahua/live-describe-h264-aac.txt',
    'h264 2',
    'aac 48000',
    '&proto=Onvif/trackID=0',
  ],
  ['dahua/live-describe-h265-pcma.txt', 'h265 3', 'pcma 8000'],
  ['hanwha/samsung-camera.sdp', 'h264 2', 'pcmu 8000', 'trackID=v'],
];

describe('stream captures of the CGI families', {skip}, () => {
  for (const [name, picture, sound, pathEnd] of DESCRIPTIONS) {
    test(name, () => {
      const {video, audio} = readDescription(rtspRepliesIn(name)[0], '/asked');
      assert.equal(`${video.codec} ${video.parameterSets.length}`, picture);
      assert.equal(
        audio && `${audio.track.codec} ${audio.track.sampleRate}`,
        sound,
      );
      assert.match(video.path, /^\//);
      if (pathEnd) {
        assert.equal(video.path.slice(-pathEnd.length), pathEnd);
      }
    });
  }

  for (const [name, sessionId, channel] of [
    ['hikvision/live-camera-setup.txt', '708886412', 0],
    ['hikvision/playback-setup-guide.txt', '225263317', null],
    ['dahua/live-setup.txt', '634214675641', 0],
  ]) {
    test(name, () => {
      assert.deepEqual(readSetup(rtspRepliesIn(name)[0]), {
        sessionId,
        timeoutSeconds: 60,
        channel,
      });
    });
  }
});
