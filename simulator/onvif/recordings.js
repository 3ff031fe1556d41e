// The recording and replay services: what is recorded, and where to play it.
import {requireStreamSetup} from './media.js';
import {utcTime} from './notification.js';
import {fields, NAMESPACES, notSupported, tag} from './soap.js';
import {
  AUDIO_TRACK,
  lookUp,
  recordingsOf,
  sourceToken,
  VIDEO_TRACK,
} from './tokens.js';

export const tracksOf = recorder => [
  {token: VIDEO_TRACK, type: 'Video'},
  ...(recorder.audio() ? [{token: AUDIO_TRACK, type: 'Audio'}] : []),
];

export const describeSource = ({channel}) => ({
  SourceId: '',
  Name: `Source ${channel}`,
  Location: '',
  Description: '',
  Address: '',
});

/** The first and last instants recorded on these channels; 1970 if none. */
export const outerBounds = (recorder, channels) => {
  const files = channels.flatMap(channel => recorder.footage.files(channel));
  const untilMs = files.reduce((ms, {endMs}) => Math.max(ms, endMs), 0);
  const fromMs = files.reduce(
    (ms, {startMs}) => Math.min(ms, startMs),
    untilMs,
  );
  return {from: utcTime(fromMs), until: utcTime(untilMs)};
};

export const recordingCalls = (recorder, rtsp) => {
  const jobSource = ({profileToken, channel}) =>
    recorder.quirks.recordingLink === 'source'
      ? tag('tt:SourceToken', fields('tt', {Token: sourceToken(channel)}))
      : tag('tt:SourceToken', fields('tt', {Token: profileToken}), {
          Type: `${NAMESPACES.tt}/Profile`,
        });

  return {
    'trc:GetRecordings': () =>
      recordingsOf(recorder).map(recording =>
        tag('trc:RecordingItem', [
          fields('tt', {
            RecordingToken: recording.token,
            Configuration: {
              Source: describeSource(recording),
              Content: '',
              MaximumRetentionTime: 'PT0S',
            },
          }),
          tag(
            'tt:Tracks',
            tracksOf(recorder).map(({token, type}) =>
              fields('tt', {
                Track: {
                  TrackToken: token,
                  Configuration: {TrackType: type, Description: ''},
                },
              }),
            ),
          ),
        ]),
      ),

    'trc:GetRecordingJobs': () => {
      if (recorder.quirks.recordingLink === 'none') {
        throw notSupported();
      }
      return recordingsOf(recorder).map(recording =>
        tag('trc:JobItem', [
          fields('tt', {JobToken: `Job_${recording.token}`}),
          tag('tt:JobConfiguration', [
            fields('tt', {
              RecordingToken: recording.token,
              Mode: 'Active',
              Priority: 1,
            }),
            tag('tt:Source', jobSource(recording)),
          ]),
        ]),
      );
    },

    'tse:GetRecordingSummary': () => {
      const {from, until} = outerBounds(
        recorder,
        recorder.channels.map(({number}) => number),
      );
      return tag(
        'tse:Summary',
        fields('tt', {
          DataFrom: from,
          DataUntil: until,
          NumberRecordings: recordingsOf(recorder).length,
        }),
      );
    },

    'trp:GetReplayUri': ({call, request}) => {
      requireStreamSetup(call);
      const {channel, stream} = lookUp(
        recordingsOf(recorder),
        call.value('RecordingToken'),
        'NoRecording',
      );
      return fields('trp', {
        Uri: rtsp.url(request, `/replay?channel=${channel}&stream=${stream}`),
      });
    },
  };
};
