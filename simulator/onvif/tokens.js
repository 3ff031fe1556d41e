// The opaque names by which a client refers to the parts of the recorder.
import {invalidArgument} from './soap.js';

const STREAMS = ['main', 'sub'];

export const VIDEO_TRACK = 'VIDEO001';
export const AUDIO_TRACK = 'AUDIO001';

export const sourceToken = channel => `VideoSource_${channel}`;
export const relayToken = index => `{relay-${index + 1}}`;

/** One for each channel and stream. */
export const profilesOf = recorder =>
  recorder.channels.flatMap(({number, ptz}) =>
    STREAMS.map((stream, index) => ({
      token: `Profile_${number}_${index}`,
      channel: number,
      ptz,
      stream,
    })),
  );

/** Without profile links nothing tells main from sub, so only main is listed. */
export const recordingsOf = recorder => {
  const {mainOnlyRecording, recordingLink = 'profile'} = recorder.quirks;
  const listsSub = !mainOnlyRecording && recordingLink === 'profile';
  const profiles = profilesOf(recorder);
  return (recorder.quirks.recordingsReversed ? profiles.reverse() : profiles)
    .filter(({stream}) => listsSub || stream === 'main')
    .map(profile => ({
      ...profile,
      token: profile.token.replace('Profile', 'Recording'),
      profileToken: profile.token,
    }));
};

export const lookUp = (items, token, cause) => {
  const found = items.find(item => item.token === token);
  if (!found) {
    throw invalidArgument(cause);
  }
  return found;
};

export const profileIn = (recorder, call) =>
  lookUp(profilesOf(recorder), call.value('ProfileToken'), 'NoProfile');
