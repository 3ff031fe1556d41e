// Describes a recorder's audio as an MP4 track.
import {describeAac} from './aac.js';
import {describeG711} from './flac.js';

const DESCRIBERS = {aac: describeAac, pcmu: describeG711, pcma: describeG711};

/** Null where there is no audio, or none that plays: the video goes on. */
export const describeAudio = audio => DESCRIBERS[audio?.codec]?.(audio) ?? null;
