// Why a player could not show a stream, in the vocabulary of failures.
import {RecorderError} from '../core/RecorderError.js';

const MESSAGES = {
  unsupportedCodec: 'The player cannot decode this video format',
  noDecoder: 'No video decoder is left for this tile',
};

export const playerFailure = reason =>
  reason in MESSAGES
    ? new RecorderError(reason, MESSAGES[reason])
    : new RecorderError('noSignal', 'The player stopped', {reason: 'player'});
