// Media 1 and Media 2: profiles, and the addresses of live streams and stills.
import {ptzConfiguration} from './ptz.js';
import {fields, invalidArgument, notSupported, tag} from './soap.js';
import {profileIn, profilesOf, sourceToken} from './tokens.js';

export const SNAPSHOT_PATH = '/onvif/snapshot';

const ELEMENT_NAMES = {
  trt: part => `tt:${part}Configuration`,
  tr2: part => `tr2:${part}`,
};

const encodingName = (prefix, codec) =>
  ({
    // Media 1 has no name for H.265.
    trt: {h264: 'H264', h265: 'H264', aac: 'AAC', pcmu: 'G711', pcma: 'G711'},
    tr2: {aac: 'MP4A-LATM'},
  })[prefix][codec] ?? codec.toUpperCase();

const mediaUri = uri =>
  tag(
    'trt:MediaUri',
    fields('tt', {
      Uri: uri,
      InvalidAfterConnect: false,
      InvalidAfterReboot: false,
      Timeout: 'PT0S',
    }),
  );

export const requireStreamSetup = call => {
  const setup = call.find('StreamSetup');
  if (setup?.value('Stream') !== 'RTP-Unicast' || !setup.value('Protocol')) {
    throw invalidArgument('InvalidStreamSetup');
  }
};

export const mediaCalls = (recorder, rtsp) => {
  const {quirks} = recorder;

  const configurations = (prefix, {token, channel, stream, ptz}) => {
    const {codec, width, height, fps} = recorder.video(channel, stream);
    const audio = recorder.audio();
    const part = (kind, name, content) =>
      tag(
        ELEMENT_NAMES[prefix](kind),
        fields('tt', {Name: name, UseCount: 1}) + content,
        {token: name},
      );
    const picture = {
      Encoding: encodingName(prefix, codec),
      Resolution: {Width: width, Height: height},
      RateControl: {FrameRateLimit: fps, BitrateLimit: 512},
    };
    const full = recorder.video(channel, 'main');
    return [
      part(
        'VideoSource',
        `SourceConfig_${channel}`,
        fields('tt', {SourceToken: sourceToken(channel)}) +
          tag('tt:Bounds', '', {
            x: 0,
            y: 0,
            width: full.width,
            height: full.height,
          }),
      ),
      part(
        'VideoEncoder',
        `Encoder_${token}`,
        quirks.bareProfiles ? '' : fields('tt', picture),
      ),
      audio &&
        part(
          'AudioEncoder',
          `Audio_${channel}`,
          fields('tt', {
            Encoding: encodingName(prefix, audio.codec),
            Bitrate: 64,
            SampleRate: audio.sampleRate / 1000,
          }),
        ),
      ptz && part('PTZ', `Ptz_${channel}`, ptzConfiguration(quirks, channel)),
    ];
  };

  const streamUri = ({call, request}) => {
    const {channel, stream} = profileIn(recorder, call);
    if (stream === 'sub' && quirks.noSubAddress) {
      throw invalidArgument('IncompleteConfiguration');
    }
    return rtsp.url(request, `/live?channel=${channel}&stream=${stream}`);
  };
  const snapshotUri = ({call, request}) =>
    `${request.origin}${SNAPSHOT_PATH}?channel=${profileIn(recorder, call).channel}`;
  const synchronize = ({call}) => {
    const {channel, stream} = profileIn(recorder, call);
    recorder.requestKeyFrame(channel, stream);
  };

  return {
    'trt:GetVideoSources': () =>
      recorder.channels.map(({number}) => {
        const {width, height, fps} = recorder.video(number, 'main');
        return tag(
          'trt:VideoSources',
          fields('tt', {
            Framerate: fps,
            Resolution: {Width: width, Height: height},
          }),
          {token: sourceToken(number)},
        );
      }),
    'trt:GetProfiles': () =>
      profilesOf(recorder).map(profile =>
        tag(
          'trt:Profiles',
          [tag('tt:Name', profile.token), configurations('trt', profile)],
          {token: profile.token, fixed: true},
        ),
      ),
    'trt:GetStreamUri': asked => {
      requireStreamSetup(asked.call);
      return mediaUri(streamUri(asked));
    },
    'trt:GetSnapshotUri': asked => mediaUri(snapshotUri(asked)),
    'trt:SetSynchronizationPoint': synchronize,

    'tr2:GetProfiles': ({call}) => {
      if (quirks.brokenMedia2 === true) {
        throw notSupported();
      }
      return profilesOf(recorder).map(profile =>
        tag(
          'tr2:Profiles',
          [
            tag('tr2:Name', profile.token),
            call.find('Type') &&
              tag('tr2:Configurations', configurations('tr2', profile)),
          ],
          {token: profile.token, fixed: true},
        ),
      );
    },
    'tr2:GetStreamUri': asked => {
      if (quirks.brokenMedia2) {
        throw notSupported();
      }
      return fields('tr2', {Uri: streamUri(asked)});
    },
    'tr2:GetSnapshotUri': asked => fields('tr2', {Uri: snapshotUri(asked)}),
    'tr2:SetSynchronizationPoint': synchronize,
  };
};
