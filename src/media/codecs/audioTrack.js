// Describes a recorder's audio as an MP4 track.
import {describeAac} from './aac.js';
import {describeAsFlac} from './flac.js';

/** Null where there is no audio, or none that plays: the video goes on. */
export const describeAudio = audio =>
  audio ? (audio.codec === 'aac' ? describeAac : describeAsFlac)(audio) : null;
