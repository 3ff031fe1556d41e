// Replies of real cameras give the values noted beside them.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {describeVideo} from '../../src/media/codecs/videoTrack.js';
import {challengeOf} from '../../src/net/login/authenticator.js';
import {readDescription, readSetup} from '../../src/net/rtsp/sdp.js';
import {skipWithoutCaptures} from '../support/needs.js';
import {rtspRepliesIn} from '../support/rtspCaptures.js';

const repliesIn = name => rtspRepliesIn(`rtsp/${name}`);

// File, video, its path, audio, and each SETUP as "session timeout channel".
const DAHUA = '/cam/realmonitor?channel=1&subtype=';
const CAMERAS = [
  [
    'dahua-h264-aac.replies.txt',
    'h264 96 704x480',
    `${DAHUA}1&unicast=true&proto=Onvif/trackID=0`,
    'aac 97 48000 1',
    ['634214675641 60 0'],
  ],
  [
    'dahua-h265-pcma.describe.txt',
    'h265 98 704x480',
    `${DAHUA}2/trackID=0`,
    'pcma 8 8000 1',
  ],
  [
    'hikvision.replies.txt',
    'h264 96 1920x1080',
    '/Streaming/Channels/101/trackID=1?transportmode=unicast&profile=Profile_1',
    null,
    ['708345999 60 0'],
  ],
  [
    'reolink.replies.txt',
    'h264 96 2560x1440',
    '/h264Preview_01_main/trackID=1',
    'aac 97 16000 1',
    ['F8F8E425 60 0'],
  ],
  [
    'gw-security.replies.txt',
    'h264 96 1920x1080',
    '/H264?channel=1&subtype=0&unicast=true&proto=Onvif/video',
    'pcmu 8 8000 1',
    ['9a90de54 60 0', '9a90de54 60 2'],
  ],
  [
    'h264dvr.replies.txt',
    'h264 96 1920x1080',
    '/camera/trackID=3',
    'pcma 8 8000 1',
    ['231970 60 null', '231980 60 null'],
  ],
  ['anjvision.describe.txt', 'h265 96 1280x704', '/stream0/trackID=1', null],
  [
    'foscam.describe.txt',
    'h264 96 1280x720',
    '/videoMain/track1',
    'pcmu 0 8000 1',
  ],
  ['anpviz.sdp', 'h264 96 704x576', '/asked/trackID=1', 'aac 0 16000 1'],
  ['tplink.sdp', 'h265 96 2560x1440', '/asked/track1', 'pcma 8 8000 1'],
  ['ubiquiti.sdp', 'h264 97 1920x1080', '/asked/trackID=2', 'aac 96 48000 1'],
];

describe('RTSP replies of real cameras', {skip: skipWithoutCaptures}, () => {
  for (const [name, picture, path, sound, setups = []] of CAMERAS) {
    test(name, () => {
      const replies = repliesIn(name);
      const {video, audio} = readDescription(replies[0], '/asked');
      const {codec, payloadType, parameterSets: nals} = video;
      const {width, height} = describeVideo({codec, nals});
      assert.equal(`${codec} ${payloadType} ${width}x${height}`, picture);
      assert.deepEqual([video.path, video.clockRate], [path, 90000]);
      assert.equal(nals.length, codec === 'h264' ? 2 : 3);
      const {track} = audio ?? {};
      assert.equal(
        audio &&
          [
            track.codec,
            audio.payloadType,
            track.sampleRate,
            track.channels,
          ].join(' '),
        sound,
      );
      assert.deepEqual(
        replies
          .filter(({headers}) => headers.transport)
          .map(reply => Object.values(readSetup(reply)).map(String).join(' ')),
        setups,
      );
      assert.ok(
        name.endsWith('.sdp') ||
          replies.every(
            ({status, headers}) => status === 200 && headers.cseq > 0,
          ),
      );
    });
  }

  test('the parameter sets outrank what the SDP says of them', () => {
    const setsOf = name =>
      readDescription(repliesIn(name)[0], '/').video.parameterSets;
    assert.match(
      describeVideo({codec: 'h264', nals: setsOf('hikvision.replies.txt')})
        .codecs,
      /4d0029/i,
    );
    assert.deepEqual(
      [...setsOf('gw-security.replies.txt')[1]],
      [0x68, 0xee, 0x3c, 0x80],
    );
  });

  test('RTP-Info, which the client does not rely on, is framed whole', () => {
    const infoOf = name =>
      repliesIn(name).find(({headers}) => headers['rtp-info'])?.headers[
        'rtp-info'
      ];
    assert.match(infoOf('dahua-h264-aac.replies.txt'), /rtptime=3475222385,/);
    assert.match(infoOf('hikvision.replies.txt'), /seq=24104;/);
    assert.match(infoOf('reolink.replies.txt'), /ssrc=dcc4a0d8,/);
    assert.equal(infoOf('h264dvr.replies.txt'), undefined);
  });

  test('longse.401.txt', () => {
    const [reply] = repliesIn('longse.401.txt');
    const {scheme, realm, nonce, qop, algorithm} = challengeOf(reply);
    assert.deepEqual(
      [reply.status, reply.headers.cseq, scheme, realm, nonce, qop, algorithm],
      [
        401,
        '1',
        'digest',
        'Surveillance Server',
        '98481030',
        undefined,
        undefined,
      ],
    );
  });
});
