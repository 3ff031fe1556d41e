// Replies of real ONVIF devices give the values noted beside them.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readClocks} from '../../src/families/onvif/clock.js';
import {
  readCapabilities,
  readIdentity,
  readServices,
} from '../../src/families/onvif/deviceReplies.js';
import {onvifProbe} from '../../src/families/onvif/discovery.js';
import {readEnvelope} from '../../src/families/onvif/envelope.js';
import {faultError} from '../../src/families/onvif/faults.js';
import {readUri} from '../../src/families/onvif/media.js';
import {readChannels} from '../../src/families/onvif/profiles.js';
import {readNodes} from '../../src/families/onvif/ptz.js';
import {
  readFoundRecordings,
  readJobs,
  readRecordings,
} from '../../src/families/onvif/recordings.js';
import {
  readRelayStates,
  readRelayTokens,
} from '../../src/families/onvif/relays.js';
import {readEvents, spansOf} from '../../src/families/onvif/spans.js';
import {readCapture, skipWithoutCaptures} from '../support/needs.js';

const envelopeOf = name =>
  readEnvelope(String(readCapture(`onvif/${name}.xml`)));
const capture = (name, check) =>
  test(name, () => check(envelopeOf(name).response));
const streamsOf = ({number, main, sub, ptz}) => [number, main, sub, ptz];

describe('ONVIF replies of real devices', {skip: skipWithoutCaptures}, () => {
  capture('dvc-nvr.GetServices', response => {
    const {paths, relayCount, playsInReverse} = readServices(response);
    assert.equal(response.Service.length, 11);
    assert.deepEqual(
      [paths.tr2, paths.trt, paths.tse, relayCount, playsInReverse],
      ['/onvif/Media2', undefined, '/onvif/SearchRecording', 11, false],
    );
  });

  capture('dvc-nvr.Media2.GetProfiles.excerpt', response =>
    assert.deepEqual(readChannels(response).map(streamsOf), [
      [11, 'Profile_11_0', 'Profile_11_1', null],
      [12, 'Profile_12_0', 'Profile_12_1', null],
    ]),
  );

  capture('dahua-nvr.Media.GetProfiles', response => {
    const channels = readChannels(response);
    assert.deepEqual(
      channels.map(({number}) => number),
      Array.from({length: 12}, (_, index) => index + 1),
    );
    assert.deepEqual(streamsOf(channels[1]), [
      2,
      'MediaProfile00100',
      'MediaProfile00101',
      null,
    ]);
    assert.equal(channels[11].tokens[0], '01100');
  });

  capture('dvc-nvr.Media2.GetStreamUri', response =>
    assert.deepEqual(readUri(response), {
      path: '/chID=11&streamType=main&linkType=tcp',
      port: 554,
      isRtsp: true,
      reusable: true,
    }),
  );

  capture('dahua-camera.Media.GetStreamUri', response =>
    assert.deepEqual(readUri(response), {
      path: '/cam/realmonitor?channel=1&subtype=1&unicast=true&proto=Onvif',
      port: 554,
      isRtsp: true,
      reusable: false,
    }),
  );

  capture('axis.GetReplayUri', response => {
    const {path, port} = readUri(response);
    assert.match(
      path,
      /^\/onvif-media\/record\/play\.amp\?[^&;]+(&[^&;]+){3}$/,
    );
    assert.equal(port, undefined);
  });

  test('axis.GetReplayUri.fault', () => {
    const {fault} = envelopeOf('axis.GetReplayUri.fault');
    assert.equal(fault.notAuthorized, false);
    assert.equal(faultError(fault, 'GetReplayUri').code, 'noRecording');
  });

  test('dvc-nvr.ProbeMatches', () =>
    assert.deepEqual(
      onvifProbe.readReply(readCapture('onvif/dvc-nvr.ProbeMatches.xml')),
      {
        serialNumber: undefined,
        model: 'DRN-3282R',
        hardwareAddress: undefined,
        port: 80,
      },
    ));

  capture('dvc-nvr.GetRelayOutputs', response => {
    const tokens = readRelayTokens(response);
    assert.equal(new Set(tokens).size, 11);
    assert.ok(tokens.every(token => /^\{.+\}$/.test(token)));
  });

  capture('dahua-camera.PullMessages', response => {
    assert.equal(response.NotificationMessage.length, 13);
    assert.deepEqual(readRelayStates(response), [
      ['00000', false],
      ['00100', false],
    ]);
  });

  capture('dahua-camera.GetCapabilities', response =>
    assert.deepEqual(readCapabilities(response), {
      paths: {
        trt: '/onvif/media_service',
        tev: '/onvif/event_service',
        tmd: '/onvif/deviceIO_service',
      },
      relayCount: 1,
    }),
  );

  capture('milesight.GetDeviceInformation', response =>
    assert.deepEqual(readIdentity(response), {
      model: 'MS-C8165-PE',
      serialNumber: 'EM82V100000000001',
    }),
  );

  capture('camera.GetSystemDateAndTime', response =>
    assert.deepEqual(readClocks(response, Date.parse('2024-07-09T19:49:00Z')), {
      stated: {zone: {offsetMinutes: -180, summer: null}, skewMs: 6000},
    }),
  );

  capture('camera.PTZ.GetNodes', response =>
    assert.deepEqual(
      [...readNodes(response)],
      [['PTZNodeToken', {panTilt: true, zoom: true}]],
    ),
  );

  capture('axis.GetRecordings', response => {
    const recordings = readRecordings(response);
    assert.equal(recordings.length, 3);
    assert.deepEqual(recordings[0], {
      token: 'SD_DISK_20200422_123501_A2388AB3',
      sources: ['source'],
      videoTracks: ['VIDEO001'],
    });
  });

  capture('axis.GetRecordingJobs', response =>
    assert.deepEqual(readJobs(response), [
      {recording: 'SD_DISK_20241120_211729_9C896594', source: 'profile_1_h264'},
    ]),
  );

  capture('camera.GetRecordingSearchResults', ({ResultList}) => {
    assert.equal(ResultList.SearchState, 'Completed');
    assert.deepEqual(readFoundRecordings(ResultList), [
      {
        token: 'OnvifRecordingToken_1',
        sources: ['SourceId_1', 'IpCamera_1'],
        videoTracks: ['videotracktoken_1'],
      },
    ]);
  });

  capture('geovision.GetRecordingSearchResults.queued', ({ResultList}) =>
    assert.deepEqual(
      [ResultList.SearchState, readFoundRecordings(ResultList)],
      ['Queued', []],
    ),
  );

  capture('issue380.GetEventSearchResults.excerpt', ({ResultList}) => {
    const events = readEvents(ResultList);
    const [{timeMs, on, isStartState}] = events;
    assert.deepEqual(
      [timeMs, on, isStartState],
      [Date.parse('2023-09-05T09:05:12Z'), false, true],
    );
    assert.deepEqual(spansOf(events, {startMs: 0, endMs: Infinity}), []);
  });
});
